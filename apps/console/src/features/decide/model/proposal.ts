import type { CaseFile, ModerationAction } from '@qaris/contract';
import type { Language } from '@qaris/market';
import { currentLanguage } from '@/shared/i18n';
import { BY_MISTAKE } from './usual-reasons';

/** A decision that awaits confirming. It holds the case as the moderator saw it when they began. */
export interface Proposal {
  file: CaseFile;
  action: ModerationAction;
  reason: string;
}

export function isReasonSentToOwner(action: ModerationAction): boolean {
  return action === 'hide' || action === 'suspend';
}

/** The language of whoever will read the reason: the owner, or else the moderator. */
export function getReasonLanguage({ file: { owner }, action }: Proposal): Language {
  return owner && isReasonSentToOwner(action) ? owner.language : currentLanguage();
}

/** The decision that takes a saved one back, if there is one. */
export function undoOf({ file, action }: Proposal): Proposal | null {
  // With its owner gone, the case is deleted by the decision.
  if (!file.owner) return null;
  const undo = {
    file: { ...file, status: 'actioned', revision: file.revision + 1 },
    reason: BY_MISTAKE[currentLanguage()],
  } as const;
  if (action === 'hide' && file.targetState !== 'deleted') return { ...undo, action: 'unhide' };
  // A suspension that already stood was another case's, and is not this one's to take back.
  if (action === 'suspend' && file.owner.status === 'active')
    return { ...undo, action: 'unsuspend' };
  return null;
}
