import type { Page, PageQuery } from '@qaris/contract';
import {
  sql,
  type AliasedRawBuilder,
  type RawBuilder,
  type SelectQueryBuilder,
  type StringReference,
} from 'kysely';
import { invalid } from '../refusal';
import type { Db } from './database';
import { prepared, unplanned, type Slots } from './prepared';

const ABOVE_EVERY_KEY = sql.lit(10n ** 18n);

/** A row with its place in a list: its sort keys, joined by underscores. */
export interface Positioned {
  position: string;
}

export interface Slice {
  /** The sort keys of the last row already seen. */
  after: string[] | null;
  offset: number;
  /** One more than the page holds, which tells whether another page follows. */
  take: number;
}

export function sliceOf({ page, limit, cursor }: PageQuery, keyCount = 1): Slice {
  const after = cursor?.split('_') ?? null;
  if (after && (after.length !== keyCount || !after.every((key) => /^-?\d{1,18}$/.test(key)))) {
    throw invalid({ cursor: 'invalid' });
  }
  return { after, offset: after ? 0 : (page - 1) * limit, take: limit + 1 };
}

export function toPage<Row extends Positioned>(rows: Row[], { limit }: PageQuery): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1)!.position : null };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

/** One page of a query, by whole-number keys that together are unique. */
export async function highestFirst<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  keys: RawBuilder<unknown>[],
  paging: PageQuery,
): Promise<Page<Row>> {
  return toPage(await sliced(query, keys, sliceOf(paging, keys.length)).execute(), paging);
}

/** The same pages as `highestFirst`, from a statement that is built and planned once. */
export function preparedPages<Input, Schema, Table extends keyof Schema, Row>(
  build: (db: Db, slots: Slots<Input>) => SelectQueryBuilder<Schema, Table, Row>,
  keys: RawBuilder<unknown>[],
): (db: Db, input: Input, paging: PageQuery) => Promise<Page<Row>> {
  const statement = prepared((db, slots: Slots<Input & Slice>) =>
    sliced(build(db, slots), keys, slots as Slots<Slice>),
  );
  return async (db, input, paging) =>
    toPage(await statement(db, { ...input, ...sliceOf(paging, keys.length) }), paging);
}

function sliced<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  keys: RawBuilder<unknown>[],
  { after, offset, take }: Slice | Slots<Slice>,
): SelectQueryBuilder<Schema, Table, Row & Positioned> {
  const cursor = keys.map(
    (_, index) =>
      sql`coalesce(${unplanned(after, 'bigint[]')}[${sql.lit(index + 1)}], ${ABOVE_EVERY_KEY})`,
  );
  return query
    .where(sql<boolean>`(${sql.join(keys)}) < (${sql.join(cursor)})`)
    .select(positionBy(keys))
    .orderBy(descending(keys))
    .offset(unplanned(offset, 'int'))
    .limit(unplanned(take, 'int'))
    .$castTo();
}

export function newestFirst<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  seq: StringReference<Schema, Table>,
  paging: PageQuery,
): Promise<Page<Row>> {
  return highestFirst(query, [sql.ref(seq)], paging);
}

export function positionBy(keys: RawBuilder<unknown>[]): AliasedRawBuilder<string, 'position'> {
  return sql<string>`concat_ws('_', ${sql.join(keys)})`.as('position');
}

export function descending(keys: RawBuilder<unknown>[]): RawBuilder<unknown> {
  return sql.join(keys.map((key) => sql`${key} desc`));
}
