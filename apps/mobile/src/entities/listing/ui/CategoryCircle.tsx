import type { CategoryId } from '@qaris/market';
import { radius, space } from '@qaris/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styleHook } from '@/shared/theme';
import { IconDisc, Text, Touchable } from '@/shared/ui';
import { CATEGORY_LOOKS } from '../model/wording';

export function openCategory(id: CategoryId): void {
  router.push(`/search?category=${id}`);
}

interface Props {
  id: CategoryId;
  label: string;
  spokenLabel: string;
  isRinged?: boolean;
}

export function CategoryCircle({ id, label, spokenLabel, isRinged }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={spokenLabel} onPress={() => openCategory(id)} style={styles.circle}>
      <View style={[styles.ring, isRinged && styles.ringed]}>
        <IconDisc {...CATEGORY_LOOKS[id]} size={48} />
      </View>
      <Text size="caption" weight="semibold" ink={isRinged ? 'brand' : 'textSoft'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = styleHook((colors) => ({
  circle: { minWidth: 60, alignItems: 'center', gap: space.xs },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  ringed: { borderColor: colors.brand.ink },
}));
