import { randomUUID } from 'node:crypto';
import type { Report, ReportInput } from '@qaris/contract';
import { fold } from '@qaris/market';
import type { Clock } from '../../core/clock';
import type { Database, Tx } from '../../core/db/database';
import { queueJob } from '../../core/jobs';
import type { DailyQuotas, Quota } from '../../core/quotas';
import { Refusal } from '../../core/refusal';
import type { Listings } from '../listings/service';
import type { Media } from '../media/service';
import type { Notifications } from '../notifications/service';
import { GATHER, photoIdsIn } from './evidence';
import { moderationNotice } from './notices';
import * as repository from './repository';

const DAILY_REPORTS: Quota = { name: 'reports', perDay: 20, refusal: 'daily_limit' };
const REPORTS_THAT_HIDE = 3;
const LONGEST_LABEL = 80;

export class Reports {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly quotas: DailyQuotas,
    private readonly media: Media,
    private readonly notifications: Notifications,
    private readonly listings: Listings,
  ) {}

  /** A second report from the same person, while their first is open, returns the first. */
  file(reporterId: string, { targetType, targetId, reason, note }: ReportInput): Promise<Report> {
    return this.db.transact(async (tx) => {
      const { ownerId, refId, snapshot, changedAt } = await GATHER[targetType](
        tx,
        targetId,
        reporterId,
      );
      if (ownerId === reporterId) throw new Refusal('own_content');
      if (changedAt && (await repository.wasDismissedSince(tx, reporterId, targetId, changedAt)))
        throw new Refusal('already_reviewed');

      const createdAt = this.clock.now();
      const { title: ownerName } = (await GATHER.user(tx, ownerId, reporterId)).snapshot;
      const label = [...(snapshot.title || snapshot.text)].slice(0, LONGEST_LABEL).join('');
      const searchText = fold(
        [snapshot.title, snapshot.text, ...snapshot.details, ownerName].join(' '),
      );
      const open = await repository.openCase(tx, {
        targetType,
        targetId,
        refId,
        ownerId,
        label,
        searchText: targetId,
        createdAt,
      });
      const earlier = await repository.findReports(tx, open.id);

      let report = earlier.find((other) => other.reporterId === reporterId);
      if (!report) {
        await this.quotas.spend(tx, DAILY_REPORTS, reporterId);
        report = await repository.insertReport(tx, {
          id: randomUUID(),
          caseId: open.id,
          reporterId,
          reason,
          note,
          snapshot,
          createdAt,
        });
        await repository.updateCase(tx, open.id, {
          searchText: `${open.searchText} ${searchText}`,
          // Invalidates any decision that was started before this report could be read.
          revision: earlier.length > 0 ? open.revision + 1 : open.revision,
        });
        if (
          targetType === 'listing' &&
          earlier.length + 1 >= REPORTS_THAT_HIDE &&
          !open.isAutoHidden
        )
          await this.autoHide(tx, open, ownerId);
        await this.media.keepAsEvidence(tx, report.id, photoIdsIn(snapshot));
      }
      return { ...report, reporterId, targetType, targetId, status: 'open' };
    });
  }

  private async autoHide(tx: Tx, open: repository.CaseRow, ownerId: string): Promise<void> {
    await this.listings.hide(tx, open.targetId, null);
    await repository.updateCase(tx, open.id, { isAutoHidden: true });
    await this.notifications.tell(tx, [ownerId], moderationNotice(open, 'auto_hidden'));
    for (const { id } of await tx
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'moderator')
      .execute()) {
      await queueJob(tx, 'mailModerator', { caseId: open.id, moderatorId: id });
    }
  }
}
