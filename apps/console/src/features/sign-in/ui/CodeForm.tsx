import { SignInCode, type Identity } from '@qaris/contract';
import { localMobile } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { failureText, useT } from '@/shared/i18n';
import { cn } from '@/shared/lib/cn';
import { useSchemaForm } from '@/shared/lib/schema-form';
import { Button, Field } from '@/shared/ui';
import { signInWithCode } from '../api/codes';

const CodeInput = z.object({ code: SignInCode });

export function CodeForm({ identity }: { identity: Identity }): ReactNode {
  const t = useT();
  const form = useSchemaForm(CodeInput, { code: '' });
  const check = useMutation({
    mutationFn: (code: string) => signInWithCode(identity, code),
    onError: () => form.setFocus('code', { shouldSelect: true }),
  });
  const submit = form.handleSubmit(({ code }) => check.mutate(code));
  const incomplete = form.formState.errors.code && t('signIn.incompleteCode');

  function submitOnceWhole(): void {
    if (check.isPending) return;
    check.reset();
    if (CodeInput.safeParse(form.getValues()).success) void submit();
  }

  return (
    <form className="space-y-4" onSubmit={(event) => void submit(event)}>
      <p className="text-center text-text-soft">
        {t('signIn.codeSentTo')}
        <span dir="ltr" className="block font-semibold wrap-anywhere text-text">
          {localMobile(identity.address)}
        </span>
      </p>
      <Field label={t('signIn.code')} error={check.error ? failureText(check.error) : incomplete}>
        {(control) => (
          <input
            dir="ltr"
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            {...control}
            {...form.register('code', { onChange: submitOnceWhole })}
            className={cn(control.className, 'text-center text-display tracking-[0.4em]')}
          />
        )}
      </Field>
      <Button type="submit" look="main" size="large" className="w-full" isBusy={check.isPending}>
        {t('signIn.verify')}
      </Button>
    </form>
  );
}
