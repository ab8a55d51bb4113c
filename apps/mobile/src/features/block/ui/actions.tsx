import type { Person } from '@qaris/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { asMember } from '@/entities/session';
import { api, queryClient } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { askToConfirm, Button, MenuAction, showToast } from '@/shared/ui';

function useSetBlocked(
  userId: string,
  onDone?: () => void,
): UseMutationResult<void, Error, boolean> {
  const t = useT();
  return useMutation({
    mutationFn: (isBlocked) => (isBlocked ? api.block : api.unblock)({ userId }),
    onSuccess(_, isBlocked) {
      showToast(t(isBlocked ? 'block.blocked' : 'block.unblocked'));
      onDone?.();
      // A block reaches into nearly every list.
      void queryClient.invalidateQueries();
    },
  });
}

interface Props {
  person: Person;
  isBlocked?: boolean;
  onDone?: () => void;
}

export function BlockAction({ person, isBlocked, onDone }: Props): ReactNode {
  const t = useT();
  const { mutate } = useSetBlocked(person.id, onDone);
  if (isBlocked)
    return (
      <MenuAction
        icon="lock-open-outline"
        label={t('block.unblock')}
        onPress={() => mutate(false)}
      />
    );

  const ask = (): void =>
    askToConfirm({
      icon: 'ban',
      tone: 'danger',
      title: t('block.question', { name: person.displayName }),
      text: t('block.hint'),
      confirmLabel: t('block.block'),
      onConfirm: () => mutate(true),
    });
  return (
    <MenuAction kind="destroys" icon="ban" label={t('block.block')} onPress={() => asMember(ask)} />
  );
}

export function UnblockButton({ userId }: { userId: string }): ReactNode {
  const t = useT();
  const { mutate, isPending } = useSetBlocked(userId);
  return (
    <Button
      isSmall
      look="outlined"
      label={t('block.unblock')}
      isBusy={isPending}
      onPress={() => mutate(false)}
    />
  );
}
