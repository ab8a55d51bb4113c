import type { TypedRequest } from '@qaris/contract';
import { HOUR, type RequestType } from '@qaris/market';
import { savedStore } from '@/shared/lib/saved-store';

/** Short, because an older draft's pin and pickup date are likely to be stale. */
const DRAFT_TTL = 12 * HOUR;

export interface RequestDraft {
  values?: TypedRequest;
  photoUri?: string;
  /** A POST got no response, so the server may already hold a request with this `clientId`. */
  isUnconfirmed?: boolean;
  updatedAt: number;
}

/** Keyed by the type that the form was opened with. */
const useRequestDrafts = savedStore<Partial<Record<RequestType, RequestDraft>>>(
  'request-drafts',
  {},
  { isPrivate: true },
);

export function getRequestDraft(key: RequestType): RequestDraft | undefined {
  const draft = useRequestDrafts.getState()[key];
  return draft && Date.now() - draft.updatedAt < DRAFT_TTL ? draft : undefined;
}

export function useRequestDraft(key: RequestType): RequestDraft | undefined {
  return useRequestDrafts(() => getRequestDraft(key));
}

export function updateRequestDraft(key: RequestType, changes: Partial<RequestDraft>): void {
  useRequestDrafts.setState({
    [key]: { ...getRequestDraft(key), ...changes, updatedAt: Date.now() },
  });
}

export function discardRequestDraft(key: RequestType): void {
  useRequestDrafts.setState({ [key]: undefined });
}
