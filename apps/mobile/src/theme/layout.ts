export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 44;
export const CORNER_RADIUS = 10;
export const SHEET_CORNER_RADIUS = 28;
export const HEADER_TOP_MARGIN = 8;
export const TAB_BAR_MAX_WIDTH = 190;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
