import type { Case } from '@qaris/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNavigate, type To } from 'react-router';
import { useShortcut } from '@/shared/lib/shortcuts';
import { loadedCases, useCases } from '../api/queries';
import { addressOf, useQueueView, type QueueView } from './view';

export interface Queue {
  view: QueueView;
  list: UseInfiniteQueryResult<Case[]>;
  nextId: string | undefined;
  linkTo: (caseId: string | null) => To;
  select: (caseId: string | null) => void;
  search: (q: string) => void;
  /** The case that takes a decided one's place, once the list has been reloaded. */
  successorOf: (caseId: string) => string | null;
}

export function useQueue(): Queue {
  const navigate = useNavigate();
  const view = useQueueView();
  const list = useCases(view);
  const { data: cases = [], fetchNextPage } = list;
  const position = cases.findIndex(({ id }) => id === view.caseId);
  const nextId = cases[position + 1]?.id;
  const previousId = cases[position - 1]?.id;

  const show = (changes: Partial<QueueView>): void =>
    void navigate(addressOf({ ...view, ...changes }), { replace: true });
  const select = (caseId: string | null): void => show({ caseId });

  useShortcut('next', () => nextId && select(nextId));
  useShortcut('previous', () => previousId && select(previousId));

  const needsNextPage = !nextId && list.hasNextPage && !list.isFetching && !list.isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function successorOf(caseId: string): string | null {
    const place = cases.findIndex(({ id }) => id === caseId);
    const passed = new Set(cases.slice(0, place + 1).map(({ id }) => id));
    const open = loadedCases(view).filter(({ id, status }) => id !== caseId && status === 'open');
    // Cases that the moderator skipped come round again only at the end.
    return (open.find(({ id }) => !passed.has(id)) ?? open[0])?.id ?? null;
  }

  return {
    view,
    list,
    nextId,
    linkTo: (caseId) => addressOf({ ...view, caseId }),
    select,
    search: (q) => show({ q, caseId: null }),
    successorOf,
  };
}
