import { PAGE_SIZE, type ListingSearch, type ListingSort, type Page } from '@qaris/contract';
import { sql, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../core/db/database';
import { descending, positionBy, sliceOf, toPage, type Positioned } from '../../core/db/paging';
import { prepared, type Slots, type Statement } from '../../core/db/prepared';
import { listedFor } from '../visibility/conditions';
import { CARD_COLUMNS, type CardRow } from './cards';
import { conditionsFor, CRITERIA, criteriaOf, type Criteria } from './filters';

const SORT_KEYS: Record<ListingSort, string[]> = {
  newest: ['seq'],
  price_asc: ['cheapRank', 'seq'],
  price_desc: ['dearRank', 'seq'],
};
/** Filters that have an index for every sort, so that one plan suits all their values. */
const INDEXED: (keyof Criteria)[] = ['category', 'city'];
const NEARBY_ROWS = 2000;

interface Input extends Criteria {
  viewerId: string | null;
  afterRank?: string;
  afterSeq?: string;
  offset: number;
}

/** Everything that changes the text of the SQL. */
interface Shape {
  used: (keyof Criteria)[];
  sort: ListingSort;
  start: 'top' | 'cursor' | 'offset';
  take: number;
  wordsAmong: 'nearby' | 'all';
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
  };
  const used = CRITERIA.filter((name) => criteria[name] !== null);
  const start = after ? 'cursor' : offset > 0 ? 'offset' : 'top';

  const run = (wordsAmong: Shape['wordsAmong']): Promise<Row[]> => {
    const shape: Shape = { used, sort, start, take, wordsAmong };
    return statements.memo(JSON.stringify(shape), { context: shape })(db, input);
  };

  // The planner cannot tell how often words meet. Common ones fill a page from the next rows in
  // order; if they do not, they are rare enough for the word index to fetch them all.
  const nearby = await run('nearby');
  return toPage(criteria.words && nearby.length < take ? await run('all') : nearby, search);
}

function statementFor(shape: Shape): Statement<Input, Row> {
  const keys = SORT_KEYS[shape.sort].map((key) => sql.ref(`listings.${key}`));
  const order = descending(keys);
  const isCommon =
    shape.take === PAGE_SIZE + 1 && shape.used.every((name) => INDEXED.includes(name));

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
          ${shape.start === 'offset' ? sql`offset ${slots.offset}` : sql``}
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
  if (shape.wordsAmong === 'nearby') {
    return sql`(select ${keys}, words from listings where ${filters} order by ${order} limit ${sql.lit(NEARBY_ROWS)}) as listings
      where ${conditions.words}`;
  }
  // "offset 0" hides the order from the planner, which would otherwise walk its whole index.
  return sql`(select ${keys} from listings where ${filters} and ${conditions.words} offset 0) as listings`;
}
