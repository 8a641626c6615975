/** Sizes in points. */
export const SCREEN_MARGIN = 16;
export const WIDE_SCREEN_MARGIN = 24;
export const COLUMN_GAP = 12;
export const ROW_GAP = 18;
/** From this window width the drawer is a permanent sidebar. */
export const WIDE_WINDOW_MIN_WIDTH = 900;
export const SIDEBAR_WIDTH = 264;
export const DRAWER_WIDTH = 296;
/** The width of the `max-w-readable` class, for forms, lists and running text. */
export const READABLE_WIDTH = 680;
export const SHEET_MAX_WIDTH = 560;

/** From this system text scale a title needs the whole width of a phone. */
export const LARGE_FONT_SCALE = 1.6;

/** The radius of each `rounded-*` class. */
export const RADII = { tile: 8, field: 12, card: 14, sheet: 16 } as const;
