import type { Case } from '@qaris/contract';
import type { ReactNode } from 'react';
import { Link, type To } from 'react-router';
import { caseTitle, useT } from '@/shared/i18n';
import { Pill, UserText } from '@/shared/ui';
import { PaneSection } from './parts';

interface Props {
  cases: Case[];
  linkTo: (caseId: string) => To;
}

export function RelatedCases({ cases, linkTo }: Props): ReactNode {
  const t = useT();
  if (cases.length === 0) return null;
  return (
    <PaneSection title={t('caseFile.relatedCases')}>
      <ul>
        {cases.map(({ id, targetType, label }) => (
          <li key={id}>
            <Link
              to={linkTo(id)}
              className="flex min-h-target items-center gap-2 hover:text-brand-ink"
            >
              <Pill tone="neutral">{t(`target.${targetType}`)}</Pill>
              <UserText isOneLine className="underline underline-offset-4">
                {caseTitle(label)}
              </UserText>
            </Link>
          </li>
        ))}
      </ul>
    </PaneSection>
  );
}
