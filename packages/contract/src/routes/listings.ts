import {
  CATEGORY_IDS,
  DEAL_KINDS,
  LISTING_STATUSES,
  LISTING_TYPES,
  RATE_PERIODS,
  SPEC_FIELDS,
  type Specs,
} from '@qaris/market';
import * as z from 'zod';
import { blankable } from '../inputs';
import { Sar, Timestamp, Uuid } from '../outputs';
import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { ListingSearch } from './listing-filters';
import { ListingChanges, ListingInput } from './listing-input';
import { Trader } from './users';

const Category = z.object({
  id: z.enum(CATEGORY_IDS),
  kind: z.enum(CATEGORY_IDS),
  nameAr: z.string(),
  nameEn: z.string(),
  activeCount: z.int(),
});
export type Category = z.infer<typeof Category>;

const SPEC_VALUES = {
  text: z.string(),
  brand: z.string(),
  choice: z.string(),
  number: z.number(),
  flag: z.boolean(),
};

const StoredSpecs: z.ZodType<Specs> = z.object(
  Object.fromEntries(
    Object.entries(SPEC_FIELDS).map(([key, { kind }]) => [key, SPEC_VALUES[kind].optional()]),
  ),
);

export const ListingCard = z.object({
  id: Uuid,
  ownerId: Uuid,
  categoryId: z.enum(CATEGORY_IDS),
  dealKind: z.enum(DEAL_KINDS),
  type: z.enum(LISTING_TYPES).nullable(),
  title: z.string(),
  priceSar: Sar.nullable(),
  ratePeriod: z.enum(RATE_PERIODS).nullable(),
  city: z.string(),
  specs: StoredSpecs,
  route: z.string().nullable(),
  thumbnailUrl: z.string(),
  photoCount: z.int(),
  status: z.enum(LISTING_STATUSES),
  hiddenReason: z.string().nullable().describe('Null for a hidden listing that awaits review.'),
  createdAt: Timestamp,
});
export type ListingCard = z.infer<typeof ListingCard>;

export const Listing = ListingCard.extend({
  description: z.string(),
  cargoType: z.string().nullable(),
  photos: z.array(z.string()),
  seller: Trader,
  dealAmountSar: Sar.nullable().describe('Only for the owner of a closed listing.'),
  updatedAt: Timestamp,
});
export type Listing = z.infer<typeof Listing>;

const OwnListing = ListingCard.extend({ saveCount: z.int(), chatCount: z.int() });
export type OwnListing = z.infer<typeof OwnListing>;

export const OWN_LISTING_STATUSES = ['active', 'closed', 'hidden'] as const;
export type OwnListingStatus = (typeof OWN_LISTING_STATUSES)[number];

const OwnListingsQuery = PageQuery.extend({ status: blankable(z.enum(OWN_LISTING_STATUSES)) });
export type OwnListingsQuery = z.output<typeof OwnListingsQuery>;

export const listingRoutes = {
  listCategories: {
    method: 'GET',
    path: '/categories',
    access: 'anyone',
    summary: 'The categories, with their counts of active listings',
    output: pageOf(Category),
  },
  searchListings: {
    method: 'GET',
    path: '/listings',
    access: 'anyone',
    summary: 'The feed, filtered and searched',
    query: ListingSearch,
    output: pageOf(ListingCard),
  },
  publishListing: {
    method: 'POST',
    path: '/listings',
    access: 'member',
    summary: 'Publish a listing, once per `draftId`',
    body: ListingInput,
    output: Listing,
  },
  getListing: {
    method: 'GET',
    path: '/listings/:id',
    access: 'anyone',
    summary: 'One listing',
    output: Listing,
  },
  editListing: {
    method: 'PATCH',
    path: '/listings/:id',
    access: 'member',
    summary: 'Change a listing; `specs` and `photos` are replaced whole',
    body: ListingChanges,
    output: Listing,
  },
  deleteListing: {
    method: 'DELETE',
    path: '/listings/:id',
    access: 'signed_in',
    summary: 'Delete a listing and its photos',
  },
  relistListing: {
    method: 'POST',
    path: '/listings/:id/relist',
    access: 'member',
    summary: 'List a closed listing again',
    output: Listing,
  },
  listOwnListings: {
    method: 'GET',
    path: '/me/listings',
    access: 'signed_in',
    summary: "The caller's listings",
    query: OwnListingsQuery,
    output: pageOf(OwnListing),
  },
} as const satisfies RouteTable;
