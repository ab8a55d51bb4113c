import Ionicons from '@expo/vector-icons/Ionicons';
import { radius, type ToneName } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDirection } from '../i18n';
import { useColors, useInk, type Ink } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const POINTING = /forward|back|^send|^log-|undo/;

export function Icon({
  name,
  size = 20,
  ink = 'text',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}): ReactNode {
  const isMirrored = useDirection() === 'rtl' && POINTING.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={useInk(ink)}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}

/** An icon on a tinted disc. */
export function IconDisc({
  name,
  tone,
  size = 44,
}: {
  name: IconName;
  tone: ToneName;
  size?: number;
}): ReactNode {
  const backgroundColor = useColors()[tone].tint;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.48)} ink={tone} />
    </View>
  );
}
