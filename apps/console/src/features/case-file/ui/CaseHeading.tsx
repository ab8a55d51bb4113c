import type { CaseFile } from '@qaris/contract';
import type { ReactNode } from 'react';
import { caseTitle, useT } from '@/shared/i18n';
import { CaseStatusPill, Pill, UserText } from '@/shared/ui';

export function CaseHeading({ file }: { file: CaseFile }): ReactNode {
  const t = useT();
  const statusSaysHidden = file.status === 'open' && file.isAutoHidden;
  return (
    <div aria-live="polite" className="space-y-1 border-b px-4 py-3">
      <h2 className="text-heading font-bold">
        <UserText isOneLine>{caseTitle(file.label)}</UserText>
      </h2>
      <div className="flex flex-wrap gap-1.5">
        <Pill tone="neutral">{t(`target.${file.targetType}`)}</Pill>
        <CaseStatusPill {...file} />
        {file.targetState === 'hidden' && !statusSaysHidden && (
          <Pill tone="danger">{t('caseFile.targetHidden')}</Pill>
        )}
        {file.targetState === 'deleted' && (
          <Pill tone="neutral">{t('caseFile.targetDeleted')}</Pill>
        )}
        {file.owner?.status === 'suspended' && (
          <Pill tone="danger">{t('caseFile.ownerSuspended')}</Pill>
        )}
        {[...new Set(file.reasons)].map((reason) => (
          <Pill key={reason} tone="brand">
            {t(`reportReason.${reason}`)}
          </Pill>
        ))}
      </div>
    </div>
  );
}
