import type { ListingCard } from '@qaris/contract';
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
  'listings.createdAt',
  sql<string>`listings.photo_ids[1]`.as('coverId'),
  sql<number>`cardinality(listings.photo_ids)`.as('photoCount'),
] as const;

export interface CardRow extends Omit<ListingCard, 'thumbnailUrl'> {
  coverId: string;
}

export function toCard<Row extends CardRow>(row: Row, links: MediaLinks): Row & ListingCard {
  return Object.assign(row, { thumbnailUrl: links.lasting(row.coverId).thumbnailUrl });
}
