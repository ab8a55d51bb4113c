import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FittingLoads } from '@/features/trips';
import { useT } from '@/shared/i18n';
import { Screen } from '@/shared/ui';

export function TripPage(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('trip.loadsTitle')}>
      <FittingLoads tripId={useLocalSearchParams<{ id: string }>().id} />
    </Screen>
  );
}
