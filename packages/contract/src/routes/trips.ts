import { SPEC_FIELDS, TEMP_CLASSES } from '@qaris/market';
import * as z from 'zod';
import { CityId, refuse, typedNumber } from '../inputs';
import { Uuid } from '../outputs';
import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { Conversation } from './chat';
import { Day } from './request-input';
import { QuickRequest } from './requests';
import { Trader } from './users';

export const TripInput = z
  .object({
    originCity: CityId,
    destination: CityId,
    day: Day,
    tons: typedNumber(SPEC_FIELDS.capacityTons),
    tempClass: z.enum(TEMP_CLASSES),
  })
  .superRefine(({ originCity, destination }, context) => {
    if (originCity === destination) refuse(context, 'same_city', 'destination');
  });
export type TripInput = z.output<typeof TripInput>;

const Trip = z.object({
  id: Uuid,
  originCity: z.string(),
  destination: z.string(),
  day: z.string(),
  tons: z.number(),
  tempClass: z.enum(TEMP_CLASSES).describe('A truck that can freeze can also chill.'),
});
export type Trip = z.infer<typeof Trip>;

const OwnTrip = Trip.extend({ loadCount: z.int() });
export type OwnTrip = z.infer<typeof OwnTrip>;

const extraKm = z.int().describe('How much longer the load makes the trip, in straight lines.');

const FittingLoad = QuickRequest.extend({ extraKm });
export type FittingLoad = z.infer<typeof FittingLoad>;

const FittingTruck = Trip.extend({ driver: Trader, extraKm });
export type FittingTruck = z.infer<typeof FittingTruck>;

export const tripRoutes = {
  postTrip: {
    method: 'POST',
    path: '/trips',
    access: 'member',
    summary: 'Post an empty return; the same route and day replaces it',
    body: TripInput,
    output: Trip,
  },
  listOwnTrips: {
    method: 'GET',
    path: '/me/trips',
    access: 'signed_in',
    summary: "The caller's trips whose day has not passed",
    output: pageOf(OwnTrip),
  },
  deleteTrip: {
    method: 'DELETE',
    path: '/trips/:id',
    access: 'signed_in',
    summary: 'End a trip early',
  },
  listFittingLoads: {
    method: 'GET',
    path: '/trips/:id/loads',
    access: 'signed_in',
    summary: "Open requests that fit the caller's trip, the shortest detour first",
    query: PageQuery,
    output: pageOf(FittingLoad),
  },
  listFittingTrucks: {
    method: 'GET',
    path: '/requests/:id/trucks',
    access: 'signed_in',
    summary: "Trips that fit the caller's open request",
    query: PageQuery,
    output: pageOf(FittingTruck),
  },
  chatWithDriver: {
    method: 'POST',
    path: '/requests/:id/trucks/:tripId/chat',
    access: 'member',
    summary: 'The chat with the driver of a fitting trip',
    output: Conversation,
  },
} as const satisfies RouteTable;
