import {
  colorRoles,
  type ColorRoles,
  type ColorScheme,
  type FontWeight,
  type ToneName,
} from '@qaris/tokens';
import { StyleSheet, useColorScheme } from 'react-native';

export * from './text-scale';

export const FONT_FAMILIES: Record<FontWeight, string> = {
  regular: 'IBMPlexSansArabic-Regular',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
};

/** A colour for text or an icon, by its role. */
export type Ink =
  | ToneName
  | 'text'
  | 'textSoft'
  | 'textFaint'
  | 'onAction'
  | 'onInverse'
  | 'onCharcoal'
  | 'onCharcoalSoft';

export function useScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): ColorRoles {
  return colorRoles[useScheme()];
}

export function useInk(ink: Ink): string {
  const role = useColors()[ink];
  return typeof role === 'string' ? role : role.ink;
}

/** Builds a style sheet for each scheme, and returns the hook that picks the current one. */
export function styleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: ColorRoles) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(define(colorRoles.light)),
    dark: StyleSheet.create(define(colorRoles.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
