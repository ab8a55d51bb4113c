import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMember } from '@/entities/session';
import { api } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { useT } from '@/shared/i18n';
import { askToConfirm, Button } from '@/shared/ui';
import { contentOf, openDraft } from '../model/drafts';

/** Starts a new listing from an existing one, for a fleet of like trucks. */
export function CopyButton({ listingId: id }: { listingId: string }): ReactNode {
  const t = useT();
  const device = useDevice();
  const me = useMember();
  const copy = useMutation({
    mutationFn: () => api.getListing({ id }),
    onSuccess(listing) {
      openDraft(device, me).discard();
      openDraft(device, me).change(contentOf(listing));
      router.push('/post');
    },
  });

  function start(): void {
    if (!openDraft(device, me).isSaved()) return copy.mutate();
    askToConfirm({
      icon: 'copy-outline',
      title: t('post.replaceDraft'),
      text: t('post.startOverHint'),
      confirmLabel: t('post.replace'),
      onConfirm: copy.mutate,
    });
  }

  return (
    <Button
      look="link"
      icon="copy-outline"
      label={t('post.copy')}
      isBusy={copy.isPending}
      onPress={start}
    />
  );
}
