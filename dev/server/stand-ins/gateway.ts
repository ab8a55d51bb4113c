import { randomUUID } from 'node:crypto';
import type {
  GatewaySession,
  PaymentGateway,
  SessionOrder,
} from '@qaris/server/outside/payments/gateway';

export type Outcome = 'paid' | 'failed';

/** A card gateway that takes no card. A session's id is its reference. */
export class TestGateway implements PaymentGateway {
  readonly sessions = new Map<string, GatewaySession & { order: SessionOrder }>();

  create(order: SessionOrder): Promise<GatewaySession> {
    const id = order.reference;
    const checkoutUrl = new URL(`/dev/gateway/${id}`, order.returnUrl).href;
    this.sessions.set(id, { id, order, checkoutUrl, state: 'open', charges: [], declines: [] });
    return this.fetch(id);
  }

  fetch(id: string): Promise<GatewaySession> {
    // A restart forgets every session, which is as if they had expired.
    return Promise.resolve(
      structuredClone(this.sessions.get(id)) ?? {
        id,
        checkoutUrl: '',
        state: 'ended',
        charges: [],
        declines: [],
      },
    );
  }

  findByReference(reference: string): Promise<string | undefined> {
    return Promise.resolve(this.sessions.get(reference)?.id);
  }

  cancel(id: string): Promise<void> {
    Object.assign(this.sessions.get(id) ?? {}, { state: 'ended' });
    return Promise.resolve();
  }

  isWebhookSecret(secret: string): boolean {
    return secret === 'dev';
  }

  /** Does what a payer's card would. Returns nothing if the session cannot be paid. */
  settle(reference: string, outcome: Outcome): SessionOrder | undefined {
    const session = this.sessions.get(reference);
    if (session?.state !== 'open') return undefined;
    if (outcome === 'failed')
      session.declines.push({ id: randomUUID(), reason: 'insufficient_funds' });
    else
      Object.assign(session, {
        state: 'ended',
        charges: [{ id: randomUUID(), minorUnits: session.order.halalas, currency: 'SAR' }],
      });
    return session.order;
  }
}
