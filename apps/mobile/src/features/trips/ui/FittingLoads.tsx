import type { ReactNode } from 'react';
import { RequestCard, useRequestChange } from '@/entities/request';
import { api } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { goBack } from '@/shared/lib/navigation';
import { Button, Card, PagedList } from '@/shared/ui';
import { useFittingLoads, useOwnTrips } from '../api/queries';
import { DetourPill, TripLine } from './trip-parts';

export function FittingLoads({ tripId: id }: { tripId: string }): ReactNode {
  const t = useT();
  const trip = useOwnTrips().result.data?.find((own) => own.id === id);
  const end = useRequestChange(() => api.deleteTrip({ id }), goBack);
  return (
    <PagedList
      query={useFittingLoads(id)}
      header={
        trip && (
          <Card>
            <TripLine trip={trip}>
              <Button
                look="link"
                label={t('trip.end')}
                isBusy={end.isPending}
                onPress={end.mutate}
              />
            </TripLine>
          </Card>
        )
      }
      renderItem={(load) => (
        <RequestCard request={{ ...load, distanceKm: null }} isOwn={false}>
          <DetourPill extraKm={load.extraKm} />
        </RequestCard>
      )}
      empty={{ icon: 'cube-outline', title: t('trip.noLoads'), hint: t('trip.noLoadsHint') }}
    />
  );
}
