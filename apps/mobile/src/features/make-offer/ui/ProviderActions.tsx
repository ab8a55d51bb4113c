import type { QuickRequest, RequestResponse } from '@qaris/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { ActionBar, Button, Notice } from '@/shared/ui';
import { OfferSheet } from './OfferSheet';

interface Props {
  request: QuickRequest;
  offer?: RequestResponse;
  /** Set when the viewer has the exact pin. */
  onNavigate?: () => void;
}

export function ProviderActions({ request, offer, onNavigate }: Props): ReactNode {
  const t = useT();
  const [isOffering, setIsOffering] = useState(false);
  if (offer)
    return (
      <ActionBar>
        <Button
          flex={1}
          look={onNavigate ? 'outlined' : 'main'}
          icon="chatbubble-outline"
          label={t('offer.chat')}
          onPress={() => router.push(`/chat/${offer.conversationId}`)}
        />
        {onNavigate && (
          <Button flex={1} icon="navigate" label={t('place.navigate')} onPress={onNavigate} />
        )}
      </ActionBar>
    );
  if (request.status !== 'open')
    return <ActionBar notice={<Notice text={t('failure.request_not_open')} />} />;
  return (
    <ActionBar>
      <Button
        flex={1}
        label={t('offer.make')}
        isBusy={request.hasResponded}
        onPress={() => setIsOffering(true)}
      />
      {isOffering && <OfferSheet request={request} onClose={() => setIsOffering(false)} />}
    </ActionBar>
  );
}
