import type { CaseFile } from '@qaris/contract';
import type { Instant } from '@qaris/market';
import { sql, type Insertable, type Selectable, type UpdateObject } from 'kysely';
import type { Db, Tx } from '../../core/db/database';
import type { Tables } from '../../core/db/tables';

export type CaseRow = Selectable<Tables['cases']>;
export type ReportRow = Selectable<Tables['reports']>;

/** The target's open case, made if there is none. Its row stays locked, so reports take turns. */
export function openCase(tx: Tx, fresh: Insertable<Tables['cases']>): Promise<CaseRow> {
  return tx
    .insertInto('cases')
    .values(fresh)
    .onConflict((conflict) =>
      conflict
        .column('targetId')
        .where('status', '=', sql.lit('open' as const))
        .doUpdateSet({ label: fresh.label }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function lockCase(tx: Tx, id: string): Promise<CaseRow | undefined> {
  return tx.selectFrom('cases').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function updateCase(
  tx: Tx,
  id: string,
  changes: UpdateObject<Tables, 'cases'>,
): Promise<void> {
  await tx.updateTable('cases').set(changes).where('id', '=', id).execute();
}

export function findReports(db: Db, caseId: string): Promise<ReportRow[]> {
  return db.selectFrom('reports').selectAll().where('caseId', '=', caseId).execute();
}

export function insertReport(tx: Tx, report: Insertable<Tables['reports']>): Promise<ReportRow> {
  return tx.insertInto('reports').values(report).returningAll().executeTakeFirstOrThrow();
}

export async function wasDismissedSince(
  db: Db,
  reporterId: string,
  targetId: string,
  since: Instant,
): Promise<boolean> {
  const dismissed = db
    .selectFrom('reports')
    .innerJoin('cases', 'cases.id', 'caseId')
    .select('caseId')
    .where((eb) => eb.and({ reporterId, targetId, status: 'dismissed' }))
    .where('reports.createdAt', '>=', since);
  return (await dismissed.executeTakeFirst()) !== undefined;
}

export async function insertDecision(
  tx: Tx,
  decision: Insertable<Tables['decisions']>,
): Promise<void> {
  await tx.insertInto('decisions').values(decision).execute();
}

export interface Situation {
  targetState: CaseFile['targetState'];
  ownerStatus: 'active' | 'suspended' | null;
}

export async function findSituation(db: Db, { targetId, ownerId }: CaseRow): Promise<Situation> {
  const { rows } = await sql<Situation>`
    select (select status from users where id = ${ownerId}) as owner_status,
      case coalesce(
        (select status = 'hidden' from listings where id = ${targetId} and status <> 'deleted'),
        (select is_hidden from messages where id = ${targetId}),
        (select is_hidden from requests where id = ${targetId}),
        (select is_hidden from ratings where id = ${targetId}),
        (select false from users where id = ${targetId})
      ) when true then 'hidden' when false then 'visible' else 'deleted' end as target_state`.execute(
    db,
  );
  return rows[0]!;
}

/** Decided cases keep nothing of a deleted account, whether it was reported or did the reporting. */
export async function deleteOrphans(tx: Tx): Promise<void> {
  await tx.deleteFrom('cases').where('ownerId', 'is', null).where('status', '<>', 'open').execute();
  await tx
    .deleteFrom('reports')
    .using('cases')
    .whereRef('cases.id', '=', 'caseId')
    .where('reporterId', 'is', null)
    .where('status', '<>', 'open')
    .execute();
}
