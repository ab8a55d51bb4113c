import type { CaseFile } from '@qaris/contract';
import type { ReactNode } from 'react';
import { personName, useT } from '@/shared/i18n';
import { Pill, UserText } from '@/shared/ui';
import type { Version } from '../model/versions';
import { Byline, PaneSection } from './parts';

interface Props {
  reports: CaseFile['reports'];
  versions: Version[];
}

export function ReportList({ reports, versions }: Props): ReactNode {
  const t = useT();
  const versionSeenBy = (id: string): number =>
    versions.find(({ reportIds }) => reportIds.includes(id))!.number;
  const reportedVersionCount = versions.filter(({ reportIds }) => reportIds.length > 0).length;
  return (
    <PaneSection title={t('caseFile.reports', { number: reports.length })}>
      <ul className="space-y-3">
        {reports.map(({ id, reason, note, reporterName, createdAt }) => (
          <li key={id} className="space-y-1">
            <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
              <Pill tone="brand">{t(`reportReason.${reason}`)}</Pill>
              {reportedVersionCount > 1 && (
                <Pill tone="neutral">{t('caseFile.version', { number: versionSeenBy(id) })}</Pill>
              )}
              <Byline name={personName(reporterName)} at={createdAt} />
            </div>
            {note && <UserText>{note}</UserText>}
          </li>
        ))}
      </ul>
    </PaneSection>
  );
}
