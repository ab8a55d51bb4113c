import { Lock, Send, UserRoundX } from 'lucide-react';
import type { ReactNode } from 'react';
import { currentLanguage, useT } from '@/shared/i18n';
import { Notice } from '@/shared/ui';
import { isReasonSentToOwner, type Proposal } from '../model/proposal';

/** Says who will read the reason. */
export function ReadersNotice({ file, action }: Proposal): ReactNode {
  const t = useT();
  if (!file.owner) {
    return (
      <Notice tone="neutral" icon={UserRoundX}>
        {t('decision.keptNowhere')}
      </Notice>
    );
  }
  if (isReasonSentToOwner(action)) {
    return (
      <Notice tone="warning" icon={Send}>
        {t('decision.readByOwner')}
        {file.owner.language !== currentLanguage() && (
          <p className="font-semibold">{t(`ownerLanguage.${file.owner.language}`)}</p>
        )}
      </Notice>
    );
  }
  return (
    <Notice tone="neutral" icon={Lock}>
      {t('decision.keptInLog')}
    </Notice>
  );
}
