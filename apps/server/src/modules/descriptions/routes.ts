import type { descriptionRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { Descriptions } from './service';

export function descriptionHandlers(
  descriptions: Descriptions,
): Handlers<typeof descriptionRoutes> {
  return {
    describeListing: async ({ viewer, body }) => ({
      text: await descriptions.write(viewer.id, body, body.language ?? viewer.language),
    }),
  };
}
