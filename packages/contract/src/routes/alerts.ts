import * as z from 'zod';
import { Timestamp, Uuid } from '../outputs';
import { pageOf } from '../paging';
import type { RouteTable } from '../route';
import { ListingFilters } from './listing-filters';

const StoredFilters = z.record(z.string(), z.unknown()) as z.ZodType<ListingFilters>;

const SavedSearch = z.object({
  id: Uuid,
  filters: StoredFilters.describe('The query of `GET /listings`.'),
  createdAt: Timestamp,
});
export type SavedSearch = z.infer<typeof SavedSearch>;

export const alertRoutes = {
  listSavedSearches: {
    method: 'GET',
    path: '/saved-searches',
    access: 'signed_in',
    summary: "The caller's saved searches",
    output: pageOf(SavedSearch),
  },
  saveSearch: {
    method: 'POST',
    path: '/saved-searches',
    access: 'signed_in',
    summary: 'Be told of new listings that match these filters',
    body: ListingFilters,
    output: SavedSearch,
  },
  deleteSavedSearch: {
    method: 'DELETE',
    path: '/saved-searches/:id',
    access: 'signed_in',
    summary: 'Delete a saved search',
  },
} as const satisfies RouteTable;
