import type { ReactNode } from 'react';
import { ChangePhone } from '@/features/sign-in';
import { useT } from '@/shared/i18n';
import { Screen } from '@/shared/ui';

export function ChangePhonePage(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('account.changePhone')}>
      <ChangePhone />
    </Screen>
  );
}
