import { PAGE_SIZE, type ListingSearch, type ListingSort, type Page } from '@qaris/contract';
import { sql, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../core/db/database';
import { descending, positionBy, sliceOf, toPage, type Positioned } from '../../core/db/paging';
import { prepared, unplanned, type Slots, type Statement } from '../../core/db/prepared';
import { listedFor } from '../visibility/conditions';
import { CARD_COLUMNS, type CardRow } from './cards';
import { asBeginnings, conditionsFor, CRITERIA, criteriaOf, type Criteria } from './filters';

const SORT_KEYS: Record<ListingSort, string[]> = {
  newest: ['seq'],
  price_asc: ['cheapRank', 'seq'],
  price_desc: ['dearRank', 'seq'],
};
/** Filters that have an index for every sort, so that one plan suits all their values. */
const INDEXED: (keyof Criteria)[] = ['category', 'city'];
const NEAR_ROWS = 2000;
const FARTHER_ROWS = 16_000;

interface Input extends Criteria {
  viewerId: string | null;
  afterRank?: string;
  afterSeq?: string;
  offset: number;
  beginnings: string;
}

/** Everything that changes the text of the SQL. */
interface Shape {
  used: (keyof Criteria)[];
  sort: ListingSort;
  start: 'top' | 'cursor' | 'offset';
  take: number;
  /** How many of the next rows in order are read for the words. */
  wordsAmong: number | 'all';
}

type Row = CardRow & Positioned;

const statements = new LRUCache<string, Statement<Input, Row>, Shape>({
  max: 2000,
  memoMethod: (_key, _stale, { context }) => statementFor(context),
});

export async function searchListings(
  db: Database,
  viewerId: string | null,
  search: ListingSearch,
): Promise<Page<Row>> {
  const sort = search.sort ?? 'newest';
  const criteria = criteriaOf(search);
  const { after, offset, take } = sliceOf(search, SORT_KEYS[sort].length);
  const input: Input = {
    ...criteria,
    viewerId,
    afterRank: after?.[0],
    afterSeq: after?.at(-1),
    offset,
    beginnings: asBeginnings(criteria.words),
  };
  const used = CRITERIA.filter((name) => criteria[name] !== null);
  const start = after ? 'cursor' : offset > 0 ? 'offset' : 'top';

  const run = (wordsAmong: Shape['wordsAmong']): Promise<Row[]> => {
    const shape: Shape = { used, sort, start, take, wordsAmong };
    return statements.memo(JSON.stringify(shape), { context: shape })(db, input);
  };

  // The planner cannot tell how often words meet. Common ones fill a page from the next rows in
  // order, and the index fetches all the matches of the rest.
  let rows = await run(NEAR_ROWS);
  if (!criteria.words) return toPage(rows, search);
  const wouldFillFarther = (rows.length * FARTHER_ROWS) / NEAR_ROWS >= take;
  if (rows.length < take && wouldFillFarther) rows = await run(FARTHER_ROWS);
  return toPage(rows.length < take ? await run('all') : rows, search);
}

function statementFor(shape: Shape): Statement<Input, Row> {
  const keys = SORT_KEYS[shape.sort].map((key) => sql.ref(`listings.${key}`));
  const order = descending(keys);
  const isCommon =
    shape.take === PAGE_SIZE + 1 &&
    shape.used.every((name) =>
      name === 'words' ? shape.wordsAmong !== 'all' : INDEXED.includes(name),
    );

  return prepared(
    (db, slots: Slots<Input>) =>
      db
        .selectFrom('listings')
        .select([...CARD_COLUMNS, positionBy(keys)])
        // Choosing the page by its keys alone spares reading the rows that it skips or sorts.
        .where(
          sql<boolean>`seq = any(array(
          select seq from ${matches(shape, slots, sql.join(keys), order)}
          order by ${order} limit ${sql.lit(shape.take)}
          ${shape.start === 'offset' ? sql`offset ${unplanned(slots.offset, 'int')}` : sql``}
        ))`,
        )
        .orderBy(order),
    { planEachTime: !isCommon },
  );
}

function matches(
  shape: Shape,
  slots: Slots<Input>,
  keys: RawBuilder<unknown>,
  order: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const conditions = conditionsFor(
    (name) => slots[name],
    shape.sort === 'price_asc' ? 'cheap' : 'dear',
  );
  const cursor =
    shape.sort === 'newest' ? slots.afterSeq : sql`${slots.afterRank}, ${slots.afterSeq}`;
  const filters = sql.join(
    [
      listedFor(slots.viewerId),
      ...shape.used.filter((name) => name !== 'words').map((name) => conditions[name]),
      ...(shape.start === 'cursor' ? [sql`(${keys}) < (${cursor})`] : []),
    ],
    sql` and `,
  );

  if (!shape.used.includes('words')) return sql`listings where ${filters}`;
  // "offset 0" hides the order from the planner, which would otherwise walk its whole index.
  const candidates =
    shape.wordsAmong === 'all'
      ? sql`and beginnings_of(words) @@ ${slots.beginnings}::tsquery offset 0`
      : sql`order by ${order} limit ${sql.lit(shape.wordsAmong)}`;
  return sql`(select ${keys}, words from listings where ${filters} ${candidates}) as listings where ${conditions.words}`;
}
