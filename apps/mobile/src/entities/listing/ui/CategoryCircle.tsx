import type { CategoryId } from '@qaris/market';
import { radius, space } from '@qaris/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { styleHook, useTextScale } from '@/shared/theme';
import { IconDisc, Text, Touchable } from '@/shared/ui';
import { CATEGORY_LOOKS } from '../model/wording';

export function openCategory(id: CategoryId): void {
  router.push(`/search?category=${id}`);
}

/** Room for the longest label and the gap after it. */
const MIN_COLUMN_WIDTH = 67;

/** Spaces the circles so that the screen's edge cuts one in half, which shows that the row scrolls. */
function useCircleWidth(): number {
  const rowWidth = useWindowDimensions().width - space.lg;
  const visibleCount = Math.round(rowWidth / (MIN_COLUMN_WIDTH * useTextScale())) - 0.5;
  return rowWidth / visibleCount - space.sm;
}

interface Props {
  id: CategoryId;
  label: string;
  spokenLabel: string;
  isRinged?: boolean;
}

export function CategoryCircle({ id, label, spokenLabel, isRinged }: Props): ReactNode {
  const styles = useStyles();
  const minWidth = useCircleWidth();
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => openCategory(id)}
      style={[styles.circle, { minWidth }]}
    >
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
  circle: { alignItems: 'center', gap: space.xs },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  ringed: { borderColor: colors.brand.ink },
}));
