import { Archive, CheckCheck, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { isUnreachable } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Button, Card, EmptyState, FailureNotice, LoadFailure, Skeleton } from '@/shared/ui';
import type { Queue } from '../model/use-queue';
import { CaseTable } from './CaseTable';
import { SearchBox } from './SearchBox';

const LOADING_ROWS = Array<string>(6).fill('h-12');
const EMPTY_LOOKS = {
  open: { icon: CheckCheck, tone: 'success' },
  decided: { icon: Archive, tone: 'neutral' },
} as const;

interface Props {
  queue: Queue;
}

export function CaseList({ queue }: Props): ReactNode {
  return (
    <Card className="@container flex min-h-0 flex-1 flex-col overflow-hidden">
      <div className="border-b p-3">
        <SearchBox searched={queue.view.q} onSearch={queue.search} />
      </div>
      <div className="flex min-h-0 flex-1 scroll-py-24 flex-col overflow-y-auto">
        <Results queue={queue} />
      </div>
    </Card>
  );
}

function Results({ queue }: Props): ReactNode {
  const t = useT();
  const { list } = queue;
  if (list.isPending) return <Skeleton blocks={LOADING_ROWS} />;
  if (list.isLoadingError) return <LoadFailure error={list.error} onRetry={list.refetch} />;
  if (list.data.length === 0) return <NoCases queue={queue} />;
  return (
    <>
      <CaseTable cases={list.data} queue={queue} />
      <div className="grid gap-3 p-3 empty:hidden">
        {list.error && !isUnreachable(list.error) && <FailureNotice error={list.error} />}
        {list.hasNextPage && (
          <Button isBusy={list.isFetchingNextPage} onClick={() => void list.fetchNextPage()}>
            {t('queue.more')}
          </Button>
        )}
      </div>
    </>
  );
}

function NoCases({ queue: { view, search } }: Props): ReactNode {
  const t = useT();
  if (view.q) {
    return (
      <EmptyState icon={SearchX} title={t('queue.noMatch')} hint={t('queue.noMatchHint')}>
        <Button onClick={() => search('')}>{t('queue.clearSearch')}</Button>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      {...EMPTY_LOOKS[view.state]}
      title={t(`queueEmpty.${view.state}`)}
      hint={t(`queueEmptyHint.${view.state}`)}
    />
  );
}
