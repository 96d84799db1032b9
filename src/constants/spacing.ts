export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof SPACING;

export const RADII = { sm: 10, tile: 14, card: 18, sheet: 26, pill: 28 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Vertical gap between full-width sections. */
export const SECTION_GAP = 6;

/** Vertical padding of sections and cards. */
export const CONTAINER_PADDING = 14;

/** Height of a single-line form control. */
export const FIELD_HEIGHT = 52;
