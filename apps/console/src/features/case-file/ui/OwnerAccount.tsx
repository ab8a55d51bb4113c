import type { CaseFile } from '@qaris/contract';
import { Ban, UserRound, UserRoundX } from 'lucide-react';
import type { ReactNode } from 'react';
import { cityName, formatDay, personName, useT } from '@/shared/i18n';
import { Notice, Pill, UserText } from '@/shared/ui';
import { PaneSection } from './parts';

export function OwnerAccount({ owner }: Pick<CaseFile, 'owner'>): ReactNode {
  const t = useT();
  if (!owner) {
    return (
      <PaneSection title={t('caseFile.account')}>
        <Notice tone="neutral" icon={UserRoundX}>
          {t('caseFile.ownerGone')}
        </Notice>
      </PaneSection>
    );
  }
  return (
    <PaneSection title={t('caseFile.account')}>
      <div className="flex items-center gap-3">
        <span className="grid size-target shrink-0 place-items-center overflow-hidden rounded-pill bg-neutral-tint text-neutral-ink">
          {owner.avatarUrl ? (
            <img src={owner.avatarUrl} alt="" className="size-target object-cover" />
          ) : (
            <UserRound />
          )}
        </span>
        <div className="min-w-0 flex-1">
          <UserText className="font-semibold">{personName(owner.displayName)}</UserText>
          <p className="text-caption text-text-soft">
            {owner.city && `${cityName(owner.city)} · `}
            {t('caseFile.joined', { day: formatDay(owner.createdAt) })}
          </p>
        </div>
        <Pill tone={owner.status === 'active' ? 'success' : 'danger'}>
          {t(`caseFile.${owner.status}`)}
        </Pill>
      </div>
      {owner.suspensionReason && (
        <Notice tone="danger" icon={Ban}>
          <p className="font-semibold">{t('caseFile.suspensionReason')}</p>
          <UserText>{owner.suspensionReason}</UserText>
        </Notice>
      )}
    </PaneSection>
  );
}
