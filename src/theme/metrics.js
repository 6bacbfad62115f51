export const GUTTER = 12;
export const TOUCH_TARGET = 48;
export const RADII = { field: 12, surface: 18, panel: 28, pill: 999 };

/** On a tablet, content is centred in a column of this width. */
export const MAX_CONTENT_WIDTH = 640;

/** The style of that column. */
export const contentColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

/** Props for text in a layout that cannot scroll or wrap, where 200% would push a control out. */
export const limitedTextScale = { maxFontSizeMultiplier: 1.3 };

export const DISABLED_OPACITY = 0.38;
