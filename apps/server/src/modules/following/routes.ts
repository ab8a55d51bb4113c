import type { followingRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { Favorites } from './favorites';
import type { Follows } from './follows';

export function followingHandlers(
  favorites: Favorites,
  follows: Follows,
): Handlers<typeof followingRoutes> {
  return {
    getMarks: async ({ viewer }) => ({
      favorites: await favorites.ids(viewer.id),
      follows: await follows.ids(viewer.id),
    }),
    getInterest: async ({ viewer }) => ({ categoryId: await follows.interest(viewer.id) }),
    listFavorites: ({ viewer, query }) => favorites.list(viewer.id, query),
    saveListing: ({ viewer, listingId }) => favorites.add(viewer.id, listingId),
    unsaveListing: ({ viewer, listingId }) => favorites.remove(viewer.id, listingId),
    listFollows: ({ viewer, query }) => follows.list(viewer.id, query),
    follow: ({ viewer, userId }) => follows.add(viewer.id, userId),
    unfollow: ({ viewer, userId }) => follows.remove(viewer.id, userId),
  };
}
