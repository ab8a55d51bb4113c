import type { tripRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { TripMatches } from './matches';
import type { Trips } from './service';

export function tripHandlers(trips: Trips, matches: TripMatches): Handlers<typeof tripRoutes> {
  return {
    postTrip: ({ viewer, body }) => trips.post(viewer.id, body),
    listOwnTrips: async ({ viewer }) => ({
      items: await trips.upcoming(viewer.id),
      nextCursor: null,
    }),
    deleteTrip: ({ viewer, id }) => trips.remove(viewer.id, id),
    listFittingLoads: ({ viewer, id, query }) => matches.loadsFor(viewer.id, id, query),
    listFittingTrucks: ({ viewer, id, query }) => matches.trucksFor(viewer.id, id, query),
    chatWithDriver: ({ viewer, id, tripId }) => matches.chatWithDriver(viewer.id, id, tripId),
  };
}
