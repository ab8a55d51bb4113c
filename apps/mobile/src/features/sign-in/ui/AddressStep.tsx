import { Email, Phone, type Identity } from '@qaris/contract';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import * as z from 'zod';
import { FormText, useSchemaForm } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { ActionBar, Body, Button } from '@/shared/ui';

const SCHEMAS = { phone: z.object({ address: Phone }), email: z.object({ address: Email }) };
const KEYPADS = {
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '05X XXX XXXX' },
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    placeholder: 'name@example.com',
    autoCapitalize: 'none',
  },
} as const;

interface Props {
  kind: Identity['kind'];
  initialAddress: string;
  isBusy: boolean;
  onSubmit: (identity: Identity) => void;
  children: ReactNode;
}

export function AddressStep({
  kind,
  initialAddress,
  isBusy,
  onSubmit,
  children,
}: Props): ReactNode {
  const t = useT();
  const form = useSchemaForm<{ address: string }, { address: string }>(SCHEMAS[kind], {
    address: initialAddress,
  });
  const submit = (): void => void form.handleSubmit(({ address }) => onSubmit({ kind, address }))();
  return (
    <FormProvider {...form}>
      <Body>
        {children}
        <FormText
          name="address"
          label={t(`signIn.${kind}`)}
          hint={t('signIn.private')}
          isLatin
          onSubmitEditing={submit}
          {...KEYPADS[kind]}
        />
      </Body>
      <ActionBar>
        <Button flex={1} label={t('signIn.sendCode')} isBusy={isBusy} onPress={submit} />
      </ActionBar>
    </FormProvider>
  );
}
