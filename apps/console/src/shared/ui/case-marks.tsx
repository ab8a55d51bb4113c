import type { Case } from '@qaris/contract';
import type { ReportTarget } from '@qaris/market';
import { Star } from 'lucide-react';
import { MessageSquare, Truck, UserRound, Zap, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { caseTitle, personName, useT } from '../i18n';
import { Pill } from './Pill';
import { UserText } from './UserText';

const TARGET_ICONS: Record<ReportTarget, LucideIcon> = {
  listing: Truck,
  user: UserRound,
  message: MessageSquare,
  request: Zap,
  rating: Star,
};

const STATUS_TONES = {
  open: 'warning',
  autoHidden: 'danger',
  actioned: 'success',
  dismissed: 'neutral',
} as const;

export function CaseStatusPill({ status, isAutoHidden }: Case): ReactNode {
  const t = useT();
  const shown = status === 'open' && isAutoHidden ? 'autoHidden' : status;
  return <Pill tone={STATUS_TONES[shown]}>{t(`caseStatus.${shown}`)}</Pill>;
}

/** What a case is about, and whose it is. */
export function CaseSubject({ targetType, label, ownerName }: Case): ReactNode {
  const t = useT();
  const Icon = TARGET_ICONS[targetType];
  return (
    <span className="flex items-center gap-3">
      <span className="rounded-control bg-neutral-tint p-2.5 text-neutral-ink max-sm:hidden">
        <Icon />
      </span>
      <span className="min-w-0">
        <UserText isOneLine className="font-semibold">
          {caseTitle(label)}
        </UserText>
        <span className="flex gap-1 text-caption whitespace-nowrap text-text-soft">
          {t(`target.${targetType}`)} · <UserText isOneLine>{personName(ownerName)}</UserText>
        </span>
      </span>
    </span>
  );
}
