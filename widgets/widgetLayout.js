const REGULAR_SIZES = { padding: 22, buttonSize: 98, labelSize: 28, captionSize: 15, rowGap: 4 };
const COMPACT_SIZES = { padding: 14, buttonSize: 64, labelSize: 20, captionSize: 12, rowGap: 0 };
const REGULAR_MIN_WIDTH = 300;
const REGULAR_MIN_HEIGHT = 110;
const MIN_BUTTON_SIZE = 48;
// The mean character width of the labels in Outfit Bold, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.52;

export const COLUMN_GAP = 10;

/** Returns sizes in dp. The widget is a bitmap of fixed size, so the label is sized to fit. */
export function getWidgetLayout({ width, height, label, hasButton }) {
  const isRegular = width >= REGULAR_MIN_WIDTH && height >= REGULAR_MIN_HEIGHT;
  const sizes = isRegular ? REGULAR_SIZES : COMPACT_SIZES;
  const buttonSize = Math.max(MIN_BUTTON_SIZE, Math.min(sizes.buttonSize, height - sizes.padding));
  const textWidth = width - 2 * sizes.padding - (hasButton ? buttonSize + COLUMN_GAP : 0);
  const maxLabelSize = Math.floor(textWidth / (label.length * CHARACTER_WIDTH_RATIO));
  return { ...sizes, buttonSize, labelSize: Math.min(sizes.labelSize, maxLabelSize) };
}
