import type { User } from '@qaris/contract';
import type { Tx } from '../core/db/database';
import type { Services } from '../services';

/** Whoever proves an address takes back what its deleted account left unsettled. */
export async function resumeStanding(
  { unsettled, commissions, users }: Services,
  tx: Tx,
  user: User,
  address: string,
): Promise<User> {
  const left = await unsettled.take(tx, address);
  if (!left) return user;
  await commissions.reassign(tx, left.commissionIds, user.id);
  return left.suspensionReason ? users.setSuspension(tx, user.id, left.suspensionReason) : user;
}
