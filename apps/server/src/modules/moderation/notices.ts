import type { ModerationOutcome } from '@qaris/contract';
import type { Notice } from '../notifications/repository';
import type { CaseRow } from './repository';

/** It has no actor, so it can name neither a reporter nor a moderator. */
export function moderationNotice(
  { targetType, refId }: CaseRow,
  outcome: ModerationOutcome,
  reason: string | null = null,
): Notice {
  return {
    type: 'moderation',
    refId,
    listingId: targetType === 'listing' ? refId : undefined,
    moderation: { targetType, outcome, reason },
  };
}
