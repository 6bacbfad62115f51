export const GUTTER = 12;
export const TOUCH_TARGET = 48;
export const RADII = { field: 12, surface: 18, panel: 28, pill: 999 };

/** On a tablet, content is centred in a column of this width. */
export const MAX_CONTENT_WIDTH = 640;

/** The style of that column. */
export const contentColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };
