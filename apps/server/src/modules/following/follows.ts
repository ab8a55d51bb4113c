import type { Page, PageQuery, Person } from '@qaris/contract';
import type { CategoryId } from '@qaris/market';
import { sql } from 'kysely';
import type { Clock } from '../../core/clock';
import type { Database, Db } from '../../core/db/database';
import { mapPage, newestFirst } from '../../core/db/paging';
import { Refusal } from '../../core/refusal';
import type { MediaLinks } from '../media/links';
import { PERSON_COLUMNS, toPerson } from '../users/person';
import type { Users } from '../users/service';
import { listedFor, personVisibleTo } from '../visibility/conditions';

const MOST_FOLLOWED = 500;

export class Follows {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: MediaLinks,
    private readonly users: Users,
  ) {}

  async ids(followerId: string): Promise<string[]> {
    const rows = await this.db
      .selectFrom('follows')
      .select('sellerId')
      .where('followerId', '=', followerId)
      .execute();
    return rows.map(({ sellerId }) => sellerId);
  }

  async list(followerId: string, paging: PageQuery): Promise<Page<Person>> {
    const sellers = this.db
      .selectFrom('follows')
      .innerJoin('users', 'users.id', 'sellerId')
      .select(PERSON_COLUMNS)
      .where('followerId', '=', followerId)
      .where(personVisibleTo(followerId));
    return mapPage(await newestFirst(sellers, 'follows.seq', paging), (row) =>
      toPerson(row, this.links),
    );
  }

  async add(followerId: string, sellerId: string): Promise<void> {
    if (followerId === sellerId) throw new Refusal('own_content');
    await this.users.trader(followerId, sellerId);
    if ((await this.ids(followerId)).length >= MOST_FOLLOWED) throw new Refusal('list_full');
    await this.db
      .insertInto('follows')
      .values({ followerId, sellerId, createdAt: this.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  async remove(followerId: string, sellerId: string, db: Db = this.db): Promise<void> {
    await db
      .deleteFrom('follows')
      .where((eb) => eb.and({ followerId, sellerId }))
      .execute();
  }

  /** A tie goes to the category with the newest listing. */
  async interest(followerId: string): Promise<CategoryId | null> {
    const top = await this.db
      .selectFrom('follows')
      .innerJoin('listings', 'ownerId', 'sellerId')
      .select('categoryId')
      .where('followerId', '=', followerId)
      .where(listedFor(followerId))
      .groupBy('categoryId')
      .orderBy(sql`count(*) desc, max(listings.seq) desc`)
      .executeTakeFirst();
    return top?.categoryId ?? null;
  }
}
