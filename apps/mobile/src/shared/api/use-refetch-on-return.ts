import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { queryClient } from './query-client';

/** Tabs stay mounted, so coming back to one does not reload it unless it asks. */
export function useRefetchOnReturn(family: string): void {
  useFocusEffect(
    useCallback(
      () =>
        void queryClient.refetchQueries(
          { queryKey: [family], type: 'active' },
          { cancelRefetch: false },
        ),
      [family],
    ),
  );
}
