import type { Listing } from '@qaris/contract';
import { canChangeStatus } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { refreshListings } from '@/entities/listing';
import { api, isFailure, showFailure } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { goBack } from '@/shared/lib/navigation';
import { ActionBar, askToConfirm, Button, showToast } from '@/shared/ui';
import { CloseDealSheet } from './CloseDealSheet';
import { RelistButton } from './RelistButton';

function showDeals(): void {
  router.dismissTo('/my-listings?tab=closed');
}

export function OwnerActions({ listing }: { listing: Listing }): ReactNode {
  const t = useT();
  const { id, status, dealKind } = listing;
  const [isClosing, setIsClosing] = useState(false);
  const remove = useMutation({
    mutationFn: () => api.deleteListing({ id }),
    onSuccess() {
      showToast(t('listing.deleted'));
      goBack();
      refreshListings();
    },
    onError(error) {
      showFailure(error);
      if (isFailure(error, 'commission_unpaid')) showDeals();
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
        flex={1}
        look="outlined"
        label={t('common.edit')}
        onPress={() => router.push(`/edit/${id}`)}
      />
      {canChangeStatus('close', status) && (
        <Button flex={2.1} label={t(`markClosed.${dealKind}`)} onPress={() => setIsClosing(true)} />
      )}
      {canChangeStatus('relist', status) && <RelistButton id={id} isMain />}
      {isClosing && (
        <CloseDealSheet listing={listing} onSaved={showDeals} onClose={() => setIsClosing(false)} />
      )}
    </ActionBar>
  );
}
