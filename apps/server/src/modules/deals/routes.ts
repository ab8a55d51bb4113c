import type { dealRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { Checkouts } from './checkout';
import type { Commissions } from './commissions';
import type { Reconciler } from './reconciler';

export function dealHandlers(
  commissions: Commissions,
  checkouts: Checkouts,
  reconciler: Reconciler,
): Handlers<Omit<typeof dealRoutes, 'closeListing'>> {
  return {
    listCommissions: ({ viewer, query }) => commissions.list(viewer.id, query),
    getCommission: ({ viewer, id }) => commissions.get(viewer.id, id),
    correctCommission: ({ viewer, id, body }) =>
      commissions.correct(viewer.id, id, body.dealAmountSar),
    payCommission: ({ viewer, id }) => checkouts.open(viewer.id, id),
    checkCommission: ({ viewer, id }) => commissions.check(viewer.id, id),
    gatewayCallback: ({ body }) => reconciler.onCallback(body.id),
    gatewayWebhook: ({ body }) => reconciler.onWebhook(body.secret_token, body.data?.invoice_id),
  };
}
