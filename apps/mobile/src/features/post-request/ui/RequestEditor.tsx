import type { RequestType } from '@qaris/market';
import { useState, type ReactNode } from 'react';
import { confirmDiscardDraft } from '@/shared/form';
import { discardRequestDraft } from '../model/request-drafts';
import { RequestForm } from './RequestForm';

/** Hosts the request form, and remounts it when its draft is discarded. */
export function RequestEditor({ initialType }: { initialType: RequestType }): ReactNode {
  const [resetCount, setResetCount] = useState(0);

  function resetDraft(): void {
    discardRequestDraft(initialType);
    setResetCount(resetCount + 1);
  }

  return (
    <RequestForm
      key={resetCount}
      initialType={initialType}
      onReset={() => confirmDiscardDraft(resetDraft)}
    />
  );
}
