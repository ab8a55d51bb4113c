import type { Commission } from '@qaris/contract';
import type { ReactNode } from 'react';
import { Totals } from '@/entities/commission';
import { useDevice } from '@/shared/device';
import { exactSar, formatMoment, useT } from '@/shared/i18n';
import { copyText } from '@/shared/lib/copy-text';
import { ActionBar, Body, Button, Headline, IconDisc, Tiles } from '@/shared/ui';

export function Receipt({ commission }: { commission: Commission }): ReactNode {
  const t = useT();
  const { share } = useDevice();
  const { gatewayRef } = commission;
  const facts = [
    { label: t('payment.receiptNumber'), value: String(commission.receiptNumber) },
    { label: t('payment.paidAt'), value: formatMoment(commission.paidAt!, 'd MMMM yyyy') },
    { label: t('listing.title'), value: commission.listing?.title, isWide: true },
    { label: t('payment.reference'), value: gatewayRef, isWide: true },
  ];
  const amounts = [
    { label: t('deal.amount'), value: exactSar(commission.dealAmountSar) },
    { label: t('deal.commission'), value: exactSar(commission.amountSar) },
  ];
  const lines = [...facts, ...amounts]
    .filter(({ value }) => value)
    .map(({ label, value }) => `${label}: ${value}`);

  return (
    <>
      <Body>
        <IconDisc name="checkmark" tone="success" size={64} />
        <Headline title={t('payment.paidHeadline')} />
        <Totals {...commission} />
        <Tiles title={t('payment.receipt')} tiles={facts} />
        {gatewayRef && (
          <Button
            look="link"
            icon="copy-outline"
            label={t('payment.copyReference')}
            onPress={() => copyText(gatewayRef)}
          />
        )}
      </Body>
      <ActionBar>
        <Button
          flex={1}
          look="strong"
          icon="share-outline"
          label={t('payment.shareReceipt')}
          onPress={() => share([t('common.appName'), ...lines, t('deal.terms')].join('\n'))}
        />
      </ActionBar>
    </>
  );
}
