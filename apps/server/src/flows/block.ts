import type { Services } from '../services';

export function block(
  { db, blocks, follows }: Services,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return db.transact(async (tx) => {
    await blocks.add(tx, blockerId, blockedId);
    // In one order, so that two people who block each other at once cannot deadlock.
    const [first, second] = [blockerId, blockedId].sort() as [string, string];
    await follows.remove(first, second, tx);
    await follows.remove(second, first, tx);
  });
}
