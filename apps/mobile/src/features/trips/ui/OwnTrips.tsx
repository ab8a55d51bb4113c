import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { asMember } from '@/entities/session';
import { useT } from '@/shared/i18n';
import { Button, Card, PagedList, Text } from '@/shared/ui';
import { useOwnTrips } from '../api/queries';
import { TripLine } from './trip-parts';
import { TripSheet } from './TripSheet';

export function OwnTrips(): ReactNode {
  const t = useT();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <PagedList
        query={useOwnTrips()}
        header={
          <Button
            icon="add"
            label={t('trip.add')}
            onPress={() => asMember(() => setIsAdding(true))}
          />
        }
        renderItem={(trip) => (
          <Card
            tone={trip.loadCount > 0 ? 'brand' : undefined}
            onPress={() => router.push(`/trip/${trip.id}`)}
          >
            <TripLine trip={trip}>
              <Text size="small" weight="semibold" ink="brand">
                {t('trip.loads', { count: trip.loadCount })}
              </Text>
            </TripLine>
          </Card>
        )}
        empty={{ icon: 'return-down-back', title: t('trip.empty'), hint: t('trip.emptyHint') }}
      />
      {isAdding && <TripSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
