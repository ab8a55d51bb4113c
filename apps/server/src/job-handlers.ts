import type { JobHandlers } from './core/jobs';
import type { Services } from './services';

export function jobHandlers(services: Services): JobHandlers {
  return {
    deleteFiles: ({ uploadIds }) => services.media.deleteFiles(uploadIds),
    announceListing: (listing) => services.listingAlerts.announce(listing),
    announcePriceDrop: (listing) => services.listingAlerts.announcePriceDrop(listing),
    async tellProviders({ requestId }) {
      await services.dispatch.tellProviders(requestId);
      await services.tripMatches.tellDrivers(requestId);
    },
    textProvider: ({ requestId, userId }) => services.requestTexts.send(requestId, userId),
    mailModerator: ({ caseId, moderatorId }) => services.moderatorAlerts.send(caseId, moderatorId),
    checkPayments: () => services.reconciler.checkAllDue(),
    async tidyUp() {
      await services.trips.forgetPast();
      await services.notifications.forgetOld();
      await services.media.discardNeverAttached();
      await services.codes.forgetExpired();
      await services.sessions.forgetExpired();
      await services.quotas.forgetPastDays(services.db);
    },
  };
}
