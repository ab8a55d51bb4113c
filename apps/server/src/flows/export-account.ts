import { sql } from 'kysely';
import type { Tables } from '../core/db/tables';
import type { Services } from '../services';

type Section = {
  [Table in keyof Tables]: [
    table: Table,
    owner: keyof Tables[Table],
    ...columns: (keyof Tables[Table])[],
  ];
}[keyof Tables];

/** What the user gave or did. Other people's messages and reports are theirs, and are left out. */
const SECTIONS: Section[] = [
  [
    'listings',
    'ownerId',
    'id',
    'status',
    'categoryId',
    'dealKind',
    'type',
    'title',
    'description',
    'priceSar',
    'ratePeriod',
    'city',
    'specs',
    'cargoType',
    'route',
    'photoIds',
    'createdAt',
  ],
  [
    'requests',
    'ownerId',
    'id',
    'type',
    'status',
    'originCity',
    'destination',
    'tempClass',
    'pickupDate',
    'tons',
    'cargo',
    'note',
    'isLoaded',
    'unitBrand',
    'alarmCode',
    'photoId',
    'lat',
    'lng',
    'createdAt',
  ],
  ['offers', 'responderId', 'requestId', 'priceSar', 'arrivalMinutes', 'note', 'createdAt'],
  ['providers', 'userId', 'kinds', 'baseLat', 'baseLng', 'isOnDuty', 'wantsSms'],
  ['messages', 'senderId', 'conversationId', 'text', 'imageId', 'createdAt'],
  ['favorites', 'userId', 'listingId', 'createdAt'],
  ['follows', 'followerId', 'sellerId', 'createdAt'],
  ['blocks', 'blockerId', 'blockedId', 'createdAt'],
  ['notifications', 'userId', 'type', 'refId', 'moderation', 'read', 'createdAt'],
  [
    'commissions',
    'sellerId',
    'listingId',
    'dealAmountSar',
    'amountSar',
    'status',
    'receiptNumber',
    'paidAt',
    'createdAt',
  ],
  ['savedSearches', 'userId', 'filters', 'createdAt'],
  ['trips', 'driverId', 'originCity', 'destination', 'day', 'tons', 'tempClass'],
  ['ratings', 'raterId', 'ratedId', 'stars', 'comment', 'ratedAt'],
  ['reports', 'reporterId', 'reason', 'note', 'createdAt'],
];

export async function exportAccount(
  { db, users, media }: Services,
  userId: string,
): Promise<Record<string, unknown>> {
  const copy: Record<string, unknown> = { profile: await users.get(userId) };
  for (const [table, owner, ...columns] of SECTIONS) {
    const select = sql`select ${sql.join(columns.map((column) => sql.ref(column)))} from ${sql.table(table)} where ${sql.ref(owner)} = ${userId}`;
    copy[table] = (await select.execute(db)).rows;
  }
  const uploads = await db
    .selectFrom('uploads')
    .select('id')
    .where('ownerId', '=', userId)
    .execute();
  return { ...copy, photos: uploads.map(({ id }) => ({ id, url: media.links.signed(id).url })) };
}
