export const GUTTER = 20;

/** The smallest side of anything that can be pressed. */
export const TOUCH = 44;
export const ROUND_BUTTON = 46;
export const TAB_BAR_HEIGHT = 60;

export const RADIUS = { well: 12, field: 14, card: 18, today: 20, group: 22, sheet: 26, capsule: 999 };

export const SHEET_WIDTH = 520;
export const PAGE_WIDTH = 680;
export const SIDEBAR = { width: 380, fromWidth: 900 };

/** A window lower than this is a phone on its side. */
export const SHORT_HEIGHT = 500;

/** From this text size, things that stand side by side go under one another. */
export const LARGE_TEXT = 1.35;
