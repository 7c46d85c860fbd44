/** Layout is the same in every skin. All values are in points. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;

/** Font scale limit for text whose container cannot grow: the header, tab bar and readout. */
export const COMPACT_FONT_SCALE_LIMIT = 1.4;
