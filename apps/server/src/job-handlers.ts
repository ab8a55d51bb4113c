import type { JobHandlers } from './core/jobs';
import type { Services } from './services';

export function jobHandlers(services: Services): JobHandlers {
  return {
    deleteFiles: ({ uploadIds }) => services.media.deleteFiles(uploadIds),
    tellFollowers: ({ listingId, ownerId }) => services.follows.tellFollowers(listingId, ownerId),
    tellProviders: ({ requestId }) => services.dispatch.tellProviders(requestId),
    textProvider: ({ requestId, userId }) => services.requestTexts.send(requestId, userId),
    mailModerator: ({ caseId, moderatorId }) => services.moderatorAlerts.send(caseId, moderatorId),
    checkPayments: () => services.reconciler.checkAllDue(),
    async tidyUp() {
      await services.notifications.forgetOld();
      await services.media.discardNeverAttached();
      await services.codes.forgetExpired();
      await services.sessions.forgetExpired();
      await services.quotas.forgetPastDays(services.db);
    },
  };
}
