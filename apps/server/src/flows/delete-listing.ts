import type { Services } from '../services';

export function deleteListing(
  { db, listings, commissions }: Services,
  ownerId: string,
  id: string,
): Promise<void> {
  return db.transact(async (tx) => {
    // Removing comes first for its lock, which keeps a deal from closing in between.
    await listings.remove(tx, ownerId, id);
    await commissions.checkNothingOwed(tx, { listingId: id });
  });
}
