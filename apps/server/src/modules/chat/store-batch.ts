import type { Database } from '../../core/db/database';
import { isOutage } from '../../core/db/failures';
import { insertMessages, type MessageInput, type StoredMessage } from './insert-messages';

type StoreResult = StoredMessage | undefined | Error;

/** Stores `batch` in one commit. A conflict or an error bisects it, so one message cannot fail another. */
export async function storeBatch(
  db: Database,
  batch: readonly MessageInput[],
): Promise<StoreResult[]> {
  if (hasSharedSenderOrConversation(batch)) return storeHalves(db, batch);
  try {
    return await insertMessages(db, batch);
  } catch (error) {
    if (batch.length === 1 || isOutage(error)) return batch.map(() => error as Error);
    return storeHalves(db, batch);
  }
}

async function storeHalves(db: Database, batch: readonly MessageInput[]): Promise<StoreResult[]> {
  const middleIndex = Math.floor(batch.length / 2);
  const halves = [batch.slice(0, middleIndex), batch.slice(middleIndex)];
  return (await Promise.all(halves.map((half) => storeBatch(db, half)))).flat();
}

function hasSharedSenderOrConversation(batch: readonly MessageInput[]): boolean {
  const senderIds = new Set(batch.map(({ senderId }) => senderId));
  const conversationIds = new Set(batch.map(({ conversationId }) => conversationId.toLowerCase()));
  return senderIds.size < batch.length || conversationIds.size < batch.length;
}
