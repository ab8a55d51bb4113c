import {
  colorRoles,
  radius,
  shadow,
  size,
  typeScale,
  type ColorScheme,
  type Tone,
} from '@qaris/tokens';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

type NamedColor = [name: string, value: string];

/** `textSoft` becomes `text-soft`, and the `ink` of `brand` becomes `brand-ink`. */
function colorsOf(scheme: ColorScheme): NamedColor[] {
  return Object.entries<string | Tone>({ ...colorRoles[scheme] }).flatMap(
    ([role, value]): NamedColor[] =>
      typeof value === 'string'
        ? [[role.replace(/[A-Z]/g, '-$&').toLowerCase(), value]]
        : Object.entries({ ...value }).map(([part, color]) => [`${role}-${part}`, color]),
  );
}

function variablesOf(scheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(colorsOf(scheme).map(([name, value]) => [`--qaris-${name}`, value]));
}

function inPixels(scale: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(scale).map(([name, value]) => [name, `${value}px`]));
}

// These replace Tailwind's own scales, so a class can name only what the tokens hold.
export default {
  theme: {
    colors: Object.fromEntries(colorsOf('light').map(([name]) => [name, `var(--qaris-${name})`])),
    borderRadius: inPixels(radius),
    boxShadow: shadow,
    fontFamily: { sans: ['"IBM Plex Sans Arabic"', 'sans-serif'] },
    fontSize: Object.fromEntries(
      Object.entries(typeScale).map(([name, { fontSize, lineHeight }]) => [
        name,
        [`${fontSize / 16}rem`, `${lineHeight / 16}rem`],
      ]),
    ),
    extend: { spacing: inPixels(size) },
  },
  plugins: [
    plugin((tailwind) =>
      tailwind.addBase({
        ':root': variablesOf('light'),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf('dark') },
        '[data-scheme="dark"]': variablesOf('dark'),
      }),
    ),
  ],
} satisfies Config;
