export const PAINTS = {
  white: '#f4f6f8',
  silver: '#b4bdc7',
  charcoal: '#39424f',
  red: '#cf2430',
  orange: '#ee7418',
  yellow: '#f5bb17',
  green: '#178a4c',
  teal: '#0d9aa3',
  sky: '#3aa4e6',
  blue: '#1a5cc4',
  navy: '#1c3268',
};
export type PaintName = keyof typeof PAINTS;

export const PANEL = '#f8fafc';
export const ALUMINIUM = '#c5cdd6';
export const STEEL = '#8793a1';
export const PLASTIC = '#2a303a';
export const RUBBER = '#1d2026';
export const CAVITY = '#0c0f15';
export const COPPER = '#c8733f';
export const BRASS = '#d2a73f';
export const AMBER = '#ffa21f';
export const TIMBER = '#c99b62';

export function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const start = parseInt(from.slice(at, at + 2), 16);
    const end = parseInt(to.slice(at, at + 2), 16);
    return Math.round(start + (end - start) * Math.min(1, Math.max(0, share)));
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Lightens above zero and darkens below. Shade leans blue, as it does under an open sky. */
export function tone(colour: string, amount: number): string {
  return mix(colour, amount > 0 ? '#ffffff' : '#0a1428', Math.abs(amount));
}
