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
const FIRST_SCAN_LIMIT = 2000;
const SECOND_SCAN_LIMIT = 16_000;

interface Input extends Criteria {
  viewerId: string | null;
  afterRank?: string;
  afterSeq?: string;
  offset: number;
  beginnings: Criteria['words'];
}

/** Everything that changes the text of the SQL. */
interface Shape {
  used: (keyof Criteria)[];
  sort: ListingSort;
  start: 'top' | 'cursor' | 'offset';
  take: number;
  /** How many rows are scanned in sort order for the keywords. 'all' uses the GIN index instead. */
  scanLimit: number | 'all';
}

type Row = CardRow & Positioned;

const statements = new LRUCache<string, Statement<Input, Row>, Shape>({
  max: 2000,
  memoMethod: (_key, _stale, { context }) => buildStatement(context),
});

export async function searchListings(
  db: Database,
  viewerId: string | null,
  search: ListingSearch,
): Promise<Page<Row>> {
  const sort = search.sort ?? 'newest';
  const criteria = criteriaOf(search);
  const { after, offset, take } = sliceOf(search, SORT_KEYS[sort].length);
  const input: Input = Object.assign(criteria, {
    viewerId,
    afterRank: after?.[0],
    afterSeq: after?.at(-1),
    offset,
    beginnings: criteria.words && asBeginnings(String(criteria.words)),
  });
  const used = CRITERIA.filter((name) => criteria[name] !== null);
  const start = after ? 'cursor' : offset > 0 ? 'offset' : 'top';

  const runQuery = (scanLimit: Shape['scanLimit']): Promise<Row[]> => {
    const shape: Shape = { used, sort, start, take, scanLimit };
    return statements.memo(JSON.stringify(shape), { context: shape })(db, input);
  };

  // The planner cannot estimate how often keywords co-occur. Frequent ones fill a page from a bounded
  // scan in sort order, and the GIN index finds the rest.
  let rows = await runQuery(FIRST_SCAN_LIMIT);
  if (!criteria.words) return toPage(rows, search);
  const shouldScanMore = (rows.length * SECOND_SCAN_LIMIT) / FIRST_SCAN_LIMIT >= take;
  if (rows.length < take && shouldScanMore) rows = await runQuery(SECOND_SCAN_LIMIT);
  return toPage(rows.length < take ? await runQuery('all') : rows, search);
}

function buildStatement(shape: Shape): Statement<Input, Row> {
  const hasWords = shape.used.includes('words');
  const canCachePlan =
    shape.take === PAGE_SIZE + 1 &&
    shape.scanLimit !== 'all' &&
    shape.used.every((name) => name === 'words' || INDEXED.includes(name));
  const keys = getSortKeys(shape);

  return prepared(
    (db, slots: Slots<Input>) =>
      db
        .selectFrom('listings')
        .select([...CARD_COLUMNS, positionBy(keys)])
        .where(
          hasWords || shape.start === 'offset'
            ? buildPageCondition(shape, slots)
            : buildFilterCondition(shape, slots),
        )
        .orderBy(descending(keys))
        .limit(sql.lit(shape.take)),
    { planEachTime: !canCachePlan },
  );
}

function getSortKeys({ sort }: Shape): RawBuilder<unknown>[] {
  return SORT_KEYS[sort].map((key) => sql.ref(`listings.${key}`));
}

/** Every condition except the keyword match. */
function buildFilterCondition(shape: Shape, slots: Slots<Input>): RawBuilder<boolean> {
  const conditions = conditionsFor(
    (name) => slots[name],
    shape.sort === 'price_asc' ? 'cheap' : 'dear',
  );
  const cursor =
    shape.sort === 'newest' ? slots.afterSeq : sql`${slots.afterRank}, ${slots.afterSeq}`;
  return sql.join(
    [
      listedFor(slots.viewerId),
      ...shape.used.filter((name) => name !== 'words').map((name) => conditions[name]),
      ...(shape.start === 'cursor' ? [sql`(${sql.join(getSortKeys(shape))}) < (${cursor})`] : []),
    ],
    sql` and `,
  );
}

/** Selects the page by sort keys alone, so skipped and sorted rows are never read in full. */
function buildPageCondition(shape: Shape, slots: Slots<Input>): RawBuilder<boolean> {
  const matches = shape.used.includes('words')
    ? buildKeywordSource(shape, slots)
    : sql`listings where ${buildFilterCondition(shape, slots)}`;
  return sql`seq = any(array(
    select seq from ${matches}
    order by ${descending(getSortKeys(shape))} limit ${sql.lit(shape.take)}
    ${shape.start === 'offset' ? sql`offset ${unplanned(slots.offset, 'int')}` : sql``}
  ))`;
}

function buildKeywordSource(shape: Shape, slots: Slots<Input>): RawBuilder<unknown> {
  const keys = getSortKeys(shape);
  // "offset 0" hides the order from the planner, which would otherwise walk its whole index.
  const candidates =
    shape.scanLimit === 'all'
      ? sql`and beginnings_of(words) @@ ${slots.beginnings}::tsquery offset 0`
      : sql`order by ${descending(keys)} limit ${sql.lit(shape.scanLimit)}`;
  return sql`(select ${sql.join(keys)}, words from listings where ${buildFilterCondition(shape, slots)} ${candidates}) as listings
    where ${conditionsFor(() => unplanned(slots.words, 'tsquery')).words}`;
}
