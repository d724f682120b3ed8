import {
  BUTTON_HEIGHT,
  MAX_NARROW_WIDTH,
  REMOTE_TARGET_SIZE,
  SCREEN_MARGIN,
} from "../../assets/themes/metrics";
import { DIAL_UNITS } from "../DialTicks";

const MAX_COMPACT_HEIGHT = 690;
// The text between the gear and its mirror image on the design's 390 dp screen.
const DESIGN_READOUT_WIDTH = 238;
const BANNER_MARGIN = 8;
const COMPACT_AGE_HEIGHT = 22;

// `minReadoutOffset` is the least space between the status row and the readout.
const REGULAR = {
  gap: 16,
  statusHeight: 83,
  minReadoutOffset: 84,
  readoutHeight: 112,
  barGap: 28,
  barHeight: BUTTON_HEIGHT,
};
const COMPACT = {
  gap: 8,
  statusHeight: 64,
  minReadoutOffset: 26,
  readoutHeight: 80,
  barGap: 14,
  barHeight: REMOTE_TARGET_SIZE,
};

/**
 * Sizes for a Remote of `width` by `height` dp inside the safe area. They depend on nothing else,
 * so the shutter stays where it is in every state.
 */
export function getRemoteLayout({ width, height }) {
  const isCompact = height <= MAX_COMPACT_HEIGHT;
  const sizes = isCompact ? COMPACT : REGULAR;
  const { gap, statusHeight, minReadoutOffset, readoutHeight, barGap, barHeight } = sizes;
  const statusTop = REMOTE_TARGET_SIZE + gap;
  const dialTop = statusTop + statusHeight + minReadoutOffset + readoutHeight + gap;
  const contentWidth = width - 2 * SCREEN_MARGIN;
  const readoutScale = (contentWidth - 2 * REMOTE_TARGET_SIZE) / DESIGN_READOUT_WIDTH;

  return {
    ...sizes,
    isCompact,
    isNarrow: width <= MAX_NARROW_WIDTH,
    // A compact screen has no room below the status row, so a banner covers that row and the
    // line below it instead.
    bannerFrame: isCompact
      ? { top: statusTop, minHeight: statusHeight + COMPACT_AGE_HEIGHT }
      : { top: statusTop + statusHeight + BANNER_MARGIN },
    dialSize: Math.min(DIAL_UNITS, contentWidth, height - dialTop - barGap - barHeight),
    textScale: Math.min(isCompact ? 0.72 : 1, readoutScale),
  };
}
