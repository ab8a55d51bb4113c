import type { PriceGuideQuery } from '@qaris/contract';
import type { Money } from '@qaris/market';
import { radius, space } from '@qaris/tokens';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/shared/api';
import { sar, useT } from '@/shared/i18n';
import { styleHook } from '@/shared/theme';
import { Card, Row, Text } from '@/shared/ui';

/** The usual range takes the middle of the bar, which leaves room for a price outside it. */
const MARGIN_PERCENT = 20;
const DOT = 16;

/** Where a price stands among comparable ones. With too few of those, it shows nothing. */
export function PriceGuide({
  like,
  price,
}: {
  like: PriceGuideQuery;
  price?: Money | null;
}): ReactNode {
  const t = useT();
  const styles = useStyles();
  const guide = useQuery({
    queryKey: ['price-guide', like],
    queryFn: () => api.getPriceGuide({ query: like }),
  }).data?.guide;
  if (!guide) return null;

  const { lowSar, medianSar, highSar, count } = guide;
  function placeOf(amount: Money): { start: `${number}%` } {
    const share =
      amount === lowSar && amount === highSar
        ? 0.5
        : (Number(amount) - Number(lowSar)) / (Number(highSar) - Number(lowSar));
    return {
      start: `${Math.min(98, Math.max(2, MARGIN_PERCENT + share * (100 - 2 * MARGIN_PERCENT)))}%`,
    };
  }

  return (
    <Card style={{ padding: space.md, gap: space.xs }}>
      <Text role="heading" size="small" weight="bold">
        {t('priceGuide.title')}
      </Text>
      <Row wraps gap="xs" style={{ columnGap: space.lg }}>
        {price && (
          <Row>
            <View style={styles.dot} />
            <Text size="small" weight="semibold" ink="brand">
              {t('priceGuide.thisPrice')}
            </Text>
          </Row>
        )}
        <Row>
          <View style={styles.median} />
          <Text size="small" weight="semibold" ink="cold">
            {t('priceGuide.median', { price: sar(medianSar) })}
          </Text>
        </Row>
      </Row>
      <View style={styles.track}>
        <View style={styles.range} />
        <View style={[styles.median, styles.medianOnTrack, placeOf(medianSar)]} />
        {price && <View style={[styles.dot, styles.dotOnTrack, placeOf(price)]} />}
      </View>
      <Row spreads>
        <Text size="caption" weight="semibold" ink="textSoft" isCentered style={styles.rangeLabel}>
          {sar(lowSar)}
        </Text>
        <Text size="caption" weight="semibold" ink="textSoft" isCentered style={styles.rangeLabel}>
          {sar(highSar)}
        </Text>
      </Row>
      <Text size="caption" ink="textFaint">
        {t('priceGuide.basis', { listings: count })}
      </Text>
    </Card>
  );
}

const useStyles = styleHook((colors) => ({
  track: {
    height: 8,
    marginTop: space.sm,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  range: {
    flex: 1,
    marginHorizontal: `${MARGIN_PERCENT}%`,
    borderRadius: radius.pill,
    backgroundColor: colors.cold.edge,
  },
  medianOnTrack: { position: 'absolute' },
  median: { width: 2, height: DOT, backgroundColor: colors.cold.ink },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brand.ink,
  },
  dotOnTrack: { position: 'absolute', marginStart: -DOT / 2 },
  // Centres each label under its end of the range.
  rangeLabel: { width: `${2 * MARGIN_PERCENT}%` },
}));
