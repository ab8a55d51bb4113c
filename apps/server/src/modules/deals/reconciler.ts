import { DAY, HOUR, later, MINUTE } from '@qaris/market';
import type { Clock } from '../../core/clock';
import type { Database } from '../../core/db/database';
import { Refusal } from '../../core/refusal';
import type { GatewaySession, PaymentGateway } from '../../outside/payments/gateway';
import {
  findDueForCheck,
  findLatestAttempt,
  findSession,
  updateSession,
  type SessionRow,
} from './sessions-repository';
import { settle } from './settle';

export const SESSION_LIFETIME = DAY;
const ABANDONED_AFTER = 30 * MINUTE;
/** An ended session is watched too, more slowly, in case money is confirmed on it late. */
const CHECK_INTERVALS = { live: MINUTE / 2, ended: HOUR };

/** Asks the gateway what has become of sessions. Callbacks, the app and a job all only prompt it. */
export class Reconciler {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly gateway: PaymentGateway | undefined,
  ) {}

  offeredGateway(): PaymentGateway {
    if (!this.gateway) throw new Refusal('not_offered');
    return this.gateway;
  }

  async ask<Answer>(question: (gateway: PaymentGateway) => Promise<Answer>): Promise<Answer> {
    return question(this.offeredGateway()).catch((error: unknown) => {
      throw new Refusal('gateway_failed', {}, error);
    });
  }

  /** Returns nothing for a session that the gateway does not have, or does not have yet. */
  async check(session: SessionRow): Promise<GatewaySession | undefined> {
    if (!session.gatewayId && session.creatingUntil > this.clock.now()) return undefined;
    const gatewayId =
      session.gatewayId ?? (await this.ask((gateway) => gateway.findByReference(session.id)));
    const report = gatewayId ? await this.ask((gateway) => gateway.fetch(gatewayId)) : undefined;
    if (report?.id !== gatewayId)
      throw new Refusal(
        'gateway_failed',
        {},
        new Error('The gateway answered about another session'),
      );

    await this.db.transact(async (tx) => {
      // A session that was never created has no address, so nobody can pay it.
      await settle(
        tx,
        session,
        report ?? { state: 'ended', charges: [], declines: [] },
        this.clock.now(),
      );
      if (gatewayId && !session.gatewayId) await updateSession(tx, session.id, { gatewayId });
    });
    if (report && report.charges.length > 0) await this.cancelIfPaid(session.commissionId);
    return report;
  }

  async checkCommission(commissionId: string): Promise<void> {
    const session = await findSession(this.db, { commissionId, isLive: true });
    if (session) await this.check(session);
  }

  async onCallback(gatewayId: string): Promise<void> {
    const session = await findSession(this.db, { gatewayId });
    if (session) await this.check(session);
  }

  async onWebhook(secret: string, gatewayId?: string | null): Promise<void> {
    if (!this.gateway?.isWebhookSecret(secret)) throw new Refusal('forbidden');
    if (gatewayId) await this.onCallback(gatewayId);
  }

  /** Tries to make a session unpayable. Only the gateway's next report says whether that worked. */
  async cancel(session: SessionRow): Promise<void> {
    const report = await this.check(session);
    if (report?.state !== 'open') return;
    // The gateway refuses if a payment has just begun, which the check then shows.
    await this.ask((gateway) => gateway.cancel(report.id)).catch(() => undefined);
    await this.check({ ...session, gatewayId: report.id });
  }

  /** One session's failure does not keep the others from their turn. */
  async checkAllDue(): Promise<void> {
    const now = this.clock.now();
    const checks = await Promise.allSettled(
      (await findDueForCheck(this.db, now)).map(async (session) => {
        const isWatched = session.isLive || later(session.createdAt, SESSION_LIFETIME) > now;
        const interval = CHECK_INTERVALS[session.isLive ? 'live' : 'ended'];
        await updateSession(this.db, session.id, {
          checkAfter: isWatched ? later(now, interval) : null,
        });

        const { createdAt } = (await findLatestAttempt(this.db, session.id))!;
        await (session.isLive && later(createdAt, ABANDONED_AFTER) <= now
          ? this.cancel(session)
          : this.check(session));
      }),
    );
    const failed = checks.find((check) => check.status === 'rejected');
    if (failed) throw failed.reason;
  }

  /** Late money on an old session must not leave a newer one open to a second charge. */
  private async cancelIfPaid(commissionId: string): Promise<void> {
    const { status } = await this.db
      .selectFrom('commissions')
      .select('status')
      .where('id', '=', commissionId)
      .executeTakeFirstOrThrow();
    const gatewayId = (await findSession(this.db, { commissionId, isLive: true }))?.gatewayId;
    if (status === 'paid' && gatewayId)
      await this.ask((gateway) => gateway.cancel(gatewayId)).catch(() => undefined);
  }
}
