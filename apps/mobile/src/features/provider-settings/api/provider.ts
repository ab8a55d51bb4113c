import type { Provider, ProviderChanges } from '@qaris/contract';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient } from '@/shared/api';

/** The settings, which show a change at once and fall back if it cannot be saved. */
export function useProvider(): {
  query: UseQueryResult<Provider>;
  provider?: Provider;
  change: (changes: ProviderChanges) => void;
} {
  const query = useQuery({ queryKey: ['provider'], queryFn: () => api.getProvider() });
  const { mutate, isPending, variables } = useMutation({
    scope: { id: 'provider' },
    mutationFn: (body: ProviderChanges) => api.updateProvider({ body }),
    onSuccess: (saved) => queryClient.setQueryData(['provider'], saved),
  });
  return {
    query,
    provider: query.data && { ...query.data, ...(isPending && variables) },
    change: mutate,
  };
}
