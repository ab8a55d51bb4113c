import { radius, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styleHook } from '../theme';
import { Text } from './Text';

/** An unread count. `floats` pins it to the corner of an icon. */
export function Badge({ count = 0, floats }: { count?: number; floats?: boolean }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, floats && styles.floating]}>
      <Text
        size="caption"
        weight="bold"
        ink="onAction"
        allowFontScaling={false}
        style={styles.count}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = styleHook((colors) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
  floating: { position: 'absolute', top: 3, start: '52%' },
  count: { lineHeight: 18 },
}));
