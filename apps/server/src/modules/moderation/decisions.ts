import type { DecisionInput } from '@qaris/contract';
import { sql } from 'kysely';
import type { Clock } from '../../core/clock';
import type { Database, Tx } from '../../core/db/database';
import { found, Refusal } from '../../core/refusal';
import type { Chat } from '../chat/service';
import type { Listings } from '../listings/service';
import type { Media } from '../media/service';
import type { Notifications } from '../notifications/service';
import type { Ratings } from '../ratings/service';
import type { Requests } from '../requests/service';
import type { Users } from '../users/service';
import { ACTION_RULES } from './actions';
import { moderationNotice } from './notices';
import * as repository from './repository';

/** The modules whose records a decision changes. */
interface Targets {
  users: Users;
  listings: Listings;
  chat: Chat;
  requests: Requests;
  ratings: Ratings;
}

export class Decisions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly media: Media,
    private readonly notifications: Notifications,
    private readonly targets: Targets,
  ) {}

  decide(moderatorId: string, caseId: string, decision: DecisionInput): Promise<void> {
    const { action, reason, revision } = decision;
    const rule = ACTION_RULES[action];
    return this.db.transact(async (tx) => {
      const current = found(await repository.lockCase(tx, caseId));
      if (current.ownerId === moderatorId) throw new Refusal('own_content');
      const situation = await repository.findSituation(tx, current);
      if (current.revision !== revision || !rule.isPossible({ ...current, ...situation }))
        throw new Refusal('wrong_state');

      await this.enforce(tx, current, decision);
      const remainsHidden = action === 'unsuspend' && situation.targetState === 'hidden';
      await repository.updateCase(tx, caseId, {
        status: remainsHidden ? current.status : rule.leavesCase,
        revision: revision + 1,
        seq: sql`default`,
      });
      await repository.insertDecision(tx, {
        caseId,
        moderatorId,
        action,
        reason,
        createdAt: this.clock.now(),
      });
      // A reason for letting something stand is the moderator's own note, and may name a reporter.
      const reasonForOwner = rule.leavesCase === 'actioned' ? reason : null;
      if (current.ownerId)
        await this.notifications.tell(
          tx,
          [current.ownerId],
          moderationNotice(current, rule.tellsOwner, reasonForOwner),
        );
      if (current.status === 'open') await this.settleReports(tx, current, rule.leavesCase);
    });
  }

  forgetDeletedAccounts(tx: Tx): Promise<void> {
    return repository.deleteOrphans(tx);
  }

  private async enforce(
    tx: Tx,
    current: repository.CaseRow,
    { action, reason }: DecisionInput,
  ): Promise<void> {
    const isAwaitingReview = current.isAutoHidden && current.status === 'open';
    if (action === 'suspend' || action === 'unsuspend')
      await this.targets.users.setSuspension(
        tx,
        current.ownerId!,
        action === 'suspend' ? reason : null,
      );
    if (action === 'hide' || (action === 'suspend' && isAwaitingReview))
      await this.setHidden(tx, current, reason);
    if (action === 'unhide' || (action === 'dismiss' && isAwaitingReview))
      await this.setHidden(tx, current, null);
  }

  private async setHidden(
    tx: Tx,
    { targetType, targetId: id, ownerId }: repository.CaseRow,
    reason: string | null,
  ): Promise<void> {
    const { listings, chat, requests, ratings } = this.targets;
    const isHidden = reason !== null;
    if (targetType === 'listing')
      await (isHidden ? listings.hide(tx, id, reason) : listings.unhide(tx, id));
    if (targetType === 'rating') await ratings.setHidden(tx, id, isHidden);
    if (targetType === 'message') await chat.setHidden(tx, id, isHidden);
    if (targetType === 'request' && ownerId)
      await requests.change(tx, { id, ownerId }, { isHidden });
  }

  private async settleReports(
    tx: Tx,
    current: repository.CaseRow,
    result: 'actioned' | 'dismissed',
  ): Promise<void> {
    const reports = await repository.findReports(tx, current.id);
    // With its owner gone, the notice points at the case, so that no id of theirs is written anew.
    const subject = current.ownerId ? current : { ...current, refId: current.id };
    await this.notifications.tell(
      tx,
      reports.flatMap(({ reporterId }) => reporterId ?? []),
      moderationNotice(subject, `report_${result}`),
    );
    for (const { id } of reports) await this.media.clearPhotos(tx, id);
    await this.forgetDeletedAccounts(tx);
  }
}
