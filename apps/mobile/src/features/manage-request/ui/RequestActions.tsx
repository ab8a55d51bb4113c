import type { QuickRequest } from '@qaris/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRequestChange } from '@/entities/request';
import { api } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { ActionBar, askToConfirm, Button } from '@/shared/ui';

export function RequestActions({
  request: { id, status, expiresAt, isHidden },
}: {
  request: QuickRequest;
}): ReactNode {
  const t = useT();
  const close = useRequestChange(() => api.closeRequest({ id }));
  const reopen = useRequestChange(() => api.reopenRequest({ id }));
  const repost = useRequestChange(
    () => api.repostRequest({ id }),
    (copy) => router.replace(`/request/${copy.id}`),
  );
  const isOver = status === 'expired' || expiresAt <= new Date().toISOString();
  const confirmReopen = (): void =>
    askToConfirm({
      icon: 'refresh',
      title: t('ownRequest.reopenQuestion'),
      text: t('ownRequest.reopenHint'),
      confirmLabel: t('ownRequest.reopen'),
      onConfirm: reopen.mutate,
    });
  const canClose = status === 'open' || status === 'matched';
  if (isHidden) return null;
  return (
    <ActionBar>
      {!isOver && status !== 'open' && (
        <Button
          flex={1}
          look="outlined"
          label={t('ownRequest.reopen')}
          isBusy={reopen.isPending}
          onPress={status === 'matched' ? confirmReopen : reopen.mutate}
        />
      )}
      {canClose && (
        <Button
          flex={isOver ? 1 : 2}
          look="outlined"
          label={t('ownRequest.close')}
          isBusy={close.isPending}
          onPress={close.mutate}
        />
      )}
      {isOver && (
        <Button
          flex={1}
          label={t('ownRequest.repost')}
          isBusy={repost.isPending}
          onPress={repost.mutate}
        />
      )}
    </ActionBar>
  );
}
