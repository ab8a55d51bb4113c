import { onlySet, type ListingFilters, type SavedSearch } from '@qaris/contract';
import { sql } from 'kysely';
import type { Clock } from '../../core/clock';
import type { Database } from '../../core/db/database';
import { found, Refusal } from '../../core/refusal';
import { criteriaOf } from '../listings/filters';
import { lockUser } from '../users/repository';

const MOST_SAVED = 20;

export class SavedSearches {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  list(userId: string): Promise<SavedSearch[]> {
    return this.db
      .selectFrom('savedSearches')
      .select(['id', 'filters', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc')
      .execute();
  }

  /** Saving the same filters again returns the first. */
  save(userId: string, filters: ListingFilters): Promise<SavedSearch> {
    return this.db.transact(async (tx) => {
      await lockUser(tx, userId);
      const saved = await tx
        .insertInto('savedSearches')
        .values({
          ...criteriaOf(filters),
          userId,
          filters: onlySet(filters),
          createdAt: this.clock.now(),
        })
        .onConflict((conflict) => conflict.columns(['userId', 'filters']).doUpdateSet({ userId }))
        .returning(['id', 'filters', 'createdAt'])
        .executeTakeFirstOrThrow();
      const { count } = await tx
        .selectFrom('savedSearches')
        .select(sql<number>`count(*)::int`.as('count'))
        .where('userId', '=', userId)
        .executeTakeFirstOrThrow();
      if (count > MOST_SAVED) throw new Refusal('list_full');
      return saved;
    });
  }

  async remove(userId: string, id: string): Promise<void> {
    found(
      await this.db
        .deleteFrom('savedSearches')
        .where((eb) => eb.and({ id, userId }))
        .returning('id')
        .executeTakeFirst(),
    );
  }
}
