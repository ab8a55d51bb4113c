import type { PaymentFailure } from '@qaris/contract';
import * as z from 'zod';
import type { GatewaySession } from './gateway';

const Sum = z.object({ id: z.string(), status: z.string(), amount: z.int(), currency: z.string() });

const Payment = Sum.extend({
  created_at: z.string().default(''),
  source: z
    .object({ message: z.string().nullish(), response_code: z.string().nullish() })
    .nullish(),
});

export const Invoice = Sum.extend({
  url: z.url({ protocol: /^https?$/ }),
  description: z.string().default(''),
  payments: z.array(Payment).nullish(),
});

const ENDED = ['paid', 'refunded', 'canceled', 'expired', 'failed', 'voided'];
const TAKEN = ['paid', 'captured'];

export function toSession(invoice: z.output<typeof Invoice>): GatewaySession {
  const payments = (invoice.payments ?? []).toSorted((a, b) =>
    a.created_at.localeCompare(b.created_at),
  );
  const taken = payments.filter(({ status }) => TAKEN.includes(status));
  const isAwaitingBank = payments.some(({ status }) => status === 'initiated');
  return {
    id: invoice.id,
    checkoutUrl: invoice.url,
    // A status that the docs do not name counts as busy, so nothing new starts beside it.
    state: ENDED.includes(invoice.status)
      ? 'ended'
      : invoice.status === 'initiated' && !isAwaitingBank
        ? 'open'
        : 'busy',
    charges: (invoice.status === 'paid' && taken.length === 0 ? [invoice] : taken).map(
      ({ id, amount, currency }) => ({
        id,
        minorUnits: BigInt(amount),
        currency: currency.toUpperCase(),
      }),
    ),
    declines: payments
      .filter(({ status }) => status === 'failed')
      .map((payment) => ({ id: payment.id, reason: declineReason(payment) })),
  };
}

function declineReason({ source }: z.output<typeof Payment>): PaymentFailure {
  const message = source?.message ?? '';
  if (source?.response_code === '51' || /insufficient/i.test(message)) return 'insufficient_funds';
  if (source?.response_code === '54' || /expired card/i.test(message)) return 'expired_card';
  return /3-?d ?s|authenticat/i.test(message) ? 'not_authenticated' : 'declined';
}
