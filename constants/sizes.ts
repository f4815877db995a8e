export const SPACE = {
  hair: 2,
  tight: 5,
  small: 8,
  page: 10,
  medium: 12,
  large: 16,
  wide: 24,
} as const;
export const RADIUS = 5;
export const BORDER = 1;

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 50;
export const ROW_HEIGHT = 54;
/** Plain rows that fill a usual phone. */
export const ROWS_ON_SCREEN = 13;
export const DOCK_BUTTON_WIDTH = 60;
/** On a tablet the page stays this wide, so that rows remain easy to scan. */
export const PAGE_MAX_WIDTH = 720;

export const FONT_SIZE = {
  title: 28,
  figure: 24,
  large: 18,
  body: 16,
  label: 14,
  secondary: 13,
  small: 12,
} as const;
export const MAX_TEXT_SCALE = 2;
/** From this text scale on, things that sit side by side are stacked. */
export const LARGE_TEXT_SCALE = 1.35;
/** They are stacked sooner in a window narrower than this times the text scale. */
export const SIDE_BY_SIDE_WIDTH = 280;
