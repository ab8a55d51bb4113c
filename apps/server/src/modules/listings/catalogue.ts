import type {
  Category,
  Listing,
  ListingCard,
  ListingSearch,
  OwnListing,
  OwnListingsQuery,
  Page,
  PriceGuide,
  PriceGuideQuery,
} from '@qaris/contract';
import { CATEGORIES, CATEGORY_IDS } from '@qaris/market';
import type { Database } from '../../core/db/database';
import { mapPage } from '../../core/db/paging';
import { found } from '../../core/refusal';
import type { MediaLinks } from '../media/links';
import { toTrader } from '../users/person';
import { toCard } from './cards';
import { priceGuide } from './price-guide';
import * as repository from './repository';
import { searchListings } from './search';

/** Reads listings as a given viewer may see them. */
export class Catalogue {
  constructor(
    private readonly db: Database,
    private readonly links: MediaLinks,
  ) {}

  async categories(): Promise<Page<Category>> {
    const counts = await repository.findCounts(this.db, {});
    const items = CATEGORY_IDS.map((id) => ({
      id,
      kind: id,
      nameAr: CATEGORIES[id].nameAr,
      nameEn: CATEGORIES[id].nameEn,
      activeCount: counts.find(({ categoryId }) => categoryId === id)?.activeCount ?? 0,
    }));
    return { items, nextCursor: null };
  }

  async search(viewerId: string | null, search: ListingSearch): Promise<Page<ListingCard>> {
    return mapPage(await searchListings(this.db, viewerId, search), (row) =>
      toCard(row, this.links),
    );
  }

  priceGuide(viewerId: string | null, like: PriceGuideQuery): Promise<PriceGuide | null> {
    return priceGuide(this.db, viewerId, like);
  }

  async own(ownerId: string, query: OwnListingsQuery): Promise<Page<OwnListing>> {
    return mapPage(await repository.findOwn(this.db, ownerId, query), (row) =>
      toCard(row, this.links),
    );
  }

  /** Those that the viewer cannot open are missing from the result. */
  async cardsById(
    viewerId: string,
    ids: (string | null)[],
  ): Promise<Map<string | null, ListingCard>> {
    const rows = await repository.findCards(this.db, { ids, viewerId });
    return new Map(rows.map((row) => [row.id, toCard(row, this.links)]));
  }

  async get(viewerId: string | null, id: string): Promise<Listing> {
    const row = found((await repository.findListing(this.db, { id, viewerId }))[0]);
    return Object.assign(toCard(row, this.links), {
      photos: row.photoIds.map((photoId) => this.links.lasting(photoId).url),
      seller: toTrader(row, this.links),
    });
  }
}
