import type { ListingCard } from '@qaris/contract';
import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { Notice } from '@/shared/ui';

export function HiddenNotice({
  listing: { hiddenReason: reason },
}: {
  listing: ListingCard;
}): ReactNode {
  const t = useT();
  return (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      text={reason ? t('listing.hiddenBecause', { reason }) : t('listing.awaitingReview')}
    />
  );
}
