import {
  Amount,
  DealAmount,
  wholeNumber,
  type Commission,
  type ListingCard,
} from '@qaris/contract';
import { commissionOn, contractTotal, typedAmount, type Money } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Totals } from '@/entities/commission';
import { refreshListings } from '@/entities/listing';
import { FormAmount, useSchemaForm } from '@/shared/form';
import { sar, useT } from '@/shared/i18n';
import { Button, Sheet, TextField } from '@/shared/ui';

const Periods = wholeNumber(1, 1000);

interface Props {
  title: string;
  initialAmount: Money | null;
  listing?: ListingCard;
  save: (body: { dealAmountSar: Money }) => Promise<Commission>;
  onSaved?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Takes a deal's amount, and shows the commission on it before anything is confirmed. */
export function DealSheet({
  title,
  initialAmount,
  listing,
  save,
  onSaved,
  onClose,
  children,
}: Props): ReactNode {
  const t = useT();
  const form = useSchemaForm(DealAmount, { dealAmountSar: typedAmount(initialAmount) });
  const amount = Amount.safeParse(useWatch({ control: form.control, name: 'dealAmountSar' })).data;
  const [periods, setPeriods] = useState('1');
  const { mutate, isPending } = useMutation({
    mutationFn: save,
    onSuccess() {
      onClose();
      onSaved?.();
    },
    onSettled: refreshListings,
  });

  function totalFor(rate: Money, typed: string): void {
    setPeriods(typed);
    const count = Periods.safeParse(typed).data;
    if (count) form.setValue('dealAmountSar', typedAmount(contractTotal(rate, count)));
  }

  const { priceSar: rate, ratePeriod } = listing ?? {};
  const confirm = (
    <Button
      flex={1}
      label={t('deal.confirm')}
      isBusy={isPending}
      onPress={() => void form.handleSubmit((body) => mutate(body))()}
    />
  );
  return (
    <Sheet title={title} actions={confirm} onClose={onClose}>
      <FormProvider {...form}>
        {rate && ratePeriod && (
          <TextField
            label={t(`periodCount.${ratePeriod}`)}
            inputMode="numeric"
            selectTextOnFocus
            after={`× ${sar(rate)}`}
            value={periods}
            onChangeText={(typed) => totalFor(rate, typed)}
          />
        )}
        <FormAmount name="dealAmountSar" label={t('deal.amount')} selectTextOnFocus />
        {amount && <Totals dealAmountSar={amount} amountSar={commissionOn(amount)} />}
        {children}
      </FormProvider>
    </Sheet>
  );
}
