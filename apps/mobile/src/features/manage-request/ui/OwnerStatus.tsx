import type { QuickRequest } from '@qaris/contract';
import type { CategoryId, RequestType } from '@qaris/market';
import type { ReactNode } from 'react';
import { openCategory } from '@/entities/listing';
import { useT } from '@/shared/i18n';
import { Button, Headline } from '@/shared/ui';

const CATEGORY_TO_BROWSE: Record<RequestType, CategoryId> = {
  transport: 'rent',
  repair: 'workshop',
  part: 'parts',
};

/** Where a request stands, and what its owner can expect next. */
export function OwnerStatus({
  request: { type, status, isHidden, notifiedCount, responseCount },
}: {
  request: QuickRequest;
}): ReactNode {
  const t = useT();
  if (isHidden) return <Headline title={t('ownRequest.hidden')} />;
  if (status === 'matched')
    return <Headline title={t('ownRequest.matched')} hint={t('ownRequest.matchedHint')} />;
  if (status !== 'open') return <Headline title={t(`ownRequest.${status}`)} />;
  if (notifiedCount === 0 && responseCount === 0) {
    return (
      <>
        <Headline title={t('ownRequest.nobody')} hint={t('ownRequest.nobodyHint')} />
        <Button
          isSmall
          look="strong"
          label={t('ownRequest.browse')}
          onPress={() => openCategory(CATEGORY_TO_BROWSE[type])}
        />
      </>
    );
  }
  const offersHeadline = responseCount === 1 ? 'ownRequest.firstOffer' : 'ownRequest.choose';
  return (
    <Headline
      title={t(responseCount > 0 ? offersHeadline : 'ownRequest.searching')}
      hint={
        notifiedCount === null
          ? t('ownRequest.telling')
          : t('ownRequest.told', { count: notifiedCount })
      }
    />
  );
}
