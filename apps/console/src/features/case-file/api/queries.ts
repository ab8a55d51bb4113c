import type { CaseFile } from '@qaris/contract';
import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient } from '@/shared/api';

function caseFileQuery(id: string): FetchQueryOptions<CaseFile> {
  return { queryKey: ['cases', 'file', id], queryFn: () => api.getCase({ id }) };
}

export function useCaseFile(id: string): UseQueryResult<CaseFile> {
  return useQuery(caseFileQuery(id));
}

/** Resolves to undefined on failure. The query keeps the error, and the pane displays it. */
export function preloadCaseFile(id: string): Promise<CaseFile | undefined> {
  return queryClient.fetchQuery(caseFileQuery(id)).catch(() => undefined);
}
