export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 16, hero: 24, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 52,
  row: 64,
  /** The widest that a screen's content grows in a desk browser or on a tablet. */
  column: 640,
  /** The narrowest window that holds two columns, and the widest that they grow together. */
  twoColumns: 768,
  desk: 1200,
} as const;

/** Values for `boxShadow`. */
export const shadow = {
  resting: '0 1px 3px rgba(15, 23, 42, 0.06)',
  raised: '0 8px 20px -8px rgba(15, 23, 42, 0.35)',
} as const;

export const motion = { pressDim: 0.15, pressShrink: 0.02, pulseOpacity: 0.55 } as const;

export const durations = { press: 90, enter: 200, pulse: 800 } as const;
