import type { alertRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { SavedSearches } from './saved-searches';

export function alertHandlers(searches: SavedSearches): Handlers<typeof alertRoutes> {
  return {
    listSavedSearches: async ({ viewer }) => ({
      items: await searches.list(viewer.id),
      nextCursor: null,
    }),
    saveSearch: ({ viewer, body }) => searches.save(viewer.id, body),
    deleteSavedSearch: ({ viewer, id }) => searches.remove(viewer.id, id),
  };
}
