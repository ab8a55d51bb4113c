import { onlineManager } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useCaseCounts } from '@/features/queue';
import { isUnreachable } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Notice } from '@/shared/ui';

/** "Online" means that the server answers, and the polled counts are the test of that. */
export function OfflineNotice(): ReactNode {
  const t = useT();
  const { error, refetch } = useCaseCounts();
  useEffect(() => onlineManager.subscribe(() => void refetch()), [refetch]);
  if (!isUnreachable(error)) return null;
  return (
    <Notice
      role="alert"
      tone="warning"
      icon={CloudOff}
      className="justify-center rounded-none border-0 border-b"
    >
      {t('common.offline')}
    </Notice>
  );
}
