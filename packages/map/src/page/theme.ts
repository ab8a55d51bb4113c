import { colorRoles, radius, shadow, size, space, type ColorScheme } from '@qaris/tokens';
import { PALETTES } from './palette';

/** Hands the tokens to the style sheets as custom properties. */
export function applyTheme(scheme: ColorScheme): void {
  const colors = colorRoles[scheme];
  const properties = {
    land: PALETTES[scheme].land,
    abroad: PALETTES[scheme].abroad,
    card: colors.card,
    hairline: colors.hairline,
    outline: colors.outline,
    text: colors.text,
    'text-soft': colors.textSoft,
    'text-faint': colors.textFaint,
    action: colors.action,
    'on-action': colors.onAction,
    brand: colors.brand.ink,
    cold: colors.cold.ink,
    'cold-tint': colors.cold.tint,
    'cold-edge': colors.cold.edge,
    shadow: shadow.card,
    radius: `${radius.control}px`,
    target: `${size.target}px`,
    inset: `${space.md}px`,
  };
  for (const [name, value] of Object.entries(properties)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
}
