import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useBadges } from '@/entities/notification';
import { useUserId } from '@/entities/session';
import { useT, withUnread } from '@/shared/i18n';
import { Badge, IconButton } from '@/shared/ui';

export function Bell(): ReactNode {
  const t = useT();
  const { notifications } = useBadges(useUserId());
  return (
    <IconButton
      icon="notifications-outline"
      label={withUnread(t('notices.title'), notifications)}
      onPress={() => router.push('/notifications')}
    >
      <Badge floats count={notifications} />
    </IconButton>
  );
}
