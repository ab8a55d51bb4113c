import type { Identity } from '@qaris/contract';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db, Tx } from '../../core/db/database';
import type { Tables } from '../../core/db/tables';
import { personVisibleTo } from '../visibility/conditions';
import { traderColumns, type TraderRow } from './person';

export type UserRow = Selectable<Tables['users']>;

export function findUser(db: Db, id: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findTrader(
  db: Db,
  viewerId: string | null,
  id: string,
): Promise<TraderRow | undefined> {
  return db
    .selectFrom('users')
    .select(traderColumns(viewerId))
    .where('id', '=', id)
    .where(personVisibleTo(viewerId))
    .executeTakeFirst();
}

export function lockUser(tx: Tx, id: string): Promise<UserRow | undefined> {
  return tx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Unlike `lockUser`, this also holds back new rows that would refer to the user. */
export function lockUserFully(tx: Tx, id: string): Promise<UserRow | undefined> {
  return tx.selectFrom('users').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function deleteUser(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('users').where('id', '=', id).execute();
}

export function findByIdentity(db: Db, { kind, address }: Identity): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where(kind, '=', address).executeTakeFirst();
}

export function insertUser(tx: Tx, user: Insertable<Tables['users']>): Promise<UserRow> {
  return tx.insertInto('users').values(user).returningAll().executeTakeFirstOrThrow();
}

export function updateUser(
  tx: Tx,
  id: string,
  changes: Updateable<Tables['users']>,
): Promise<UserRow | undefined> {
  return tx
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
