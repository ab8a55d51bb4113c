const slate = {
  50: '#F8FAFC',
  100: '#F1F5F9',
  200: '#E2E8F0',
  300: '#CBD5E1',
  400: '#94A3B8',
  500: '#5B6B82',
  600: '#475569',
  700: '#334155',
  800: '#1E293B',
  900: '#131C2E',
  950: '#0A101D',
};
const WHITE = '#FFFFFF';
/** The brightest orange that still gives white text a contrast of 4.5. */
const ORANGE = '#C2410C';

export type ToneName = 'neutral' | 'brand' | 'cold' | 'success' | 'warning' | 'danger';

/** A meaning in colour: `ink` is readable on `tint`, on cards and on the page. */
export interface Tone {
  ink: string;
  tint: string;
  edge: string;
}

export interface ColorRoles extends Record<ToneName, Tone> {
  page: string;
  card: string;
  sunken: string;
  hairline: string;
  outline: string;
  /** An input's border and a switch's track, which need a contrast of 3 to be found. */
  control: string;
  text: string;
  textSoft: string;
  textFaint: string;
  action: string;
  onAction: string;
  /** The chosen chip and other things that stand out by inverting. */
  inverse: string;
  onInverse: string;
  /** Totals and the console's rail, which stay dark in both schemes. */
  charcoal: string;
  onCharcoal: string;
  onCharcoalSoft: string;
  scrim: string;
}

export type ColorScheme = 'light' | 'dark';

export const colorRoles: Record<ColorScheme, ColorRoles> = {
  light: {
    page: '#F4F6FA',
    card: WHITE,
    sunken: slate[100],
    hairline: slate[200],
    outline: slate[300],
    control: '#7F8EA3',
    text: slate[900],
    textSoft: slate[600],
    textFaint: slate[500],
    action: ORANGE,
    onAction: WHITE,
    inverse: slate[900],
    onInverse: WHITE,
    charcoal: slate[900],
    onCharcoal: WHITE,
    onCharcoalSoft: slate[300],
    scrim: 'rgba(10, 16, 29, 0.62)',
    neutral: { ink: slate[600], tint: '#EDF1F7', edge: slate[200] },
    brand: { ink: ORANGE, tint: '#FFF4EB', edge: '#FDBA8C' },
    cold: { ink: '#0369A1', tint: '#E6F5FE', edge: '#A5DCFA' },
    success: { ink: '#047857', tint: '#E7F9F0', edge: '#8FE0BC' },
    warning: { ink: '#92400E', tint: '#FEF6D9', edge: '#F5D47A' },
    danger: { ink: '#B91C1C', tint: '#FEF0F0', edge: '#F9B4B4' },
  },
  dark: {
    page: slate[950],
    card: slate[900],
    sunken: slate[800],
    hairline: '#243147',
    outline: slate[600],
    control: slate[500],
    text: slate[50],
    textSoft: slate[300],
    textFaint: slate[400],
    action: ORANGE,
    onAction: WHITE,
    inverse: slate[100],
    onInverse: slate[900],
    charcoal: slate[800],
    onCharcoal: WHITE,
    onCharcoalSoft: slate[300],
    scrim: 'rgba(0, 0, 0, 0.7)',
    neutral: { ink: slate[300], tint: slate[800], edge: slate[700] },
    brand: { ink: '#FB9A5B', tint: '#33200F', edge: '#8A4215' },
    cold: { ink: '#7DD3FC', tint: '#0E2C42', edge: '#14577F' },
    success: { ink: '#6EE7B7', tint: '#0C2F27', edge: '#136A50' },
    warning: { ink: '#FCD34D', tint: '#33290D', edge: '#7C5E12' },
    danger: { ink: '#FCA5A5', tint: '#38161A', edge: '#8C2A2A' },
  },
};
