import { CATEGORY_IDS } from '@qaris/market';
import * as z from 'zod';
import { Timestamp, Uuid } from '../outputs';
import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { ListingCard } from './listings';
import { Person } from './users';

const Favorite = z.object({
  id: Uuid.describe("The listing's id."),
  listing: ListingCard.nullable().describe('Null once the listing is deleted or hidden.'),
  createdAt: Timestamp,
});
export type Favorite = z.infer<typeof Favorite>;

const Marks = z.object({ favorites: z.array(Uuid), follows: z.array(Uuid) });
export type Marks = z.infer<typeof Marks>;

export const followingRoutes = {
  getMarks: {
    method: 'GET',
    path: '/me/marks',
    access: 'signed_in',
    summary: 'The ids of every saved listing and followed seller',
    output: Marks,
  },
  getInterest: {
    method: 'GET',
    path: '/me/interest',
    access: 'signed_in',
    summary: 'The category in which followed sellers have the most active listings',
    output: z.object({ categoryId: z.enum(CATEGORY_IDS).nullable() }),
  },
  listFavorites: {
    method: 'GET',
    path: '/favorites',
    access: 'signed_in',
    summary: 'Saved listings',
    query: PageQuery,
    output: pageOf(Favorite),
  },
  saveListing: {
    method: 'PUT',
    path: '/favorites/:listingId',
    access: 'signed_in',
    summary: 'Save a listing',
  },
  unsaveListing: {
    method: 'DELETE',
    path: '/favorites/:listingId',
    access: 'signed_in',
    summary: 'Stop saving a listing',
  },
  listFollows: {
    method: 'GET',
    path: '/follows',
    access: 'signed_in',
    summary: 'Followed sellers',
    query: PageQuery,
    output: pageOf(Person),
  },
  follow: {
    method: 'PUT',
    path: '/follows/:userId',
    access: 'signed_in',
    summary: 'Follow a seller',
  },
  unfollow: {
    method: 'DELETE',
    path: '/follows/:userId',
    access: 'signed_in',
    summary: 'Stop following a seller',
  },
} as const satisfies RouteTable;
