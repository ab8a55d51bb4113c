/** A 4-point grid. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const size = { target: 44, field: 48, button: 52 } as const;

export const shadow = {
  card: '0 2px 8px rgba(15, 23, 42, 0.05)',
  floating: '0 6px 18px rgba(15, 23, 42, 0.24)',
} as const;

export type FontWeight = 'regular' | 'semibold' | 'bold';

/** Lines are tall because Arabic letters climb and hang further than Latin ones. */
export const typeScale = {
  display: { fontSize: 28, lineHeight: 42, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 34, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 28, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 26, weight: 'regular' },
  small: { fontSize: 14, lineHeight: 22, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 20, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TypeStep = keyof typeof typeScale;
