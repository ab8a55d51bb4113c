import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from './query-client';

export interface ServerSettings<Settings, Changes> {
  query: UseQueryResult<Settings>;
  settings?: Settings;
  change: (changes: Changes) => void;
}

/** Settings kept on the server, which show a change at once and fall back if it cannot be saved. */
export function useServerSettings<Settings extends object, Changes extends Partial<Settings>>(
  name: string,
  load: () => Promise<Settings>,
  save: (changes: Changes) => Promise<Settings>,
): ServerSettings<Settings, Changes> {
  const query = useQuery({ queryKey: [name], queryFn: load });
  const { mutate, isPending, variables } = useMutation({
    scope: { id: name },
    mutationFn: save,
    onSuccess: (saved) => queryClient.setQueryData([name], saved),
  });
  return {
    query,
    settings: query.data && { ...query.data, ...(isPending && variables) },
    change: mutate,
  };
}
