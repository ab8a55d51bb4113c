import type { BoardQuery, QuickRequest } from '@qaris/contract';
import { REQUEST_LIFETIME, type Instant } from '@qaris/market';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../core/db/database';
import { descending, preparedPages } from '../../core/db/paging';
import { prepared, unplanned, type Slots } from '../../core/db/prepared';
import type { Tables } from '../../core/db/tables';
import { PERSON_COLUMNS, type PersonRow } from '../users/person';
import { personVisibleTo, requestVisibleTo } from '../visibility/conditions';
import { whereaboutsOf } from './providers';
import { isOpenAt, type RequestRow } from './repository';

const COLUMNS = [
  'id',
  'ownerId',
  'type',
  'status',
  'isHidden',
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
  'roughLat',
  'roughLng',
  'notifiedCount',
  'acceptedId',
  'createdAt',
  'expiresAt',
] as const;

export type ShownRow = Pick<RequestRow, (typeof COLUMNS)[number]> &
  PersonRow &
  Pick<QuickRequest, 'distanceKm' | 'responseCount' | 'hasResponded'>;

type Viewing<Input = object> = Slots<Input & { viewerId: string }>;

const NEWEST = [sql.ref('requests.seq')];
const NEAREST = [sql.ref('nearness'), ...NEWEST];

function shownTo(
  db: Db,
  viewerId: Expression<string>,
  condition: Expression<unknown>,
  keys = NEWEST,
): SelectQueryBuilder<Tables, 'requests' | 'users', ShownRow> {
  // Sorting first means that owners are looked up for one page, and not for a whole city.
  const sorted = sql`(
    select requests.*, distance_km, -coalesce(distance_km, 0) as nearness from requests,
    lateral (select km_between(rough_lat, rough_lng, (select lat from viewer), (select lng from viewer)) offset 0) as way (distance_km)
    where ${condition} order by ${descending(keys)})`;
  return db
    .with('viewer', () => whereaboutsOf(viewerId))
    .selectFrom(sorted.$castTo<RequestRow>().as('requests'))
    .innerJoin('users', 'users.id', 'ownerId')
    .select([
      ...COLUMNS.map((column) => `requests.${column}` as const),
      ...PERSON_COLUMNS,
      sql<number | null>`distance_km`.as('distanceKm'),
      sql<number>`(select count(*)::int from offers join users on users.id = responder_id
        where request_id = requests.id and ${personVisibleTo(viewerId)})`.as('responseCount'),
      sql<boolean>`exists(select from offers where request_id = requests.id and responder_id = ${viewerId})`.as(
        'hasResponded',
      ),
    ])
    .where(requestVisibleTo(viewerId));
}

/** Open requests in `city`. Without `city`: those in the viewer's city, and those they were notified of. */
export const findOpen = preparedPages((db, slots: Viewing<BoardQuery & { now: Instant }>) => {
  const { viewerId } = slots;
  const now = unplanned(slots.now, 'timestamptz');
  const city = unplanned(slots.city, 'text');
  const type = unplanned(slots.type, 'text');
  const notifiedRequestIds = sql`array(select ref_id from notifications
      where ${city} is null and user_id = ${viewerId} and type = 'new_request'
        and created_at > ${now} - ${sql.lit(`${REQUEST_LIFETIME} ms`)}::interval)`;
  const condition = sql`${isOpenAt(now)} and owner_id <> ${viewerId} and (type = ${type}) is not false
      and (origin_city = coalesce(${city}, (select city from viewer)) or id = any(${notifiedRequestIds}))`;
  return shownTo(db, viewerId, condition, NEAREST);
}, NEAREST);

export const findInvolving = {
  owner: preparedPages(
    (db, { viewerId }: Viewing) => shownTo(db, viewerId, sql`owner_id = ${viewerId}`),
    NEWEST,
  ),
  responder: preparedPages(
    (db, { viewerId }: Viewing) =>
      shownTo(
        db,
        viewerId,
        sql`id in (select request_id from offers where responder_id = ${viewerId})`,
      ),
    NEWEST,
  ),
};

export const findById = prepared((db, { viewerId, ids }: Viewing<{ ids: string[] }>) =>
  shownTo(db, viewerId, sql`id = any(${ids})`),
);
