import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, type To } from 'react-router';
import { useT } from '@/shared/i18n';
import { Card } from '@/shared/ui';

/** A card beside the list, or on a narrow screen the whole page, with a way back. */
export function PaneFrame({ backTo, children }: { backTo: To; children: ReactNode }): ReactNode {
  const t = useT();
  return (
    <Card
      role="region"
      aria-label={t('caseFile.title')}
      className="flex w-full flex-col overflow-hidden max-lg:rounded-none max-lg:border-0 lg:w-[38%] lg:min-w-96"
    >
      <Link
        to={backTo}
        className="flex min-h-field items-center gap-2 border-b px-4 font-semibold -outline-offset-2 lg:hidden"
      >
        <ArrowLeft className="rtl:-scale-x-100" />
        {t('caseFile.back')}
      </Link>
      {children}
    </Card>
  );
}
