import { pinOf, type Provider, type ProviderChanges } from '@qaris/contract';
import { REQUEST_KINDS, REQUEST_TYPES, type Point } from '@qaris/market';
import { sql, type Expression, type Nullable, type RawBuilder } from 'kysely';
import type { Database } from '../../core/db/database';

/** Which requests a user wants, and from where they set out. */
export class Providers {
  constructor(
    private readonly db: Database,
    private readonly isSmsOffered: boolean,
  ) {}

  async get(userId: string): Promise<Provider> {
    const row = await this.db
      .selectFrom('providers')
      .selectAll()
      .where('userId', '=', userId)
      .executeTakeFirst();
    const posted = await this.db
      .selectFrom('postingHistory')
      .select('categoryId')
      .distinct()
      .where('userId', '=', userId)
      .execute();
    return {
      kinds: [],
      isOnDuty: true,
      wantsSms: false,
      ...row,
      basePoint: pinOf({ lat: row?.baseLat, lng: row?.baseLng }),
      listedKinds: REQUEST_TYPES.filter((type) =>
        posted.some(({ categoryId }) =>
          REQUEST_KINDS[type].providerCategories.includes(categoryId),
        ),
      ),
      isSmsOffered: this.isSmsOffered,
    };
  }

  async update(userId: string, { basePoint, ...choices }: ProviderChanges): Promise<Provider> {
    const base =
      basePoint === undefined
        ? {}
        : { baseLat: basePoint?.lat ?? null, baseLng: basePoint?.lng ?? null };
    const row = { userId, ...choices, ...base };
    await this.db
      .insertInto('providers')
      .values(row)
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
      .execute();
    return this.get(userId);
  }
}

/** One row: the user's city, and the point that they set out from. Someone with no profile has neither. */
export function whereaboutsOf(
  userId: string | Expression<string>,
): RawBuilder<Nullable<Point & { city: string }>> {
  return sql`(select users.city, coalesce(base_lat, cities.lat) as lat, coalesce(base_lng, cities.lng) as lng
    from users left join providers on user_id = users.id left join cities on cities.id = users.city
    where users.id = ${userId})`;
}
