import type { CaseFile, User } from '@qaris/contract';
import { useEffect, type ReactNode } from 'react';
import { Navigate } from 'react-router';
import { CasePane, CasePaneSkeleton, preloadCaseFile } from '@/features/case-file';
import { ActionButtons, DecisionDialog, useDeciding } from '@/features/decide';
import { CaseList, CountCards, useQueue } from '@/features/queue';
import { useT } from '@/shared/i18n';
import { cn } from '@/shared/lib/cn';
import { ToastHost } from '@/shared/ui';
import { OfflineNotice } from './OfflineNotice';
import { PaneFrame } from './PaneFrame';
import { Rail } from './Rail';
import { useIsWide } from './use-is-wide';

export function QueuePage({ moderator }: { moderator: User }): ReactNode {
  const t = useT();
  const isWide = useIsWide();
  const queue = useQueue();
  const {
    view: { state, caseId },
    list,
    nextId,
  } = queue;

  async function showCase(id: string | null): Promise<CaseFile | undefined> {
    const file = id ? await preloadCaseFile(id) : undefined;
    queue.select(id);
    return file;
  }
  const deciding = useDeciding({ showCase, movePast: (id) => showCase(queue.successorOf(id)) });

  const renderActions = (file: CaseFile): ReactNode => (
    <ActionButtons file={file} moderatorId={moderator.id} onChoose={deciding.propose} />
  );

  useEffect(() => {
    if (nextId) void preloadCaseFile(nextId);
  }, [nextId]);

  // A narrow screen holds the list or one case. A wide one holds both, and opens the first case.
  const first = list.data?.[0];
  const showsList = isWide || !caseId;
  const showsPane = caseId || (isWide && (first || list.isPending));

  return (
    <div className={cn('flex flex-col lg:h-dvh lg:flex-row', showsList ? 'min-h-dvh' : 'h-dvh')}>
      {isWide && !caseId && first && !list.isFetching && (
        <Navigate replace to={queue.linkTo(first.id)} />
      )}
      {showsList && <Rail moderator={moderator} />}
      <main className="flex min-h-0 min-w-0 flex-1 flex-col">
        <OfflineNotice />
        <div className={cn('flex min-h-0 flex-1 lg:gap-4', showsList && 'p-4')}>
          <div className={cn('relative flex min-w-0 flex-col gap-3', showsList && 'flex-1')}>
            <h1 className={showsList ? 'text-title font-bold' : 'sr-only'}>
              {t(`queueTitle.${state}`)}
            </h1>
            {showsList && <CountCards />}
            {showsList && <CaseList queue={queue} />}
            <ToastHost />
          </div>
          {showsPane && (
            <PaneFrame backTo={queue.linkTo(null)}>
              {caseId ? (
                <CasePane caseId={caseId} linkTo={queue.linkTo} renderActions={renderActions} />
              ) : (
                <CasePaneSkeleton />
              )}
            </PaneFrame>
          )}
        </div>
      </main>
      {deciding.proposal && <DecisionDialog proposal={deciding.proposal} deciding={deciding} />}
    </div>
  );
}
