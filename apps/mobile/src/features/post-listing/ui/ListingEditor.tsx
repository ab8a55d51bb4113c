import type { Listing } from '@qaris/contract';
import { useState, type ReactNode } from 'react';
import { useMember } from '@/entities/session';
import { useDevice } from '@/shared/device';
import { confirmDiscardDraft } from '@/shared/form';
import { openDraft } from '../model/drafts';
import { DraftSteps } from './DraftSteps';

/** Writes a new listing, or changes the given one, carrying on from its draft if there is one. */
export function ListingEditor({ listing }: { listing?: Listing }): ReactNode {
  const device = useDevice();
  const me = useMember();
  const [draft, setDraft] = useState(() => openDraft(device, me, listing));

  function resetDraft(): void {
    draft.discard();
    setDraft(openDraft(device, me, listing));
  }

  return (
    <DraftSteps
      key={draft.initial.id}
      draft={draft}
      listing={listing}
      onStartOver={() => confirmDiscardDraft(resetDraft)}
    />
  );
}
