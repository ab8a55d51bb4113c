import type { ListingCard } from '@qaris/contract';
import { dailyRate } from '@qaris/market';
import type { ReactNode } from 'react';
import { sar, useT } from '@/shared/i18n';
import { Row, Text } from '@/shared/ui';

interface Props {
  listing: Pick<ListingCard, 'priceSar' | 'ratePeriod'>;
  isLarge?: boolean;
  hidesDailyRate?: boolean;
}

export function Price({
  listing: { priceSar, ratePeriod },
  isLarge,
  hidesDailyRate,
}: Props): ReactNode {
  const t = useT();
  const noteSize = isLarge ? 'small' : 'caption';
  return (
    <Row wraps align="baseline" gap="xs" style={{ rowGap: 0 }}>
      <Text size={isLarge ? 'display' : 'body'} weight="bold" ink="brand">
        {priceSar ? sar(priceSar) : t('listing.openToOffers')}
      </Text>
      {priceSar && ratePeriod && (
        <Text size={noteSize} ink="textSoft">
          {t(`perPeriod.${ratePeriod}`)}
        </Text>
      )}
      {priceSar && ratePeriod === 'month' && !hidesDailyRate && (
        <Text size={noteSize} ink="textFaint">
          ({t('listing.dailyRate', { price: sar(dailyRate(priceSar)) })})
        </Text>
      )}
    </Row>
  );
}
