import type { Page, PageQuery, Rating, RatingInput } from '@qaris/contract';
import { sql, type NotNull } from 'kysely';
import type { Clock } from '../../core/clock';
import type { Database, Tx } from '../../core/db/database';
import { mapPage, newestFirst } from '../../core/db/paging';
import { Refusal } from '../../core/refusal';
import type { MediaLinks } from '../media/links';
import { PERSON_COLUMNS, toPerson } from '../users/person';
import type { Users } from '../users/service';
import { noBlockBetween } from '../visibility/conditions';

export class Ratings {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: MediaLinks,
    private readonly users: Users,
  ) {}

  /** Lets each of the two rate the other once, or change the rating that they gave before. */
  async recordDeal(tx: Tx, parties: [string, string]): Promise<void> {
    await sql`
      insert into ratings (rater_id, rater_status, rated_id)
      select rater.id, rater.status, rated.id from users as rater, users as rated
      where rater.id = any(${parties}) and rated.id = any(${parties}) and rater.id <> rated.id
      on conflict (rater_id, rated_id) do update set may_rate = true`.execute(tx);
  }

  async rate(
    raterId: string,
    ratedId: string,
    { stars, comment = null }: RatingInput,
  ): Promise<void> {
    await this.users.trader(raterId, ratedId);
    const rated = await this.db
      .updateTable('ratings')
      .set({ stars, comment, mayRate: false, ratedAt: this.clock.now(), seq: sql`default` })
      .where((eb) => eb.and({ raterId, ratedId, mayRate: true }))
      .returning('id')
      .executeTakeFirst();
    if (!rated) throw new Refusal('no_deal');
  }

  async received(
    viewerId: string | null,
    ratedId: string,
    paging: PageQuery,
  ): Promise<Page<Rating>> {
    await this.users.trader(viewerId, ratedId);
    const ratings = this.db
      .selectFrom('ratings')
      .innerJoin('users', 'users.id', 'raterId')
      .select(['ratings.id', 'stars', 'comment', 'ratedAt', ...PERSON_COLUMNS])
      .where((eb) => eb.and({ ratedId, isCounted: true }))
      .where(noBlockBetween(viewerId, 'raterId'))
      .$narrowType<{ stars: NotNull; ratedAt: NotNull }>();
    return mapPage(await newestFirst(ratings, 'seq', paging), (row) => ({
      ...row,
      rater: toPerson(row, this.links),
    }));
  }

  async setHidden(tx: Tx, id: string, isHidden: boolean): Promise<void> {
    await tx.updateTable('ratings').set({ isHidden }).where('id', '=', id).execute();
  }
}
