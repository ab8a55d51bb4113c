import type { ReactNode } from 'react';
import { NoticeSwitches } from '@/features/notices';
import { useT } from '@/shared/i18n';
import { Screen } from '@/shared/ui';

export function NoticeSettingsPage(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('notices.settings')}>
      <NoticeSwitches />
    </Screen>
  );
}
