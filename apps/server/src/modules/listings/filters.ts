import type { ListingFilters } from '@qaris/contract';
import {
  FROZEN_TEMP_C,
  HIGHEST_AMOUNT_HALALAS,
  makeKey,
  searchClauses,
  toHalalas,
} from '@qaris/market';
import { sql, type RawBuilder } from 'kysely';

export const CRITERIA = [
  'category',
  'city',
  'type',
  'dealKind',
  'ratePeriod',
  'sellerId',
  'make',
  'minYear',
  'maxYear',
  'minTons',
  'maxTons',
  'warmestTemp',
  'minHalalas',
  'maxHalalas',
  'words',
] as const;
type Criterion = (typeof CRITERIA)[number];

/** Filters as the database compares them. One that is not set is null. */
export type Criteria = Record<Criterion, string | number | null>;

export function criteriaOf(filters: ListingFilters): Criteria {
  const { minPrice, maxPrice } = filters;
  // Either end makes a whole range, which leaves out the listings with no price.
  const hasPrice = Boolean(minPrice ?? maxPrice);
  return {
    category: filters.category ?? null,
    city: filters.city ?? null,
    type: filters.type ?? null,
    dealKind: filters.dealKind ?? null,
    ratePeriod: filters.ratePeriod ?? null,
    sellerId: filters.sellerId ?? null,
    make: filters.make ? makeKey(filters.make) : null,
    minYear: filters.minYear ?? null,
    maxYear: filters.maxYear ?? null,
    minTons: filters.minTons ?? null,
    maxTons: filters.maxTons ?? null,
    warmestTemp: filters.reachesFrozen ? FROZEN_TEMP_C : null,
    minHalalas: hasPrice ? String(minPrice ? toHalalas(minPrice) : 0n) : null,
    maxHalalas: hasPrice ? String(maxPrice ? toHalalas(maxPrice) : HIGHEST_AMOUNT_HALALAS) : null,
    words: toTsQuery(filters.q ?? '') || null,
  };
}

/** The condition that each criterion puts on a row of `listings`. */
export function conditionsFor(
  valueOf: (criterion: Criterion) => RawBuilder<unknown>,
  priceIndex: 'cheap' | 'dear' = 'dear',
): Record<keyof Criteria, RawBuilder<boolean>> {
  // Said in terms of the sort's own column, a price range narrows the walk along its index.
  const byCheapness = priceIndex === 'cheap';
  return {
    category: sql`listings.category_id = ${valueOf('category')}`,
    city: sql`listings.city = ${valueOf('city')}`,
    type: sql`listings.type = ${valueOf('type')}`,
    dealKind: sql`listings.deal_kind = ${valueOf('dealKind')}`,
    ratePeriod: sql`listings.rate_period = ${valueOf('ratePeriod')}`,
    sellerId: sql`listings.owner_id = ${valueOf('sellerId')} and listings.status = 'active'`,
    make: sql`listings.make_key = ${valueOf('make')}`,
    minYear: sql`listings.year >= ${valueOf('minYear')}`,
    maxYear: sql`listings.year <= ${valueOf('maxYear')}`,
    minTons: sql`listings.capacity_tons >= ${valueOf('minTons')}`,
    maxTons: sql`listings.capacity_tons <= ${valueOf('maxTons')}`,
    warmestTemp: sql`listings.lowest_temp <= ${valueOf('warmestTemp')}`,
    minHalalas: byCheapness
      ? sql`listings.cheap_rank <= -${valueOf('minHalalas')}::bigint`
      : sql`listings.dear_rank >= ${valueOf('minHalalas')}`,
    maxHalalas: byCheapness
      ? sql`listings.cheap_rank >= -${valueOf('maxHalalas')}::bigint`
      : sql`listings.dear_rank <= ${valueOf('maxHalalas')}`,
    words: sql`listings.words @@ ${valueOf('words')}::tsquery`,
  };
}

/** The same query in the keys of the word index, which holds up to six letters of each word. */
export function asBeginnings(words: string): string {
  return words.replace(/([\p{L}\d]{1,6})[\p{L}\d:*]*/gu, '$1');
}

/** Search words hold only letters and digits, so none can be read as an operator. */
function toTsQuery(text: string): string {
  return searchClauses(text)
    .map(({ termId, beginnings }) => {
      const typed = beginnings
        .map((forms) => `(${forms.map((form) => `${form}:*`).join(' | ')})`)
        .join(' & ');
      return termId ? `(${termId} | ${typed})` : typed;
    })
    .join(' & ');
}
