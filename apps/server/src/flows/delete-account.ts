import { afterCommit } from '../core/db/database';
import type { Services } from '../services';

export function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db, users, commissions, unsettled, notifications, chat, media, decisions, realtime } =
    services;
  return db.transact(async (tx) => {
    const { phone, email, suspensionReason } = await users.lockForDeletion(tx, userId);
    const commissionIds = await commissions.unpaidIds(tx, { sellerId: userId });
    if (suspensionReason || commissionIds.length > 0) {
      for (const address of [phone, email])
        if (address) await unsettled.keep(tx, address, { suspensionReason, commissionIds });
    }

    await notifications.forgetAbout(tx, userId);
    await chat.leaveAll(tx, userId);
    await media.deleteAllButEvidence(tx, userId);
    // Foreign keys take the rest with the row: listings, requests, offers, messages and sessions.
    await users.remove(tx, userId);
    await decisions.forgetDeletedAccounts(tx);
    afterCommit(tx, () => realtime.dropUser(userId));
  });
}
