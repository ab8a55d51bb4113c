import type { ReactNode } from 'react';
import { ProviderSettings } from '@/features/provider-settings';
import { useT } from '@/shared/i18n';
import { Screen } from '@/shared/ui';

export function ProviderPage(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('provider.title')}>
      <ProviderSettings />
    </Screen>
  );
}
