/** Lists the props of every view in a tree that the library sends to Android, in drawing order. */
export function listViewProps(tree) {
  return [tree.props, ...(tree.children ?? []).flatMap(listViewProps)];
}

export function listTexts(tree) {
  return listViewProps(tree).flatMap(({ text }) => text ?? []);
}
