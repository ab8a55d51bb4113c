import type { FittingLoad, FittingTruck, OwnTrip } from '@qaris/contract';
import { api, usePagedQuery, type PagedQuery } from '@/shared/api';

// These change whenever requests do, so they share that family of keys.

export function useOwnTrips(): PagedQuery<OwnTrip> {
  return usePagedQuery(['requests', 'trips'], () => api.listOwnTrips());
}

export function useFittingLoads(id: string): PagedQuery<FittingLoad> {
  return usePagedQuery(['requests', 'trips', id], (cursor) =>
    api.listFittingLoads({ id, query: { cursor } }),
  );
}

export function useFittingTrucks(id: string): PagedQuery<FittingTruck> {
  return usePagedQuery(['requests', id, 'trucks'], (cursor) =>
    api.listFittingTrucks({ id, query: { cursor } }),
  );
}
