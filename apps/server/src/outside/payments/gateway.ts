import type { PaymentFailure } from '@qaris/contract';
import type { Instant } from '@qaris/market';

/** No call to a gateway takes longer. */
export const GATEWAY_TIMEOUT_MS = 10_000;

/** A session as the gateway reports it. */
export interface GatewaySession {
  id: string;
  checkoutUrl: string;
  /** `busy` while a payment is under way; `ended` once it can take no more. */
  state: 'open' | 'busy' | 'ended';
  /** Money that was taken and not given back. */
  charges: { id: string; minorUnits: bigint; currency: string }[];
  /** Oldest first. */
  declines: { id: string; reason: PaymentFailure }[];
}

export interface SessionOrder {
  reference: string;
  halalas: bigint;
  expiresAt: Instant;
  callbackUrl: string;
  returnUrl: string;
}

export interface PaymentGateway {
  create(order: SessionOrder): Promise<GatewaySession>;
  fetch(id: string): Promise<GatewaySession>;
  /** The id of a session whose creation was never answered, if it was created after all. */
  findByReference(reference: string): Promise<string | undefined>;
  cancel(id: string): Promise<void>;
  isWebhookSecret(secret: string): boolean;
}
