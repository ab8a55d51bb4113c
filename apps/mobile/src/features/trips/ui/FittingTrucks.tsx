import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CallButton, PersonLine } from '@/entities/person';
import { api, refresh } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Button, Card, Row, Section } from '@/shared/ui';
import { useFittingTrucks } from '../api/queries';
import { DetourPill, TripLine } from './trip-parts';

export function FittingTrucks({ requestId: id }: { requestId: string }): ReactNode {
  const t = useT();
  const trucks = useFittingTrucks(id).result.data ?? [];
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
          <PersonLine person={truck.driver} />
          <TripLine trip={truck}>
            <DetourPill extraKm={truck.extraKm} />
          </TripLine>
          <Row>
            <CallButton trader={truck.driver} isSmall />
            <Button
              flex={1}
              isSmall
              look="strong"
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
