export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 20, pill: 999 } as const;

export const iconSizes = { small: 16, medium: 20, large: 24, hero: 48 } as const;

/** Minimum width and height of a control, in points. */
export const TOUCH_TARGET = 48;

export const DISABLED_OPACITY = 0.45;

/** Keeps coordinates, dials and charts left to right in a right-to-left language. */
export const leftToRight = { direction: 'ltr' } as const;
