import type { ReactNode } from 'react';
import { useBadges, useMarkRead, useNotifications } from '@/entities/notification';
import { useUserId } from '@/entities/session';
import { NoticeCard } from '@/features/notices';
import { useT } from '@/shared/i18n';
import { Button, PagedList, Screen } from '@/shared/ui';

export function NotificationsPage(): ReactNode {
  const t = useT();
  const markRead = useMarkRead();
  const { notifications: unread = 0 } = useBadges(useUserId());
  return (
    <Screen
      title={t('notices.title')}
      tools={unread > 0 && <Button look="link" label={t('notices.readAll')} onPress={markRead} />}
    >
      <PagedList
        query={useNotifications()}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={{
          icon: 'notifications-outline',
          title: t('notices.empty'),
          hint: t('notices.emptyHint'),
        }}
      />
    </Screen>
  );
}
