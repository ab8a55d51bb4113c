import type { ListingCard } from '@qaris/contract';
import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { Pill, Row } from '@/shared/ui';
import { specText } from '../model/wording';

export function ListingPills({
  listing,
}: {
  listing: Pick<ListingCard, 'status' | 'dealKind' | 'categoryId' | 'specs'>;
}): ReactNode {
  const t = useT();
  const { status, dealKind, categoryId, specs } = listing;
  const temperature = specText(specs, 'unitTempMinC');
  return (
    <Row gap="xs" wraps>
      {status === 'active' && (
        <Pill
          label={
            dealKind === 'service' ? t(`categoryShort.${categoryId}`) : t(`dealKind.${dealKind}`)
          }
        />
      )}
      {status === 'closed' && (
        <Pill tone="success" icon="checkmark" label={t(`closedAs.${dealKind}`)} />
      )}
      {status === 'hidden' && <Pill tone="danger" icon="eye-off" label={t('listing.hidden')} />}
      {temperature && <Pill tone="cold" icon="snow" label={temperature} />}
    </Row>
  );
}
