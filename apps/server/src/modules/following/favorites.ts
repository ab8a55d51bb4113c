import type { Favorite, Page, PageQuery } from '@qaris/contract';
import type { Clock } from '../../core/clock';
import type { Database } from '../../core/db/database';
import { mapPage, newestFirst } from '../../core/db/paging';
import { Refusal } from '../../core/refusal';
import type { Catalogue } from '../listings/catalogue';
import { noBlockBetween } from '../visibility/conditions';

/** The phone holds every saved id, so that no list has to ask which of its rows are saved. */
const MOST_SAVED = 1000;

export class Favorites {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly catalogue: Catalogue,
  ) {}

  async ids(userId: string): Promise<string[]> {
    const rows = await this.db
      .selectFrom('favorites')
      .select('listingId')
      .where('userId', '=', userId)
      .execute();
    return rows.map(({ listingId }) => listingId);
  }

  async list(userId: string, paging: PageQuery): Promise<Page<Favorite>> {
    const saved = this.db
      .selectFrom('favorites')
      .innerJoin('listings', 'listings.id', 'listingId')
      .select(['listings.id', 'favorites.createdAt'])
      .where('userId', '=', userId)
      .where(noBlockBetween(userId, 'ownerId'));
    const page = await newestFirst(saved, 'favorites.seq', paging);
    const cards = await this.catalogue.cardsById(
      userId,
      page.items.map(({ id }) => id),
    );
    return mapPage(page, (row) => ({ ...row, listing: cards.get(row.id) ?? null }));
  }

  async add(userId: string, listingId: string): Promise<void> {
    await this.catalogue.get(userId, listingId);
    if ((await this.ids(userId)).length >= MOST_SAVED) throw new Refusal('list_full');
    await this.db
      .insertInto('favorites')
      .values({ userId, listingId, createdAt: this.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  async remove(userId: string, listingId: string): Promise<void> {
    await this.db
      .deleteFrom('favorites')
      .where((eb) => eb.and({ userId, listingId }))
      .execute();
  }
}
