import { Archive, Inbox, type LucideIcon } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { Link } from 'react-router';
import { refresh } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { cn } from '@/shared/lib/cn';
import { SHORTCUTS, useShortcut } from '@/shared/lib/shortcuts';
import { KeyHint } from '@/shared/ui';
import { useCaseCounts } from '../api/queries';
import { addressOf, useQueueView, type QueueView } from '../model/view';

export function QueueFilters(): ReactNode {
  const { data: counts } = useCaseCounts();
  return (
    <nav className="flex lg:flex-col">
      <FilterLink state="open" icon={Inbox} count={counts?.open} />
      <FilterLink state="decided" icon={Archive} />
    </nav>
  );
}

interface FilterLinkProps {
  state: QueueView['state'];
  icon: LucideIcon;
  count?: number;
}

function FilterLink({ state, icon: Icon, count = 0 }: FilterLinkProps): ReactNode {
  const t = useT();
  const link = useRef<HTMLAnchorElement>(null);
  const view = useQueueView();
  const isCurrent = view.state === state;
  useShortcut(state, () => link.current!.click());
  return (
    <Link
      ref={link}
      to={addressOf({ ...view, state, caseId: null })}
      onClick={() => isCurrent && void refresh('cases')}
      aria-current={isCurrent && 'page'}
      aria-keyshortcuts={SHORTCUTS[state]}
      className={cn(
        'flex min-h-field flex-1 items-center justify-center gap-x-2.5 gap-y-1 font-semibold -outline-offset-2 max-lg:border-b-3 lg:border-s-3 lg:py-3 lg:max-xl:flex-col xl:px-4',
        isCurrent
          ? 'border-brand-ink bg-brand-ink/12 text-brand-ink'
          : 'border-transparent text-text-soft hover:bg-hairline',
      )}
    >
      <Icon />
      {t(`queueFilter.${state}`)}
      {count > 0 && (
        <span className="rounded-pill bg-action px-2 text-caption text-on-action">{count}</span>
      )}
      <KeyHint keys={SHORTCUTS[state]} className="ms-auto max-xl:hidden" />
    </Link>
  );
}
