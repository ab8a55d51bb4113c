import type { Notification } from '@qaris/contract';
import type { Device } from '@/shared/device';
import { openSocket } from '@/shared/realtime';

const handlers = new Set<(notice: Notification) => void>();

/** A push channel with no vendor behind it: it raises each notice that the socket brings. */
export const localPush: Pick<Device, 'openSocket' | 'push'> = {
  openSocket: (url, token) =>
    openSocket(url, token).on('notification:new', (notice) =>
      handlers.forEach((handler) => handler(notice)),
    ),
  push: {
    register: () => Promise.resolve(),
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  },
};
