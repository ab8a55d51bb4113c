import type { Commission } from '@qaris/contract';
import { radius, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { exactSar, useT } from '@/shared/i18n';
import { useColors } from '@/shared/theme';
import { Column, Row, Text } from '@/shared/ui';

export function Totals({
  dealAmountSar,
  amountSar,
}: Pick<Commission, 'dealAmountSar' | 'amountSar'>): ReactNode {
  const t = useT();
  return (
    <Column
      gap="xs"
      style={{
        padding: space.lg,
        borderRadius: radius.card,
        backgroundColor: useColors().charcoal,
      }}
    >
      <Row spreads wraps>
        <Text size="small" ink="onCharcoalSoft">
          {t('deal.amount')}
        </Text>
        <Text weight="semibold" ink="onCharcoalSoft">
          {exactSar(dealAmountSar)}
        </Text>
      </Row>
      <Row spreads wraps>
        <Text weight="semibold" ink="onCharcoal">
          {t('deal.commission')}
        </Text>
        <Text size="display" ink="onCharcoal">
          {exactSar(amountSar)}
        </Text>
      </Row>
      <Text size="caption" ink="onCharcoalSoft">
        {t('deal.terms')}
      </Text>
    </Column>
  );
}
