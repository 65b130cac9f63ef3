export const SCREEN_PADDING = 16;
export const CARD_GAP = 14;
export const CARD_PADDING = 14;
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 44;
export const RAISED_TAB_CLEARANCE = 24;
export const DISABLED_OPACITY = 0.45;
export const ANIMATION_DURATION_MS = 220;

// `chip` draws a pill around one line of text, and stays clear of a label that wraps.
export const RADII = { tile: 12, input: 12, card: 14, button: 14, chip: 22, sheet: 24, pill: 999 };
