import type { CaseFile } from '@qaris/contract';
import { FileX } from 'lucide-react';
import type { ReactNode } from 'react';
import type { To } from 'react-router';
import { isFailure } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { EmptyState, LoadFailure, Skeleton } from '@/shared/ui';
import { useCaseFile } from '../api/queries';
import { listVersions } from '../model/versions';
import { CaseHeading } from './CaseHeading';
import { Evidence } from './Evidence';
import { History } from './History';
import { OwnerAccount } from './OwnerAccount';
import { RelatedCases } from './RelatedCases';
import { ReportList } from './ReportList';
import { Scroller } from './Scroller';

interface Props {
  caseId: string;
  linkTo: (caseId: string) => To;
  renderActions: (file: CaseFile) => ReactNode;
}

export function CasePaneSkeleton(): ReactNode {
  return <Skeleton blocks={['h-7 w-2/3', 'h-5 w-1/3', 'h-40', 'h-16', 'h-16']} />;
}

export function CasePane({ caseId, linkTo, renderActions }: Props): ReactNode {
  const t = useT();
  const { data: file, error, refetch } = useCaseFile(caseId);
  if (isFailure(error, 'not_found'))
    return <EmptyState icon={FileX} title={t('caseFile.gone')} hint={t('caseFile.goneHint')} />;
  if (!file && error) return <LoadFailure error={error} onRetry={refetch} />;
  if (!file) return <CasePaneSkeleton />;

  const versions = listVersions(file);
  return (
    <>
      <CaseHeading file={file} />
      <Scroller key={file.id}>
        {/* A decided case loses a report when the reporter's account is deleted. */}
        {versions.length > 0 && <Evidence versions={versions} ownerName={file.ownerName} />}
        <ReportList reports={file.reports} versions={versions} />
        <OwnerAccount owner={file.owner} />
        <RelatedCases cases={file.relatedCases} linkTo={linkTo} />
        {file.owner && <History file={file} linkTo={linkTo} />}
      </Scroller>
      <div className="border-t p-3">{renderActions(file)}</div>
    </>
  );
}
