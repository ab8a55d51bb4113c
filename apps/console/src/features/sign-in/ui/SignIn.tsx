import type { Identity } from '@qaris/contract';
import { localMobile } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { Button, Chip, FailureNotice } from '@/shared/ui';
import { sendCode, type SentCode } from '../api/codes';
import { AddressForm } from './AddressForm';
import { CodeForm } from './CodeForm';
import { ResendButton } from './ResendButton';

const KINDS = ['phone', 'email'] as const;

/** Asks for an address, then for the code sent to it. */
export function SignIn(): ReactNode {
  const t = useT();
  const [kind, setKind] = useState<Identity['kind']>('phone');
  const [sent, setSent] = useState<SentCode | null>(null);
  const send = useMutation({ mutationFn: sendCode, onSuccess: (code) => setSent(code) });
  const failure = send.error && <FailureNotice error={send.error} />;

  if (sent) {
    return (
      <div key={sent.resendAt} className="space-y-4">
        <CodeForm identity={sent.identity} />
        {failure}
        <div className="-mx-2 flex flex-wrap justify-between">
          <ResendButton
            allowedAt={sent.resendAt}
            isBusy={send.isPending}
            onClick={() => send.mutate(sent.identity)}
          />
          <Button look="quiet" onClick={() => setSent(null)}>
            {t('signIn.changeAddress')}
          </Button>
        </div>
      </div>
    );
  }
  return (
    <div className="space-y-4">
      <p className="text-center text-text-soft">{t('signIn.intro')}</p>
      <div className="grid grid-cols-2 gap-2">
        {KINDS.map((each) => (
          <Chip key={each} isChosen={each === kind} onClick={() => setKind(each)}>
            {t(`signInBy.${each}`)}
          </Chip>
        ))}
      </div>
      <AddressForm
        key={kind}
        kind={kind}
        initialAddress={send.variables?.kind === kind ? localMobile(send.variables.address) : ''}
        isBusy={send.isPending}
        onSubmit={send.mutate}
      />
      {failure}
    </div>
  );
}
