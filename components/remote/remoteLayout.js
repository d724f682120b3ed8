import { BUTTON_HEIGHT, REMOTE_TARGET_SIZE, SCREEN_MARGIN } from "../../assets/themes/metrics";
import { DIAL_UNITS } from "../DialTicks";

const MAX_COMPACT_HEIGHT = 700;
const MAX_NARROW_WIDTH = 360;
// The text between the gear and its mirror image on the design's 390 dp screen.
const DESIGN_READOUT_WIDTH = 238;

// `topHeight` is the least that the header, the status row and the line below it need.
const REGULAR = { gap: 18, topHeight: 196, readoutHeight: 116, barHeight: BUTTON_HEIGHT };
const COMPACT = { gap: 8, topHeight: 154, readoutHeight: 80, barHeight: REMOTE_TARGET_SIZE };

/**
 * Sizes for a Remote of `width` by `height` dp inside the safe area. They depend on nothing else,
 * so the shutter stays where it is in every state.
 */
export function getRemoteLayout({ width, height }) {
  const isCompact = height < MAX_COMPACT_HEIGHT;
  const sizes = isCompact ? COMPACT : REGULAR;
  const contentWidth = width - 2 * SCREEN_MARGIN;
  const barGap = sizes.gap * 1.75;
  const freeHeight =
    height - sizes.topHeight - sizes.readoutHeight - sizes.gap - barGap - sizes.barHeight;
  const readoutScale = (contentWidth - 2 * REMOTE_TARGET_SIZE) / DESIGN_READOUT_WIDTH;

  return {
    ...sizes,
    isCompact,
    isNarrow: width < MAX_NARROW_WIDTH,
    barGap,
    dialSize: Math.min(DIAL_UNITS, contentWidth, freeHeight),
    textScale: Math.min(isCompact ? 0.72 : 1, readoutScale),
  };
}
