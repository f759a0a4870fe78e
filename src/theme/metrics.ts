export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 10, adultCard: 12, childCard: 24, pill: 999 } as const;

/** Minimum touch target sizes, in points. */
export const TOUCH_TARGET = { adult: 48, child: 64 } as const;

/** Height of the darker bottom edge of a child's card or button. */
export const EDGE_HEIGHT = 5;

/** Adult screens keep this readable width on tablets. */
export const MAX_CONTENT_WIDTH = 720;
