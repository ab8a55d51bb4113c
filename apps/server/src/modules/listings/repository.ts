import type { ListingInput, OwnListing, OwnListingsQuery, Page } from '@qaris/contract';
import { listingWords, makeKey, type ListingStatus, type Money } from '@qaris/market';
import { sql, type Insertable, type Selectable, type Updateable, type UpdateObject } from 'kysely';
import type { Db, Tx } from '../../core/db/database';
import { newestFirst } from '../../core/db/paging';
import { prepared, type Slots } from '../../core/db/prepared';
import type { Tables } from '../../core/db/tables';
import { traderColumns } from '../users/person';
import { readableBy } from '../visibility/conditions';
import { CARD_COLUMNS, type CardRow } from './cards';

export type ListingRow = Selectable<Tables['listings']>;
type Content = Omit<ListingInput, 'photos' | 'draftId'> & Pick<ListingRow, 'makeKey' | 'words'>;

/** The columns that hold what the owner wrote, with those that are derived from it for finding. */
export function contentColumns({
  photos: _photos,
  draftId: _draftId,
  ...content
}: ListingInput): Content {
  return {
    ...content,
    makeKey: content.specs.make ? makeKey(content.specs.make) : null,
    // Index words hold only letters and digits, so this is a valid tsvector as it stands.
    words: listingWords(content).join(' '),
  };
}

export async function insertListing(
  tx: Tx,
  listing: Insertable<Tables['listings']>,
): Promise<void> {
  await tx.insertInto('listings').values(listing).execute();
}

export async function recordPosting(
  tx: Tx,
  userId: string,
  { categoryId, city }: ListingInput,
): Promise<void> {
  await tx
    .insertInto('postingHistory')
    .values({ userId, categoryId, city })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findByDraft(
  tx: Tx,
  ownerId: string,
  draftId: string,
): Promise<{ id: string } | undefined> {
  return tx
    .selectFrom('listings')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('draftId', '=', draftId)
    .executeTakeFirst();
}

export function lockListing(tx: Tx, id: string, viewerId: string): Promise<ListingRow | undefined> {
  return tx
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', id)
    .where(readableBy(viewerId))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateListing(
  tx: Tx,
  id: string,
  changes: Updateable<Tables['listings']>,
): Promise<void> {
  await tx.updateTable('listings').set(changes).where('id', '=', id).execute();
}

/** Does nothing to a listing that is in none of these statuses. */
export async function updateIfIn(
  tx: Tx,
  id: string,
  statuses: ListingStatus[],
  changes: UpdateObject<Tables, 'listings'>,
): Promise<void> {
  await tx
    .updateTable('listings')
    .set(changes)
    .where('id', '=', id)
    .where('status', 'in', statuses)
    .execute();
}

export const findListing = prepared(
  (db, { id, viewerId }: Slots<{ id: string; viewerId: string | null }>) =>
    db
      .selectFrom('listings')
      .innerJoin('users', 'users.id', 'listings.ownerId')
      .select([
        ...CARD_COLUMNS,
        ...traderColumns(viewerId),
        'description',
        'cargoType',
        'photoIds',
        'updatedAt',
        sql<Money | null>`case when listings.owner_id = ${viewerId} and listings.status = 'closed' then
          (select deal_amount_sar from commissions where listing_id = listings.id order by seq desc limit 1) end`.as(
          'dealAmountSar',
        ),
      ])
      .where('listings.id', '=', id)
      .where(readableBy(viewerId)),
);

export const findCounts = prepared((db) =>
  db.selectFrom('categoryCounts').select(['categoryId', 'activeCount']),
);

export function findOwn(
  db: Db,
  ownerId: string,
  query: OwnListingsQuery,
): Promise<Page<CardRow & Pick<OwnListing, 'saveCount' | 'chatCount'>>> {
  const own = db
    .selectFrom('listings')
    .select([
      ...CARD_COLUMNS,
      sql<number>`(select count(*)::int from favorites where listing_id = listings.id)`.as(
        'saveCount',
      ),
      sql<number>`(select count(*)::int from conversations where listing_id = listings.id and last_seq > 0)`.as(
        'chatCount',
      ),
    ])
    .where('ownerId', '=', ownerId);
  const { status } = query;
  return newestFirst(
    status ? own.where('status', '=', status) : own.where('status', '<>', 'deleted'),
    'seq',
    query,
  );
}

export const findCards = prepared(
  (db, { ids, viewerId }: Slots<{ ids: (string | null)[]; viewerId: string }>) =>
    db
      .selectFrom('listings')
      .select(CARD_COLUMNS)
      .where(sql<boolean>`id = any(${ids})`)
      .where(readableBy(viewerId)),
);
