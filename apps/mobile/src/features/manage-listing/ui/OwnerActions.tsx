import type { Listing } from '@qaris/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { refreshListings } from '@/entities/listing';
import { api } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { goBack } from '@/shared/lib/navigation';
import { ActionBar, askToConfirm, Button, showToast } from '@/shared/ui';

export function OwnerActions({ listing: { id } }: { listing: Listing }): ReactNode {
  const t = useT();
  const remove = useMutation({
    mutationFn: () => api.deleteListing({ id }),
    onSuccess() {
      showToast(t('listing.deleted'));
      goBack();
      refreshListings();
    },
  });
  const askToDelete = (): void =>
    askToConfirm({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('listing.deleteQuestion'),
      text: t('listing.deleteHint'),
      confirmLabel: t('common.delete'),
      onConfirm: remove.mutate,
    });

  return (
    <ActionBar>
      <Button
        flex={1}
        look="danger"
        label={t('common.delete')}
        isBusy={remove.isPending}
        onPress={askToDelete}
      />
      <Button
        flex={2}
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => router.push(`/edit/${id}`)}
      />
    </ActionBar>
  );
}
