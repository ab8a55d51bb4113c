import * as z from 'zod';
import { Amount, blankable, Id, line } from '../inputs';
import { Sar, Timestamp, Uuid } from '../outputs';
import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { ListingCard } from './listings';

const PAYMENT_FAILURES = [
  'declined',
  'insufficient_funds',
  'expired_card',
  'not_authenticated',
  'abandoned',
  'wrong_amount',
  'gateway_unavailable',
] as const;
export type PaymentFailure = (typeof PAYMENT_FAILURES)[number];

export const Commission = z.object({
  id: Uuid,
  listingId: Uuid.nullable(),
  listing: ListingCard.nullable().describe('Null once the listing is deleted.'),
  sellerId: Uuid,
  dealAmountSar: Sar,
  amountSar: Sar,
  status: z.enum(['due', 'pending', 'paid', 'failed']),
  failure: z.enum(PAYMENT_FAILURES).nullable(),
  gatewayRef: z.string().nullable(),
  receiptNumber: z.int().nullable(),
  paidAt: Timestamp.nullable(),
  createdAt: Timestamp,
});
export type Commission = z.infer<typeof Commission>;

const Checkout = z.object({ reference: Uuid, checkoutUrl: z.string(), amountSar: Sar });
export type Checkout = z.infer<typeof Checkout>;

export const DealAmount = z.object({ dealAmountSar: Amount });

const Closing = z.object({
  dealAmountSar: blankable(Amount),
  buyerId: blankable(Id).describe(
    'Someone who wrote about the listing. Naming them lets the two rate each other.',
  ),
});
export type Closing = z.output<typeof Closing>;

export const dealRoutes = {
  closeListing: {
    method: 'POST',
    path: '/listings/:id/close',
    access: 'member',
    summary: 'Mark a listing sold or rented, which creates its commission',
    body: Closing,
    output: Commission,
  },
  listCommissions: {
    method: 'GET',
    path: '/commissions',
    access: 'signed_in',
    summary: "The caller's commissions, unpaid first",
    query: PageQuery,
    output: pageOf(Commission),
  },
  getCommission: {
    method: 'GET',
    path: '/commissions/:id',
    access: 'signed_in',
    summary: 'One commission',
    output: Commission,
  },
  correctCommission: {
    method: 'PATCH',
    path: '/commissions/:id',
    access: 'signed_in',
    summary: 'Correct the deal amount of a due or failed commission',
    body: DealAmount,
    output: Commission,
  },
  payCommission: {
    method: 'POST',
    path: '/commissions/:id/pay',
    access: 'signed_in',
    summary: "The gateway's card form for a commission",
    output: Checkout,
  },
  checkCommission: {
    method: 'POST',
    path: '/commissions/:id/check',
    access: 'signed_in',
    summary: 'Ask the gateway how the payment stands',
    output: Commission,
  },
  gatewayCallback: {
    method: 'POST',
    path: '/payments/callback',
    access: 'anyone',
    summary: "The gateway's prompt to look at a session again",
    body: z.object({ id: line(1, 100) }),
  },
  gatewayWebhook: {
    method: 'POST',
    path: '/payments/webhook',
    access: 'anyone',
    summary: "The gateway's prompt about a payment, with its shared secret",
    body: z.object({
      secret_token: z.string(),
      data: z.object({ invoice_id: line(1, 100).nullish() }).optional(),
    }),
  },
} as const satisfies RouteTable;
