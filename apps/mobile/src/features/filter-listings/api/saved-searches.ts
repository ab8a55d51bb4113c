import type { ListingFilters, SavedSearch } from '@qaris/contract';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useUserId } from '@/entities/session';
import { api, refresh, usePagedQuery, type PagedQuery } from '@/shared/api';
import { showToast } from '@/shared/ui';

const onSettled = (): void => refresh('saved-searches');

export function useSavedSearches(): PagedQuery<SavedSearch> {
  return usePagedQuery(['saved-searches'], () => api.listSavedSearches(), {
    enabled: Boolean(useUserId()),
  });
}

export function useSaveSearch(): (filters: ListingFilters) => void {
  return useMutation({
    mutationFn: (body: ListingFilters) => api.saveSearch({ body }),
    onSuccess: () => showToast(t('savedSearch.saved')),
    onSettled,
  }).mutate;
}

export function useDeleteSearch(): (id: string) => void {
  return useMutation({ mutationFn: (id: string) => api.deleteSavedSearch({ id }), onSettled })
    .mutate;
}
