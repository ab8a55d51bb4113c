import type { Services } from '../services';

export function deleteListing(
  { db, listings }: Services,
  ownerId: string,
  id: string,
): Promise<void> {
  return db.transact((tx) => listings.remove(tx, ownerId, id));
}
