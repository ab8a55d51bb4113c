import type { Routes } from '@qaris/contract';
import type { Handlers } from './core/http/handlers';
import type { Settings } from './core/settings';
import { flowHandlers } from './flows/routes';
import { alertHandlers } from './modules/alerts/routes';
import { chatHandlers } from './modules/chat/routes';
import { dealHandlers } from './modules/deals/routes';
import { descriptionHandlers } from './modules/descriptions/routes';
import { followingHandlers } from './modules/following/routes';
import { listingHandlers } from './modules/listings/routes';
import { mediaHandlers } from './modules/media/routes';
import { moderationHandlers } from './modules/moderation/routes';
import { notificationHandlers } from './modules/notifications/routes';
import { ratingHandlers } from './modules/ratings/routes';
import { requestHandlers } from './modules/requests/routes';
import { appHandlers } from './modules/site/routes';
import { tripHandlers } from './modules/trips/routes';
import { userHandlers } from './modules/users/routes';
import type { Services } from './services';

export function routeHandlers(services: Services, settings: Settings): Handlers<Routes> {
  return {
    async checkHealth() {
      await services.db.pool.query('select 1');
      return { status: 'ok' };
    },
    ...mediaHandlers(services.media),
    ...userHandlers(services.users),
    ...listingHandlers(services.listings, services.catalogue),
    ...notificationHandlers(services.notifications),
    ...chatHandlers(services.chat, services.inbox),
    ...followingHandlers(services.favorites, services.follows),
    ...requestHandlers(services),
    ...descriptionHandlers(services.descriptions),
    ...dealHandlers(services.commissions, services.checkouts, services.reconciler),
    ...moderationHandlers(services.reports, services.caseQueue, services.decisions),
    ...appHandlers(services.db, settings),
    ...alertHandlers(services.savedSearches),
    ...tripHandlers(services.trips, services.tripMatches),
    ...ratingHandlers(services.ratings),
    ...flowHandlers(services),
  };
}
