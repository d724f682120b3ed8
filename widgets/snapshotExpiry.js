/** Returns what a widget draws for `snapshot` at `timeMs`. */
export function applyExpiry(snapshot, timeMs) {
  return timeMs >= snapshot.expiresAt ? { ...snapshot, ...snapshot.expired } : snapshot;
}

export function isSameStatus(first, second) {
  return first.state === second.state && first.label === second.label;
}
