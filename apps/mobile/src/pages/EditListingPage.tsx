import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useListing } from '@/entities/listing';
import { useMember } from '@/entities/session';
import { ListingEditor } from '@/features/post-listing';
import { useT } from '@/shared/i18n';
import { Awaiting, Screen } from '@/shared/ui';

export function EditListingPage(): ReactNode {
  const t = useT();
  const me = useMember();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  if (!query.data)
    return (
      <Screen title={t('post.editTitle')}>
        <Awaiting query={query} />
      </Screen>
    );
  return query.data.ownerId === me.id ? (
    <ListingEditor listing={query.data} />
  ) : (
    <Redirect href={`/listing/${id}`} />
  );
}
