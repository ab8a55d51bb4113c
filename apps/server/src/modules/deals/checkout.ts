import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Checkout } from '@qaris/contract';
import { later, SECOND, toHalalas } from '@qaris/market';
import type { Clock } from '../../core/clock';
import type { Database, Tx } from '../../core/db/database';
import { found, Refusal } from '../../core/refusal';
import { GATEWAY_TIMEOUT_MS } from '../../outside/payments/gateway';
import { SESSION_LIFETIME, type Reconciler } from './reconciler';
import { findCommission, lockCommission, updateCommission, type CommissionRow } from './repository';
import {
  findLatestAttempt,
  findSession,
  insertAttempt,
  insertSession,
  updateSession,
  type SessionRow,
} from './sessions-repository';
import { failAttempt } from './settle';

const CREATION_TIME = GATEWAY_TIMEOUT_MS + 2 * SECOND;
const PAUSE_MS = 150;

/** Hands out a commission's card form. There is never more than one that can be paid. */
export class Checkouts {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly publicUrl: string,
    private readonly reconciler: Reconciler,
  ) {}

  async open(sellerId: string, commissionId: string): Promise<Checkout> {
    found(await findCommission(this.db, sellerId, commissionId));
    this.reconciler.offeredGateway();
    // A second tap goes round until the first one's session exists, and then shares it.
    for (let waited = 0; waited < CREATION_TIME; waited += PAUSE_MS) {
      const live = await findSession(this.db, { commissionId, isLive: true });
      const checkout = await (live ? this.reuse(live) : this.create(commissionId));
      if (checkout) return checkout;
      await sleep(PAUSE_MS);
    }
    throw new Refusal('payment_under_way');
  }

  private async reuse(session: SessionRow): Promise<Checkout | undefined> {
    const report = await this.reconciler.check(session);
    return this.db.transact(async (tx) => {
      const { live } = await lockUnpaid(tx, session.commissionId);
      if (!report || live?.id !== session.id) return undefined;
      if ((await findLatestAttempt(tx, session.id))?.status !== 'pending') {
        await this.startAttempt(
          tx,
          session,
          report.declines.map(({ id }) => id),
        );
      }
      return {
        reference: session.id,
        checkoutUrl: report.checkoutUrl,
        amountSar: session.amountSar,
      };
    });
  }

  private async create(commissionId: string): Promise<Checkout | undefined> {
    const now = this.clock.now();
    // The session is recorded before the gateway hears of it, so a crash cannot orphan it.
    const session = await this.db.transact(async (tx) => {
      const { amountSar, live } = await lockUnpaid(tx, commissionId);
      if (live) return undefined;
      const creatingUntil = later(now, CREATION_TIME);
      const created = await insertSession(tx, {
        id: randomUUID(),
        commissionId,
        amountSar,
        creatingUntil,
        checkAfter: creatingUntil,
        createdAt: now,
      });
      await this.startAttempt(tx, created, []);
      return created;
    });
    if (!session) return undefined;

    try {
      const { id: gatewayId, checkoutUrl } = await this.reconciler.ask((gateway) =>
        gateway.create({
          reference: session.id,
          halalas: toHalalas(session.amountSar),
          expiresAt: later(now, SESSION_LIFETIME),
          callbackUrl: `${this.publicUrl}/payments/callback`,
          returnUrl: `${this.publicUrl}/payments/return`,
        }),
      );
      await updateSession(this.db, session.id, { gatewayId });
      return { reference: session.id, checkoutUrl, amountSar: session.amountSar };
    } catch (error) {
      // The gateway may have created it all the same, so it stays live until a check says otherwise.
      await this.db.transact((tx) => failAttempt(tx, session, 'gateway_unavailable'));
      await updateSession(this.db, session.id, { creatingUntil: now });
      throw error;
    }
  }

  private async startAttempt(
    tx: Tx,
    session: SessionRow,
    earlierDeclines: string[],
  ): Promise<void> {
    await insertAttempt(tx, {
      sessionId: session.id,
      earlierDeclines,
      createdAt: this.clock.now(),
    });
    await updateCommission(tx, session.commissionId, { status: 'pending', failure: null });
  }
}

async function lockUnpaid(
  tx: Tx,
  commissionId: string,
): Promise<CommissionRow & { live?: SessionRow }> {
  const commission = await lockCommission(tx, commissionId);
  if (commission.status === 'paid') throw new Refusal('already_paid');
  return { ...commission, live: await findSession(tx, { commissionId, isLive: true }) };
}
