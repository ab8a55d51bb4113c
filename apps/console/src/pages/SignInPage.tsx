import type { ReactNode } from 'react';
import { SignIn } from '@/features/sign-in';
import { useSession } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Notice } from '@/shared/ui';
import { Doorway } from './Doorway';

export function SignInPage(): ReactNode {
  const t = useT();
  const { hasExpired } = useSession();
  return (
    <Doorway title={t('signIn.title')}>
      {hasExpired && (
        <Notice role="alert" tone="warning" className="my-3">
          {t('failure.signed_out')}
        </Notice>
      )}
      <SignIn />
    </Doorway>
  );
}
