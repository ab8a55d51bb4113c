import type { PriceGuide, PriceGuideQuery } from '@qaris/contract';
import { dealKindOf, midway } from '@qaris/market';
import { sql } from 'kysely';
import type { Db } from '../../core/db/database';
import { prepared, type Slots } from '../../core/db/prepared';
import { listedFor } from '../visibility/conditions';

/** Fewer than these would let one or two sellers set the guide. */
const FEWEST = { listings: 5, sellers: 3 };
const NEAR_IN_YEARS = 2;
/** The newest are enough to know the market, and keep the cost flat as it grows. */
const MOST_COMPARED = 100;

const findComparable = prepared((db, like: Slots<PriceGuideQuery & { viewerId: string | null }>) =>
  db
    .selectFrom(
      db
        .selectFrom('listings')
        .select(['priceSar', 'ownerId'])
        .where(listedFor(like.viewerId))
        .where(
          sql<boolean>`category_id = ${like.categoryId} and deal_kind = ${like.dealKind} and price_sar is not null
          and coalesce(type, '') = coalesce(${like.type}, '') and coalesce(rate_period, '') = coalesce(${like.ratePeriod}, '')
          and (${like.year}::int is null or abs(year - ${like.year}) <= ${NEAR_IN_YEARS}) and id is distinct from ${like.exceptId}`,
        )
        .orderBy('seq', 'desc')
        .limit(sql.lit(MOST_COMPARED))
        .as('comparable'),
    )
    .select([
      sql<string[]>`array_agg(price_sar::text order by price_sar)`.as('prices'),
      sql<number>`count(distinct owner_id)::int`.as('sellers'),
    ]),
);

export async function priceGuide(
  db: Db,
  viewerId: string | null,
  like: PriceGuideQuery,
): Promise<PriceGuide | null> {
  const { prices, sellers } = (
    await findComparable(db, { ...like, dealKind: dealKindOf(like), viewerId })
  )[0]!;
  if (sellers < FEWEST.sellers || prices.length < FEWEST.listings) return null;

  const last = prices.length - 1;
  const quarter = Math.floor(prices.length / 4);
  return {
    count: prices.length,
    lowSar: prices[quarter]!,
    medianSar: midway(prices[Math.floor(last / 2)]!, prices[Math.ceil(last / 2)]!),
    highSar: prices[last - quarter]!,
  };
}
