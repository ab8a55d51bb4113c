import type { RequestType } from '@qaris/market';
import { useState, type ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { askToConfirm } from '@/shared/ui';
import { discardRequestDraft } from '../model/request-drafts';
import { RequestForm } from './RequestForm';

/** Hosts the request form, and remounts it when its draft is discarded. */
export function RequestEditor({ initialType }: { initialType: RequestType }): ReactNode {
  const t = useT();
  const [resetCount, setResetCount] = useState(0);

  function confirmReset(): void {
    askToConfirm({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('post.startOverQuestion'),
      text: t('post.startOverHint'),
      confirmLabel: t('post.startOver'),
      onConfirm() {
        discardRequestDraft(initialType);
        setResetCount(resetCount + 1);
      },
    });
  }

  return <RequestForm key={resetCount} initialType={initialType} onReset={confirmReset} />;
}
