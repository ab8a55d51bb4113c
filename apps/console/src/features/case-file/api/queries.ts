import type { CaseFile } from '@qaris/contract';
import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient } from '@/shared/api';

function caseFileQuery(id: string): FetchQueryOptions<CaseFile> {
  return { queryKey: ['cases', 'file', id], queryFn: () => api.getCase({ id }) };
}

export function useCaseFile(id: string): UseQueryResult<CaseFile> {
  return useQuery(caseFileQuery(id));
}

export function preloadCaseFile(id: string): Promise<void> {
  return queryClient.prefetchQuery(caseFileQuery(id));
}
