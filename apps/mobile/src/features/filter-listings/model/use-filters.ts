import { ListingFilters, onlySet } from '@qaris/contract';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

export type ChangeFilters = (changes: ListingFilters) => void;

export const NO_FILTERS: ListingFilters = Object.fromEntries(
  Object.keys(ListingFilters.shape).map((name) => [name, null]),
);

/** The screen's filters, starting from those in the link that opened it. Null clears one. */
export function useFilters(): [ListingFilters, ChangeFilters] {
  const params = useLocalSearchParams();
  const [filters, setFilters] = useState(() =>
    onlySet(ListingFilters.safeParse(params).data ?? {}),
  );
  return [
    filters,
    useCallback((changes) => setFilters((current) => onlySet({ ...current, ...changes })), []),
  ];
}
