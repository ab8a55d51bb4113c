import { Email, Phone, type Identity } from '@qaris/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { fieldErrorText, useT } from '@/shared/i18n';
import { useSchemaForm } from '@/shared/lib/schema-form';
import { Button, Field } from '@/shared/ui';

const SCHEMAS = { phone: z.object({ address: Phone }), email: z.object({ address: Email }) };
const KEYPADS = {
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '05X XXX XXXX' },
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com' },
} as const;

interface Props {
  kind: Identity['kind'];
  initialAddress: string;
  isBusy: boolean;
  onSubmit: (identity: Identity) => void;
}

export function AddressForm({ kind, initialAddress, isBusy, onSubmit }: Props): ReactNode {
  const t = useT();
  const form = useSchemaForm<{ address: string }, { address: string }>(SCHEMAS[kind], {
    address: initialAddress,
  });
  const submit = form.handleSubmit(({ address }) => onSubmit({ kind, address }));
  const error = form.formState.errors.address;
  return (
    <form className="space-y-4" onSubmit={(event) => void submit(event)}>
      <Field label={t(`signIn.${kind}`)} error={error && fieldErrorText(error)}>
        {(control) => (
          <input
            dir="ltr"
            autoFocus
            autoCapitalize="none"
            {...control}
            {...KEYPADS[kind]}
            {...form.register('address')}
          />
        )}
      </Field>
      <Button type="submit" look="main" size="large" className="w-full" isBusy={isBusy}>
        {t('signIn.sendCode')}
      </Button>
    </form>
  );
}
