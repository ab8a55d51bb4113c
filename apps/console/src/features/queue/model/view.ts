import { useSearchParams, type To } from 'react-router';
import type { CaseFilter } from '../api/queries';

/** What the screen shows. It lives in the query string, so that it can be reloaded and linked to. */
export interface QueueView extends CaseFilter {
  caseId: string | null;
}

export function useQueueView(): QueueView {
  const [params] = useSearchParams();
  return {
    state: params.get('state') === 'decided' ? 'decided' : 'open',
    q: params.get('q') ?? '',
    caseId: params.get('case'),
  };
}

export function addressOf({ state, q, caseId }: QueueView): To {
  const params = new URLSearchParams();
  if (state !== 'open') params.set('state', state);
  if (q) params.set('q', q);
  if (caseId) params.set('case', caseId);
  return { search: params.toString() };
}
