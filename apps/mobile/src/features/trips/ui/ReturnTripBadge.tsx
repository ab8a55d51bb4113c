import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { Pill, Row } from '@/shared/ui';
import { useFittingTrucks } from '../api/queries';

interface Props {
  requestId: string;
  driverId: string;
}

/** Marks the offer of a driver whose return trip fits the request. */
export function ReturnTripBadge({ requestId, driverId }: Props): ReactNode {
  const t = useT();
  const trucks = useFittingTrucks(requestId).result.data;
  if (!trucks?.some(({ driver }) => driver.id === driverId)) return null;
  return (
    <Row>
      <Pill tone="success" icon="git-branch" label={t('offer.returnsEmpty')} />
    </Row>
  );
}
