import type { Listing } from '@qaris/contract';
import { useState, type ReactNode } from 'react';
import { useMember } from '@/entities/session';
import { useDevice } from '@/shared/device';
import { useT } from '@/shared/i18n';
import { askToConfirm } from '@/shared/ui';
import { openDraft } from '../model/drafts';
import { DraftSteps } from './DraftSteps';

/** Writes a new listing, or changes the given one, carrying on from its draft if there is one. */
export function ListingEditor({ listing }: { listing?: Listing }): ReactNode {
  const t = useT();
  const device = useDevice();
  const me = useMember();
  const [draft, setDraft] = useState(() => openDraft(device, me, listing));

  function askToStartOver(): void {
    askToConfirm({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('post.startOverQuestion'),
      text: t('post.startOverHint'),
      confirmLabel: t('post.startOver'),
      onConfirm() {
        draft.discard();
        setDraft(openDraft(device, me, listing));
      },
    });
  }

  return (
    <DraftSteps
      key={draft.initial.id}
      draft={draft}
      listing={listing}
      onStartOver={askToStartOver}
    />
  );
}
