export const SCREEN_MARGIN = 20;
export const CARD_RADIUS = 16;
export const BORDER_WIDTH = 1;
export const PILL_RADIUS = 999;
export const MIN_TARGET_SIZE = 48;
// Remote is pressed with a glove.
export const REMOTE_TARGET_SIZE = 56;
export const BUTTON_HEIGHT = 62;
export const DISABLED_OPACITY = 0.5;
export const MAX_NARROW_WIDTH = 359;
