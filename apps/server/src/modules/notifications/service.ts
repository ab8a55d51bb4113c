import { randomUUID } from 'node:crypto';
import type { Badges, Notification, NotificationType, Page, PageQuery } from '@qaris/contract';
import { DAY, later } from '@qaris/market';
import { sql } from 'kysely';
import type { Clock } from '../../core/clock';
import { afterCommit, type Database, type Db, type Tx } from '../../core/db/database';
import type { Realtime } from '../../core/realtime/realtime';
import { findBadges } from './badges';
import * as repository from './repository';

const KEPT_FOR = 90 * DAY;

export class Notifications {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
  ) {}

  /** Stores the notice for each reader, and shows it in their open apps once committed. Returns who was told. */
  async tell(
    tx: Tx,
    readers: string[] | repository.Readers,
    notice: repository.Notice,
  ): Promise<string[]> {
    const id = randomUUID();
    const query = Array.isArray(readers) ? sql`unnest(${readers}::uuid[])` : readers;
    const userIds = await repository.insertFor(tx, query, {
      ...notice,
      id,
      createdAt: this.clock.now(),
    });
    const shown = userIds[0] && (await repository.findRecent(tx, userIds[0], id));
    if (shown) afterCommit(tx, () => this.realtime.tell(userIds, 'notification:new', shown));
    return userIds;
  }

  muted(userId: string): Promise<NotificationType[]> {
    return repository.findMuted(this.db, userId);
  }

  mute(userId: string, types: NotificationType[]): Promise<void> {
    return this.db.transact((tx) => repository.replaceMuted(tx, userId, types));
  }

  list(userId: string, paging: PageQuery): Promise<Page<Notification>> {
    return repository.findPage(this.db, { userId }, paging);
  }

  async badges(userId: string): Promise<Badges> {
    return (await findBadges(this.db, { userId }))[0]!;
  }

  /** Marks one, those about one record, or all. */
  markRead(
    userId: string,
    which: { id?: string; refId?: string },
    db: Db = this.db,
  ): Promise<void> {
    return repository.markRead(db, userId, which);
  }

  forgetAbout(tx: Tx, userId: string): Promise<void> {
    return repository.deleteAbout(tx, userId);
  }

  forgetOld(): Promise<void> {
    return repository.deleteBefore(this.db, later(this.clock.now(), -KEPT_FOR));
  }
}
