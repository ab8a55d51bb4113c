import type { Case } from '@qaris/contract';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { timeAgo, useT } from '@/shared/i18n';
import { cn } from '@/shared/lib/cn';
import { keepInView } from '@/shared/lib/keep-in-view';
import { CaseStatusPill, CaseSubject } from '@/shared/ui';
import type { Queue } from '../model/use-queue';

/** The lesser columns give way as the table narrows. */
const COLUMNS = {
  target: 'ps-4 pe-3',
  reasons: 'w-28 pe-3 @max-xl:hidden @3xl:w-40',
  reports: 'w-16 @max-md:hidden',
  status: 'w-28',
  opened: 'w-24 pe-2 @max-2xl:hidden',
};

export function CaseTable({ cases, queue }: { cases: Case[]; queue: Queue }): ReactNode {
  const t = useT();
  return (
    <table aria-label={t(`queueTitle.${queue.view.state}`)} className="isolate w-full table-fixed">
      <thead className="sticky top-0 z-10 bg-sunken text-caption text-text-soft">
        <tr>
          {(Object.keys(COLUMNS) as (keyof typeof COLUMNS)[]).map((column) => (
            <th
              key={column}
              scope="col"
              className={cn('py-2 text-start font-semibold', COLUMNS[column])}
            >
              {t(`queue.${column}`)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {cases.map((item) => (
          <CaseRow key={item.id} item={item} queue={queue} />
        ))}
      </tbody>
    </table>
  );
}

function CaseRow({ item, queue }: { item: Case; queue: Queue }): ReactNode {
  const t = useT();
  const isSelected = item.id === queue.view.caseId;
  return (
    <tr
      ref={isSelected ? keepInView : undefined}
      className={cn('relative border-b', isSelected ? 'bg-brand-ink/8' : 'hover:bg-page')}
    >
      <td className={cn('py-2', COLUMNS.target)}>
        <Link
          to={queue.linkTo(item.id)}
          aria-current={isSelected}
          // The link stretches over its whole row.
          className={cn(
            'block rounded-tile after:absolute after:inset-0',
            isSelected && 'after:border-s-3 after:border-brand-ink',
          )}
        >
          <CaseSubject {...item} />
        </Link>
      </td>
      <td className={cn('truncate text-caption text-text-soft', COLUMNS.reasons)}>
        {[...new Set(item.reasons)].map((reason) => t(`reportReason.${reason}`)).join(' · ')}
      </td>
      <td className={cn('font-semibold', COLUMNS.reports)}>{item.reasons.length}</td>
      <td className={COLUMNS.status}>
        <CaseStatusPill {...item} />
      </td>
      <td className={cn('text-caption text-text-soft', COLUMNS.opened)}>
        <time dateTime={item.createdAt}>{timeAgo(item.createdAt, queue.list.dataUpdatedAt)}</time>
      </td>
    </tr>
  );
}
