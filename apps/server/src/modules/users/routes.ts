import type { userRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { Users } from './service';

export function userHandlers(users: Users): Handlers<typeof userRoutes> {
  return {
    getMe: ({ viewer }) => users.get(viewer.id),
    getPerson: ({ viewer, id }) => users.trader(viewer?.id ?? null, id),
    updateMe: ({ viewer, body }) => users.updateProfile(viewer.id, body),
  };
}
