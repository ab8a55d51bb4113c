import { SignInCode } from '@qaris/contract';
import { localMobile } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { failureText } from '@/shared/api';
import { leftToRight, useT } from '@/shared/i18n';
import { ActionBar, Body, Button, Headline, Row, TextField } from '@/shared/ui';
import { useSecondsUntil, type SentCode } from '../model/sent-code';

interface Props {
  sent: SentCode;
  verify: (code: string) => Promise<void>;
  onResend: () => void;
  onChangeAddress: () => void;
}

export function CodeStep({ sent, verify, onResend, onChangeAddress }: Props): ReactNode {
  const t = useT();
  const [typed, setTyped] = useState('');
  const seconds = useSecondsUntil(sent.resendAt);
  // A failure shows under the field, in place of the usual toast.
  const check = useMutation({ mutationFn: verify, onError: () => undefined });
  const code = SignInCode.safeParse(typed).data;

  function type(text: string): void {
    setTyped(text);
    if (check.isPending) return;
    const whole = SignInCode.safeParse(text).data;
    if (whole && whole !== code) check.mutate(whole);
    else check.reset();
  }

  return (
    <>
      <Body>
        <Headline
          title={t('signIn.codeHeadline')}
          hint={t('signIn.codeSentTo', {
            address: leftToRight(localMobile(sent.identity.address)),
          })}
        />
        <TextField
          label={t('signIn.code')}
          value={typed}
          onChangeText={type}
          error={check.error ? failureText(check.error) : undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          isLatin
          style={{ fontSize: 28, minHeight: 64, letterSpacing: 10, textAlign: 'center' }}
        />
        <Row spreads wraps>
          <Button
            look="link"
            label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
            isDisabled={seconds > 0}
            onPress={onResend}
          />
          <Button
            look="link"
            icon="create-outline"
            label={t('signIn.changeAddress')}
            onPress={onChangeAddress}
          />
        </Row>
      </Body>
      <ActionBar>
        <Button
          flex={1}
          label={t('signIn.verify')}
          isDisabled={!code}
          isBusy={check.isPending}
          onPress={() => check.mutate(code!)}
        />
      </ActionBar>
    </>
  );
}
