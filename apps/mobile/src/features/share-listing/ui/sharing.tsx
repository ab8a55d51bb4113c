import type { Listing } from '@qaris/contract';
import type { ReactNode } from 'react';
import { useDevice } from '@/shared/device';
import { useT } from '@/shared/i18n';
import { copyText } from '@/shared/lib/copy-text';
import { siteUrl } from '@/shared/lib/site';
import { IconButton, MenuAction } from '@/shared/ui';

export function ShareButton({ listing: { id, title } }: { listing: Listing }): ReactNode {
  const t = useT();
  const { share } = useDevice();
  return (
    <IconButton
      icon="share-social-outline"
      ink="textFaint"
      label={t('listing.share')}
      onPress={() => share(`${title}\n${siteUrl(`/listing/${id}`)}`)}
    />
  );
}

export function CopyLinkAction({ listingId }: { listingId: string }): ReactNode {
  const t = useT();
  return (
    <MenuAction
      icon="link-outline"
      label={t('listing.copyLink')}
      onPress={() => copyText(siteUrl(`/listing/${listingId}`))}
    />
  );
}
