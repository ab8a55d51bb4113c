import type { ratingRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { Ratings } from './service';

export function ratingHandlers(ratings: Ratings): Handlers<typeof ratingRoutes> {
  return {
    listRatings: ({ viewer, id, query }) => ratings.received(viewer?.id ?? null, id, query),
    rate: ({ viewer, id, body }) => ratings.rate(viewer.id, id, body),
  };
}
