import type { CodeSent, Identity } from '@qaris/contract';
import { localMobile } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { sendCode, type SentCode } from '../model/sent-code';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

interface Props {
  kind: Identity['kind'];
  request: (identity: Identity) => Promise<CodeSent>;
  verify: (identity: Identity, code: string) => Promise<void>;
  /** What stands above the address field. */
  children: ReactNode;
}

/** Asks for an address, then for the code sent to it. */
export function ProveAddress({ kind, request, verify, children }: Props): ReactNode {
  const [sent, setSent] = useState<SentCode | null>(null);
  const send = useMutation({
    mutationFn: (identity: Identity) => sendCode(identity, request),
    onSuccess: (code) => setSent(code),
  });

  if (!sent) {
    return (
      <AddressStep
        kind={kind}
        initialAddress={localMobile(send.variables?.address ?? '')}
        isBusy={send.isPending}
        onSubmit={send.mutate}
      >
        {children}
      </AddressStep>
    );
  }
  return (
    <CodeStep
      key={sent.resendAt}
      sent={sent}
      verify={(code) => verify(sent.identity, code)}
      onResend={() => send.mutate(sent.identity)}
      onChangeAddress={() => setSent(null)}
    />
  );
}
