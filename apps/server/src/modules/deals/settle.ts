import type { PaymentFailure } from '@qaris/contract';
import { toHalalas, type Instant } from '@qaris/market';
import { sql } from 'kysely';
import type { Tx } from '../../core/db/database';
import type { GatewaySession } from '../../outside/payments/gateway';
import { lockCommission, updateCommission } from './repository';
import {
  endAttempt,
  findLatestAttempt,
  setRefundsDue,
  updateSession,
  type AttemptRow,
  type SessionRow,
} from './sessions-repository';

type Report = Pick<GatewaySession, 'state' | 'charges' | 'declines'>;

/** Brings our records into line with what the gateway reports. Nothing else marks a commission paid. */
export async function settle(
  tx: Tx,
  session: SessionRow,
  report: Report,
  now: Instant,
): Promise<void> {
  const commission = await lockCommission(tx, session.commissionId);
  const attempt = (await findLatestAttempt(tx, session.id))!;
  const wasPaid = commission.status === 'paid';
  const payment = report.charges.find(({ id, minorUnits, currency }) =>
    wasPaid
      ? id === commission.gatewayRef
      : currency === 'SAR' && minorUnits === toHalalas(commission.amountSar),
  );

  // A report that was overtaken on its way here still says open, and must not erase a charge.
  if (report.state === 'ended' || report.charges.length > 0)
    await setRefundsDue(
      tx,
      session.id,
      report.charges.filter((charge) => charge !== payment),
    );
  if (report.state === 'ended') await updateSession(tx, session.id, { isLive: false });

  if (payment && !wasPaid) {
    await endAttempt(tx, attempt, null);
    await updateCommission(tx, commission.id, {
      status: 'paid',
      failure: null,
      gatewayRef: payment.id,
      paidAt: now,
      receiptNumber: sql`nextval('receipt_numbers')`,
    });
  } else if (attempt.status === 'pending') {
    const failure = failureOf(attempt, report);
    if (failure) await failAttempt(tx, session, failure);
  }
}

export async function failAttempt(
  tx: Tx,
  session: SessionRow,
  failure: PaymentFailure,
): Promise<void> {
  const commission = await lockCommission(tx, session.commissionId);
  const attempt = await findLatestAttempt(tx, session.id);
  if (attempt?.status !== 'pending') return;
  await endAttempt(tx, attempt, failure);
  if (commission.status === 'pending')
    await updateCommission(tx, commission.id, { status: 'failed', failure });
}

function failureOf(
  { earlierDeclines }: AttemptRow,
  { state, charges, declines }: Report,
): PaymentFailure | undefined {
  if (charges.length > 0) return 'wrong_amount';
  if (state === 'busy') return undefined;
  const decline = declines.findLast(({ id }) => !earlierDeclines.includes(id));
  return decline?.reason ?? (state === 'ended' ? 'abandoned' : undefined);
}
