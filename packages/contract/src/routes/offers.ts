import * as z from 'zod';
import { Amount, blankable, paragraphs, wholeNumber } from '../inputs';
import { Sar, Timestamp, Uuid } from '../outputs';
import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { REQUEST_LIMITS } from './request-input';
import { QuickRequest } from './requests';
import { Trader } from './users';

export const RequestResponse = z.object({
  id: Uuid,
  requestId: Uuid,
  responderId: Uuid,
  responder: Trader,
  conversationId: Uuid,
  priceSar: Sar.nullable(),
  arrivalMinutes: z.int().nullable(),
  note: z.string().nullable(),
  distanceKm: z.int(),
  isAccepted: z.boolean(),
  createdAt: Timestamp,
});
export type RequestResponse = z.infer<typeof RequestResponse>;

export const OfferInput = z.object({
  priceSar: blankable(Amount),
  arrivalMinutes: blankable(wholeNumber(1, 72 * 60)),
  note: blankable(paragraphs(REQUEST_LIMITS.note)),
});
export type OfferInput = z.output<typeof OfferInput>;

export const OFFER_SORTS = ['nearest', 'cheapest'] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

const OffersQuery = PageQuery.extend({ sort: z.enum(OFFER_SORTS).default('nearest') });
export type OffersQuery = z.output<typeof OffersQuery>;

export const offerRoutes = {
  listOffers: {
    method: 'GET',
    path: '/requests/:id/responses',
    access: 'signed_in',
    summary: "Every response, for the owner; the caller's own, for anyone else",
    query: OffersQuery,
    output: pageOf(RequestResponse),
  },
  makeOffer: {
    method: 'POST',
    path: '/requests/:id/responses',
    access: 'member',
    summary: "Respond to a request, or replace the caller's response",
    body: OfferInput,
    output: RequestResponse,
  },
  withdrawOffer: {
    method: 'DELETE',
    path: '/requests/:id/responses',
    access: 'signed_in',
    summary: "Withdraw the caller's response",
  },
  acceptOffer: {
    method: 'POST',
    path: '/requests/:id/responses/:responseId/accept',
    access: 'member',
    summary: 'Accept a response, which matches the request',
    output: QuickRequest,
  },
} as const satisfies RouteTable;
