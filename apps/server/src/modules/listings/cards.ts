import type { ListingCard } from '@qaris/contract';
import type { Instant } from '@qaris/market';
import { sql } from 'kysely';
import type { MediaLinks } from '../media/links';

/** What a query on `listings` selects to show a listing in a list. */
export const CARD_COLUMNS = [
  'listings.id',
  'listings.ownerId',
  'listings.categoryId',
  'listings.dealKind',
  'listings.type',
  'listings.title',
  'listings.priceSar',
  'listings.ratePeriod',
  'listings.city',
  'listings.specs',
  'listings.route',
  'listings.status',
  'listings.hiddenReason',
  // Formatted in SQL: parsing these timestamps in Node took 6% of the feed's CPU time.
  sql<Instant>`to_char(listings.created_at at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as(
    'createdAt',
  ),
  sql<string>`listings.photo_ids[1]`.as('coverId'),
  sql<number>`cardinality(listings.photo_ids)`.as('photoCount'),
] as const;

export interface CardRow extends Omit<ListingCard, 'thumbnailUrl'> {
  coverId: string;
}

/** Mutates `row`, because a spread copy is several times slower to serialize. */
export function toCard<Row extends CardRow>(row: Row, links: MediaLinks): Row & ListingCard {
  return Object.assign(row, { thumbnailUrl: links.lasting(row.coverId).thumbnailUrl });
}
