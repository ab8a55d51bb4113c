import type { Page, PageQuery } from '@qaris/contract';
import { sql, type Insertable, type Selectable, type UpdateObject } from 'kysely';
import type { Db, Tx } from '../../core/db/database';
import { highestFirst } from '../../core/db/paging';
import type { Tables } from '../../core/db/tables';

export type CommissionRow = Selectable<Tables['commissions']>;

export function insertCommission(
  tx: Tx,
  commission: Insertable<Tables['commissions']>,
): Promise<{ id: string }> {
  return tx.insertInto('commissions').values(commission).returning('id').executeTakeFirstOrThrow();
}

export function findCommission(
  db: Db,
  sellerId: string,
  id: string,
): Promise<CommissionRow | undefined> {
  return db
    .selectFrom('commissions')
    .selectAll()
    .where((eb) => eb.and({ id, sellerId }))
    .executeTakeFirst();
}

export function findCommissions(
  db: Db,
  sellerId: string,
  paging: PageQuery,
): Promise<Page<CommissionRow>> {
  return highestFirst(
    db.selectFrom('commissions').selectAll().where('sellerId', '=', sellerId),
    [sql`(status <> 'paid')::int`, sql.ref('seq')],
    paging,
  );
}

export function findUnpaid(
  db: Db,
  on: { sellerId: string } | { listingId: string },
): Promise<{ id: string }[]> {
  return db
    .selectFrom('commissions')
    .select('id')
    .where((eb) => eb.and(on))
    .where('status', '<>', 'paid')
    .execute();
}

/** Every change to a commission, its sessions or its attempts is made under this lock. */
export function lockCommission(tx: Tx, id: string): Promise<CommissionRow> {
  return tx
    .selectFrom('commissions')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function updateCommission(
  tx: Tx,
  id: string,
  changes: UpdateObject<Tables, 'commissions'>,
): Promise<void> {
  await tx.updateTable('commissions').set(changes).where('id', '=', id).execute();
}

export async function logCorrection(
  tx: Tx,
  correction: Tables['commissionCorrections'],
): Promise<void> {
  await tx.insertInto('commissionCorrections').values(correction).execute();
}

export async function adoptOwnerless(tx: Tx, ids: string[], sellerId: string): Promise<void> {
  await tx
    .updateTable('commissions')
    .set({ sellerId })
    .where(sql<boolean>`id = any(${ids})`)
    .where('sellerId', 'is', null)
    .execute();
}
