import { radius, shadow, space, type ToneName } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { styleHook, useColors } from '../theme';
import { Touchable } from './Touchable';

interface Props {
  /** Marks a card that needs the user's action. */
  tone?: ToneName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, onPress, style, children }: Props): ReactNode {
  const colors = useColors();
  const styles = [
    useStyles().card,
    tone && { backgroundColor: colors[tone].tint, borderColor: colors[tone].edge },
    style,
  ];
  return onPress ? (
    <Touchable role="link" onPress={onPress} style={styles}>
      {children}
    </Touchable>
  ) : (
    <View style={styles}>{children}</View>
  );
}

const useStyles = styleHook((colors) => ({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
}));
