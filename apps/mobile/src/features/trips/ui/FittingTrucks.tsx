import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CallButton, PersonLine } from '@/entities/person';
import { useOffers } from '@/entities/request';
import { api, refresh } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Button, Card, Row, Section, Touchable } from '@/shared/ui';
import { useFittingTrucks } from '../api/queries';
import { DetourPill, TripLine } from './trip-parts';

export function FittingTrucks({ requestId: id }: { requestId: string }): ReactNode {
  const t = useT();
  const offers = useOffers(id).result.data ?? [];
  // A driver who has made an offer is already listed among the offers.
  const trucks = (useFittingTrucks(id).result.data ?? []).filter(
    ({ driver }) => !offers.some(({ responderId }) => responderId === driver.id),
  );
  const chat = useMutation({
    mutationFn: (tripId: string) => api.chatWithDriver({ id, tripId }),
    onSuccess(conversation) {
      refresh('conversations');
      router.push(`/chat/${conversation.id}`);
    },
  });
  if (trucks.length === 0) return null;
  return (
    <Section title={t('trip.trucks')}>
      {trucks.map((truck) => (
        <Card key={truck.id}>
          <Touchable role="link" onPress={() => router.push(`/seller/${truck.driver.id}`)}>
            <PersonLine person={truck.driver} />
          </Touchable>
          <TripLine trip={truck}>
            <DetourPill extraKm={truck.extraKm} />
          </TripLine>
          <Row>
            <CallButton trader={truck.driver} isSmall />
            <Button
              flex={1}
              isSmall
              look="outlined"
              icon="chatbubble-outline"
              label={t('offer.chat')}
              isBusy={chat.isPending && chat.variables === truck.id}
              onPress={() => chat.mutate(truck.id)}
            />
          </Row>
        </Card>
      ))}
    </Section>
  );
}
