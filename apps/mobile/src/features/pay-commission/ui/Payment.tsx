import type { Commission } from '@qaris/contract';
import { formatUserText } from '@qaris/market';
import { space } from '@qaris/tokens';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Totals } from '@/entities/commission';
import { api, queryClient, refresh, useIsOnline } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { exactSar, leftToRight, useT } from '@/shared/i18n';
import { ActionBar, Body, Button, Column, Headline, Notice, Row, Spinner, Text } from '@/shared/ui';

/** An unpaid commission, and its card form. What it shows always follows the server's word. */
export function Payment({
  commission,
  startsAtOnce,
}: {
  commission: Commission;
  startsAtOnce: boolean;
}): ReactNode {
  const t = useT();
  const { WebView } = useDevice();
  const isOnline = useIsOnline();
  const { id, status, failure, listing } = commission;
  const {
    mutate: pay,
    data: checkout,
    isPending,
  } = useMutation({
    mutationFn: () => api.payCommission({ id }),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey: ['commissions', id] });
      queryClient.setQueryData(['commissions', id], {
        ...commission,
        status: 'pending',
        failure: null,
      });
    },
    onSettled: () => refresh('commissions'),
  });
  useEffect(() => {
    if (startsAtOnce) pay();
  }, [startsAtOnce, pay]);

  if (isPending) return <Spinner />;
  if (checkout && status === 'pending') {
    return (
      <>
        <Column style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
          <Row spreads wraps>
            <Text weight="semibold">{t('deal.commission')}</Text>
            <Text size="heading" ink="brand">
              {exactSar(checkout.amountSar)}
            </Text>
          </Row>
          <Text size="caption" ink="textFaint" selectable>
            {t('payment.reference')}: {leftToRight(checkout.reference)}
          </Text>
        </Column>
        <WebView
          title={t('payment.title')}
          uri={checkout.checkoutUrl}
          onLoad={() => refresh('commissions')}
        />
      </>
    );
  }
  return (
    <>
      <Body>
        <Headline
          title={t(`payment.${status}Headline`)}
          hint={listing ? formatUserText(listing.title) : undefined}
        />
        {failure && <Notice tone="danger" text={t(`paymentFailure.${failure}`)} />}
        <Totals {...commission} />
        <Notice icon="lock-closed-outline" text={t('payment.secure')} />
      </Body>
      <ActionBar notice={!isOnline && <Notice tone="warning" text={t('payment.offline')} />}>
        <Button
          flex={1}
          icon="card-outline"
          label={t(failure ? 'common.retry' : 'payment.pay')}
          isDisabled={!isOnline}
          onPress={pay}
        />
      </ActionBar>
    </>
  );
}
