import type { Listing } from '@qaris/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { asMember } from '@/entities/session';
import { api, queryClient } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Button } from '@/shared/ui';

export function ChatButton({ listing }: { listing: Listing }): ReactNode {
  const t = useT();
  const open = useMutation({
    mutationFn: () => api.openConversation({ body: { listingId: listing.id } }),
    onSuccess(conversation) {
      queryClient.setQueryData(['conversation', conversation.id], conversation);
      router.push(`/chat/${conversation.id}`);
    },
  });
  const isClosed = listing.status === 'closed';
  return (
    <Button
      flex={1}
      icon={isClosed ? 'checkmark' : 'chatbubble-outline'}
      label={isClosed ? t(`closedAs.${listing.dealKind}`) : t('chat.start')}
      isDisabled={isClosed}
      isBusy={open.isPending}
      onPress={() => asMember(open.mutate)}
    />
  );
}
