import { pinOf, type Provider, type ProviderChanges } from '@qaris/contract';
import { cityById, REQUEST_KINDS, REQUEST_TYPES, type Point } from '@qaris/market';
import type { Database, Db } from '../../core/db/database';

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

  /** Someone with no profile yet has neither. */
  async whereabouts(db: Db, userId: string): Promise<{ city: string | null; point: Point | null }> {
    const { city, ...base } = await db
      .selectFrom('users')
      .leftJoin('providers', 'userId', 'id')
      .select(['city', 'baseLat as lat', 'baseLng as lng'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    return { city, point: pinOf(base) ?? (city ? cityById(city) : null) };
  }
}
