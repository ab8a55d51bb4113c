import type { ModerationAction, ModerationOutcome } from '@qaris/contract';
import type { CaseRow, Situation } from './repository';

interface ActionRule {
  isPossible: (state: CaseRow & Situation) => boolean;
  leavesCase: 'actioned' | 'dismissed';
  tellsOwner: ModerationOutcome;
}

export const ACTION_RULES: Record<ModerationAction, ActionRule> = {
  dismiss: {
    isPossible: ({ status }) => status === 'open',
    leavesCase: 'dismissed',
    tellsOwner: 'cleared',
  },
  hide: {
    // Hiding what the reports have already hidden confirms it.
    isPossible: ({ targetType, targetState, status }) =>
      targetType !== 'user' && (status === 'open' || targetState === 'visible'),
    leavesCase: 'actioned',
    tellsOwner: 'hidden',
  },
  unhide: {
    isPossible: ({ status, targetState }) => status !== 'open' && targetState === 'hidden',
    leavesCase: 'dismissed',
    tellsOwner: 'cleared',
  },
  suspend: {
    isPossible: ({ status, ownerStatus }) =>
      ownerStatus === 'active' || (ownerStatus === 'suspended' && status === 'open'),
    leavesCase: 'actioned',
    tellsOwner: 'suspended',
  },
  unsuspend: {
    isPossible: ({ status, ownerStatus }) => status !== 'open' && ownerStatus === 'suspended',
    leavesCase: 'dismissed',
    tellsOwner: 'unsuspended',
  },
};
