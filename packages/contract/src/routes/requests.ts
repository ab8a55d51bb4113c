import { REQUEST_TYPES, TEMP_CLASSES } from '@qaris/market';
import * as z from 'zod';
import { blankable, CityId, PhotoUrl } from '../inputs';
import { Timestamp, Uuid } from '../outputs';
import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { RequestInput } from './request-input';
import { Person } from './users';

/** Enough of a request to name it in a notification or above a chat. */
export const RequestBrief = z.object({
  type: z.enum(REQUEST_TYPES),
  originCity: z.string(),
  destination: z.string().nullable(),
});
export type RequestBrief = z.infer<typeof RequestBrief>;

export const QuickRequest = RequestBrief.extend({
  id: Uuid,
  ownerId: Uuid,
  owner: Person,
  status: z.enum(['open', 'matched', 'closed', 'expired']),
  isHidden: z.boolean().describe('A moderator hid it, so only its owner sees it.'),
  tempClass: z.enum(TEMP_CLASSES).nullable(),
  pickupDate: z.string().nullable(),
  tons: z.number().nullable(),
  cargo: z.string().nullable(),
  note: z.string(),
  isLoaded: z.boolean().nullable(),
  unitBrand: z.string().nullable(),
  alarmCode: z.string().nullable(),
  photoUrl: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isPinExact: z
    .boolean()
    .describe(
      'Only for the owner and the accepted provider. Others get a point within about 2 km.',
    ),
  distanceKm: z
    .int()
    .nullable()
    .describe("In a straight line from the caller's base point or city."),
  notifiedCount: z.int().nullable().describe('For the owner, once the providers have been told.'),
  responseCount: z.int(),
  hasResponded: z.boolean(),
  isOwnOfferAccepted: z.boolean(),
  createdAt: Timestamp,
  expiresAt: Timestamp,
});
export type QuickRequest = z.infer<typeof QuickRequest>;

const BoardQuery = PageQuery.extend({
  type: blankable(z.enum(REQUEST_TYPES)),
  city: blankable(CityId).describe("By default, the caller's city and whatever they were told of."),
});
export type BoardQuery = z.output<typeof BoardQuery>;

export const requestRoutes = {
  postRequest: {
    method: 'POST',
    path: '/requests',
    access: 'member',
    summary: 'Post a quick request, once per `clientId`',
    body: RequestInput,
    output: QuickRequest,
  },
  listRequests: {
    method: 'GET',
    path: '/requests',
    access: 'signed_in',
    summary: "The board: other people's open requests, nearest first",
    query: BoardQuery,
    output: pageOf(QuickRequest),
  },
  listOwnRequests: {
    method: 'GET',
    path: '/me/requests',
    access: 'signed_in',
    summary: 'The requests that the caller posted',
    query: PageQuery,
    output: pageOf(QuickRequest),
  },
  listAnsweredRequests: {
    method: 'GET',
    path: '/me/responses',
    access: 'signed_in',
    summary: 'The requests that the caller responded to',
    query: PageQuery,
    output: pageOf(QuickRequest),
  },
  getRequest: {
    method: 'GET',
    path: '/requests/:id',
    access: 'signed_in',
    summary: 'One request',
    output: QuickRequest,
  },
  setRequestPhoto: {
    method: 'PATCH',
    path: '/requests/:id',
    access: 'member',
    summary: "Add or replace a request's photo",
    body: z.object({ photoUrl: PhotoUrl }),
    output: QuickRequest,
  },
  closeRequest: {
    method: 'POST',
    path: '/requests/:id/close',
    access: 'signed_in',
    summary: 'Close a request',
    output: QuickRequest,
  },
  reopenRequest: {
    method: 'POST',
    path: '/requests/:id/reopen',
    access: 'member',
    summary: 'Reopen a request within its 72 hours',
    output: QuickRequest,
  },
  repostRequest: {
    method: 'POST',
    path: '/requests/:id/repost',
    access: 'member',
    summary: 'Post a copy of a request whose 72 hours are over',
    output: QuickRequest,
  },
} as const satisfies RouteTable;
