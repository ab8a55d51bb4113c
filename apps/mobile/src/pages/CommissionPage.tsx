import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommission } from '@/entities/commission';
import { Payment, Receipt } from '@/features/pay-commission';
import { useT } from '@/shared/i18n';
import { Awaiting, Screen } from '@/shared/ui';

export function CommissionPage(): ReactNode {
  const t = useT();
  const { id, pay } = useLocalSearchParams<{ id: string; pay?: 'now' }>();
  const query = useCommission(id);
  const commission = query.data;
  if (commission?.status === 'paid')
    return (
      <Screen title={t('payment.receipt')}>
        <Receipt commission={commission} />
      </Screen>
    );
  return (
    <Screen title={t('payment.title')}>
      {commission ? (
        <Payment commission={commission} startsAtOnce={pay === 'now'} />
      ) : (
        <Awaiting query={query} />
      )}
    </Screen>
  );
}
