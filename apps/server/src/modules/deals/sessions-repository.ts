import type { PaymentFailure } from '@qaris/contract';
import type { Instant } from '@qaris/market';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db, Tx } from '../../core/db/database';
import type { Tables } from '../../core/db/tables';
import type { GatewaySession } from '../../outside/payments/gateway';

export type SessionRow = Selectable<Tables['paymentSessions']>;
export type AttemptRow = Selectable<Tables['paymentAttempts']>;

export function findSession(
  db: Db,
  by: { gatewayId: string } | { commissionId: string; isLive: true },
): Promise<SessionRow | undefined> {
  return db
    .selectFrom('paymentSessions')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
}

/** Live sessions come first, so that rechecks of ended ones cannot delay an unconfirmed payment. */
export function findDueForCheck(db: Db, now: Instant): Promise<SessionRow[]> {
  return db
    .selectFrom('paymentSessions')
    .selectAll()
    .where('checkAfter', '<=', now)
    .orderBy('isLive', 'desc')
    .orderBy('checkAfter')
    .limit(50)
    .execute();
}

export function insertSession(
  tx: Tx,
  session: Insertable<Tables['paymentSessions']>,
): Promise<SessionRow> {
  return tx.insertInto('paymentSessions').values(session).returningAll().executeTakeFirstOrThrow();
}

export async function updateSession(
  db: Db,
  id: string,
  changes: Updateable<Tables['paymentSessions']>,
): Promise<void> {
  await db.updateTable('paymentSessions').set(changes).where('id', '=', id).execute();
}

export function findLatestAttempt(db: Db, sessionId: string): Promise<AttemptRow | undefined> {
  return db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function insertAttempt(
  tx: Tx,
  attempt: Insertable<Tables['paymentAttempts']>,
): Promise<void> {
  await tx.insertInto('paymentAttempts').values(attempt).execute();
}

export async function endAttempt(
  tx: Tx,
  { seq }: AttemptRow,
  failure: PaymentFailure | null,
): Promise<void> {
  await tx
    .updateTable('paymentAttempts')
    .set({ status: failure ? 'failed' : 'paid', failure })
    .where('seq', '=', seq)
    .execute();
}

/** Makes these the session's only refunds, so one that the operator has made drops off the list. */
export async function setRefundsDue(
  tx: Tx,
  sessionId: string,
  charges: GatewaySession['charges'],
): Promise<void> {
  await tx.deleteFrom('refundsDue').where('sessionId', '=', sessionId).execute();
  for (const { id, minorUnits, currency } of charges) {
    await tx
      .insertInto('refundsDue')
      .values({ paymentId: id, sessionId, minorUnits: String(minorUnits), currency })
      .execute();
  }
}

export function findRefundsDue(db: Db): Promise<Tables['refundsDue'][]> {
  return db.selectFrom('refundsDue').selectAll().execute();
}
