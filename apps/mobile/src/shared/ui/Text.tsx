import { formatUserText } from '@qaris/market';
import { typeScale, type FontWeight, type TypeStep } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useDirection } from '../i18n';
import { FONT_FAMILIES, MAX_TEXT_SCALE, useInk, type Ink } from '../theme';

interface Props extends TextProps {
  size?: TypeStep;
  weight?: FontWeight;
  ink?: Ink;
  isCentered?: boolean;
  /** Written by a user, so it runs in its own direction whatever the app's language. */
  isQuoted?: boolean;
}

export function Text({
  size = 'body',
  weight,
  ink = 'text',
  isCentered,
  isQuoted,
  style,
  children,
  ...props
}: Props): ReactNode {
  const direction = useDirection();
  const color = useInk(ink);
  const { fontSize, lineHeight, weight: usualWeight } = typeScale[size];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        { fontSize, lineHeight, color, fontFamily: FONT_FAMILIES[weight ?? usualWeight] },
        isQuoted ? { alignSelf: 'flex-start', maxWidth: '100%' } : { writingDirection: direction },
        isCentered && { textAlign: 'center', alignSelf: 'center' },
        style,
      ]}
      {...props}
    >
      {isQuoted && typeof children === 'string' ? formatUserText(children) : children}
    </NativeText>
  );
}
