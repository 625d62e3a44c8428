/** Horizontal margin of every screen. */
export const GUTTER = 18;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { cell: 8, control: 14, card: 22, sheet: 28, pill: 999 } as const;

/** Minimum width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const FADE_DURATION_MS = 260;

/** The largest system text scale that the layouts are designed for. */
export const MAX_FONT_SCALE = 1.5;

/** The narrowest screen that the layouts are designed for. */
export const MIN_SCREEN_WIDTH = 320;
