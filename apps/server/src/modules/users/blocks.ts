import type { Page, PageQuery, Person } from '@qaris/contract';
import type { Clock } from '../../core/clock';
import { afterCommit, type Database, type Tx } from '../../core/db/database';
import { mapPage, newestFirst } from '../../core/db/paging';
import type { Realtime } from '../../core/realtime/realtime';
import { found, Refusal } from '../../core/refusal';
import type { MediaLinks } from '../media/links';
import { PERSON_COLUMNS, toPerson } from './person';
import { findUser } from './repository';

export class Blocks {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: MediaLinks,
    private readonly realtime: Realtime,
  ) {}

  async list(blockerId: string, paging: PageQuery): Promise<Page<Person>> {
    const blocked = this.db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blockedId')
      .select(PERSON_COLUMNS)
      .where('blockerId', '=', blockerId);
    return mapPage(await newestFirst(blocked, 'blocks.seq', paging), (row) =>
      toPerson(row, this.links),
    );
  }

  async add(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
    if (blockerId === blockedId) throw new Refusal('own_content');
    found(await findUser(tx, blockedId));
    const added = await tx
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: this.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('seq')
      .executeTakeFirst();
    if (added) afterCommit(tx, () => this.tellBoth(blockerId, blockedId, true));
  }

  async remove(blockerId: string, blockedId: string): Promise<void> {
    const removed = await this.db
      .deleteFrom('blocks')
      .where((eb) => eb.and({ blockerId, blockedId }))
      .returning('seq')
      .executeTakeFirst();
    if (!removed) return;
    const theirs = await this.db
      .selectFrom('blocks')
      .select('seq')
      .where((eb) => eb.and({ blockerId: blockedId, blockedId: blockerId }))
      .executeTakeFirst();
    this.tellBoth(blockerId, blockedId, theirs !== undefined);
  }

  private tellBoth(first: string, second: string, isBlocked: boolean): void {
    this.realtime.tell([first], 'block:changed', { userId: second, isBlocked });
    this.realtime.tell([second], 'block:changed', { userId: first, isBlocked });
  }
}
