import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { Gone, Screen } from '@/shared/ui';

export function NotFoundPage(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('common.appName')}>
      <Gone />
    </Screen>
  );
}
