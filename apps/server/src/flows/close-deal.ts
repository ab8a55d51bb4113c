import type { Closing, Commission } from '@qaris/contract';
import { invalid } from '../core/refusal';
import type { Services } from '../services';

export async function closeDeal(
  services: Services,
  sellerId: string,
  listingId: string,
  { dealAmountSar, buyerId }: Closing,
): Promise<Commission> {
  const { db, listings, commissions, inbox, ratings, notifications } = services;
  const id = await db.transact(async (tx) => {
    const { priceSar } = await listings.changeOwnStatus(tx, sellerId, listingId, 'close');
    const amount = dealAmountSar ?? priceSar;
    if (!amount) throw invalid({ dealAmountSar: 'required' });

    if (buyerId) {
      if (!(await inbox.hasEnquired(tx, sellerId, listingId, buyerId)))
        throw invalid({ buyerId: 'invalid' });
      await ratings.recordDeal(tx, [sellerId, buyerId]);
      await notifications.tell(tx, [buyerId], {
        type: 'rating_invite',
        refId: sellerId,
        actorId: sellerId,
        listingId,
      });
      await notifications.tell(tx, [sellerId], {
        type: 'rating_invite',
        refId: buyerId,
        actorId: buyerId,
        listingId,
      });
    }
    return commissions.charge(tx, sellerId, listingId, amount);
  });
  return commissions.get(sellerId, id);
}
