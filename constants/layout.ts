export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;
export const RADIUS = { field: 12, card: 16, sheet: 20, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const SHORTCUTS_BUTTON_SIZE = 60;
export const MAX_CONTENT_WIDTH = 640;

/** Breakpoints in points of window size divided by the font scale. */
export const NARROW_WIDTH = 290;
export const SHORT_HEIGHT = 430;
