import type { notificationRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { Notifications } from './service';

export function notificationHandlers(
  notifications: Notifications,
): Handlers<typeof notificationRoutes> {
  return {
    listNotifications: ({ viewer, query }) => notifications.list(viewer.id, query),
    readNotification: ({ viewer, id }) => notifications.markRead(viewer.id, { id }),
    readAllNotifications: ({ viewer }) => notifications.markRead(viewer.id, {}),
    getMuted: async ({ viewer }) => ({ types: await notifications.muted(viewer.id) }),
    setMuted: ({ viewer, body }) => notifications.mute(viewer.id, body.types).then(() => body),
    getBadges: ({ viewer }) => notifications.badges(viewer.id),
  };
}
