import type { offerRoutes, providerRoutes, requestRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { Board } from './board';
import type { Offers } from './offers';
import type { Providers } from './providers';
import type { Requests } from './service';

interface Parts {
  requests: Requests;
  board: Board;
  offers: Offers;
  providers: Providers;
}

export function requestHandlers({
  requests,
  board,
  offers,
  providers,
}: Parts): Handlers<typeof requestRoutes & typeof offerRoutes & typeof providerRoutes> {
  return {
    listRequests: ({ viewer, query }) => board.open(viewer.id, query),
    listOwnRequests: ({ viewer, query }) => board.involving(viewer.id, 'owner', query),
    listAnsweredRequests: ({ viewer, query }) => board.involving(viewer.id, 'responder', query),
    getRequest: ({ viewer, id }) => board.get(viewer.id, id),
    postRequest: async ({ viewer, body }) =>
      board.get(viewer.id, await requests.post(viewer.id, body)),
    repostRequest: async ({ viewer, id }) =>
      board.get(viewer.id, await requests.repost(viewer.id, id)),
    setRequestPhoto: ({ viewer, id, body }) =>
      requests.setPhoto(viewer.id, id, body.photoUrl).then(() => board.get(viewer.id, id)),
    closeRequest: ({ viewer, id }) =>
      requests.close(viewer.id, id).then(() => board.get(viewer.id, id)),
    reopenRequest: ({ viewer, id }) =>
      requests.reopen(viewer.id, id).then(() => board.get(viewer.id, id)),

    listOffers: ({ viewer, id, query }) => offers.list(viewer.id, id, query),
    makeOffer: ({ viewer, id, body }) => offers.make(viewer.id, id, body),
    withdrawOffer: ({ viewer, id }) => offers.withdraw(viewer.id, id),
    acceptOffer: ({ viewer, id, responseId }) =>
      offers.accept(viewer.id, id, responseId).then(() => board.get(viewer.id, id)),

    getProvider: ({ viewer }) => providers.get(viewer.id),
    updateProvider: ({ viewer, body }) => providers.update(viewer.id, body),
  };
}
