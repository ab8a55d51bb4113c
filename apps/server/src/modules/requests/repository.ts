import type { Instant } from '@qaris/market';
import type { Expression, Insertable, RawBuilder, Selectable, Updateable } from 'kysely';
import { sql } from 'kysely';
import type { Db, Tx } from '../../core/db/database';
import type { Tables } from '../../core/db/tables';
import { requestVisibleTo } from '../visibility/conditions';

export type RequestRow = Selectable<Tables['requests']>;

export function isOpenAt(now: Instant | Expression<Instant>): RawBuilder<boolean> {
  return sql`(requests.status = 'open' and requests.expires_at > ${now} and not requests.is_hidden)`;
}

export function lockRequest(
  tx: Tx,
  id: string,
  viewerId: string | null,
  now: Instant,
): Promise<(RequestRow & { isOpen: boolean }) | undefined> {
  return tx
    .selectFrom('requests')
    .selectAll()
    .select(isOpenAt(now).as('isOpen'))
    .where('id', '=', id)
    .where(requestVisibleTo(viewerId))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function findByClientId(
  tx: Tx,
  ownerId: string,
  clientId: string,
): Promise<{ id: string } | undefined> {
  return tx
    .selectFrom('requests')
    .select('id')
    .where((eb) => eb.and({ ownerId, clientId }))
    .executeTakeFirst();
}

export async function countOpen(db: Db, ownerId: string, now: Instant): Promise<number> {
  return (
    await db
      .selectFrom('requests')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where(isOpenAt(now))
      .execute()
  ).length;
}

export async function insertRequest(
  tx: Tx,
  request: Insertable<Tables['requests']>,
): Promise<void> {
  await tx.insertInto('requests').values(request).execute();
}

export async function updateRequest(
  tx: Tx,
  id: string,
  changes: Updateable<Tables['requests']>,
): Promise<void> {
  await tx.updateTable('requests').set(changes).where('id', '=', id).execute();
}

export async function findResponders(tx: Tx, requestId: string): Promise<string[]> {
  const offers = await tx
    .selectFrom('offers')
    .select('responderId')
    .where('requestId', '=', requestId)
    .execute();
  return offers.map(({ responderId }) => responderId);
}
