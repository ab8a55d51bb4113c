import type { CaseFile, ModerationAction } from '@qaris/contract';
import type { ToneName } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { Link, type To } from 'react-router';
import { caseTitle, personName, useT } from '@/shared/i18n';
import { Pill, UserText } from '@/shared/ui';
import { Byline, PaneSection } from './parts';

const ACTION_TONES: Record<ModerationAction, ToneName> = {
  dismiss: 'neutral',
  hide: 'brand',
  unhide: 'success',
  suspend: 'danger',
  unsuspend: 'success',
};

interface Props {
  file: CaseFile;
  linkTo: (caseId: string) => To;
}

export function History({ file: { id, history }, linkTo }: Props): ReactNode {
  const t = useT();
  return (
    <PaneSection title={t('caseFile.history')}>
      {history.length === 0 ? (
        <p className="text-text-soft">{t('caseFile.noHistory')}</p>
      ) : (
        <ol className="space-y-3">
          {history.map(({ caseId, caseLabel, action, reason, moderatorName, createdAt }) => (
            <li key={`${caseId} ${createdAt}`} className="space-y-1 border-s-2 ps-3">
              <div className="flex items-center gap-2 text-text-soft">
                <Pill tone={ACTION_TONES[action]}>{t(`actionDone.${action}`)}</Pill>
                {caseId === id ? (
                  t('caseFile.thisCase')
                ) : (
                  <Link to={linkTo(caseId)} className="-my-3 min-w-0 py-3 hover:text-brand-ink">
                    <UserText isOneLine className="underline underline-offset-4">
                      {caseTitle(caseLabel)}
                    </UserText>
                  </Link>
                )}
              </div>
              <UserText>{reason}</UserText>
              <Byline name={personName(moderatorName)} at={createdAt} />
            </li>
          ))}
        </ol>
      )}
    </PaneSection>
  );
}
