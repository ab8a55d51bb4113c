import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { endSession } from '@/entities/session';
import { api } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { useT } from '@/shared/i18n';
import { askToConfirm, Button } from '@/shared/ui';

export function SignOutButton(): ReactNode {
  const t = useT();
  const device = useDevice();
  // With no connection, the phone still forgets the token, which then expires unused.
  const signOut = useMutation({
    mutationFn: () => api.signOut(),
    onError: () => undefined,
    onSettled: () => endSession(device),
  });
  const ask = (): void =>
    askToConfirm({
      icon: 'log-out-outline',
      title: t('account.signOutQuestion'),
      text: t('account.signOutHint'),
      confirmLabel: t('account.signOut'),
      onConfirm: signOut.mutate,
    });
  return (
    <Button look="danger" label={t('account.signOut')} isBusy={signOut.isPending} onPress={ask} />
  );
}
