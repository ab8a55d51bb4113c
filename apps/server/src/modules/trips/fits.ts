import type { Instant } from '@qaris/market';
import { sql, type AliasedRawBuilder, type Expression } from 'kysely';
import { preparedPages } from '../../core/db/paging';
import type { Slots } from '../../core/db/prepared';
import { isOpenAt } from '../requests/repository';
import { traderColumns } from '../users/person';
import { personVisibleTo, requestVisibleTo, type ViewerId } from '../visibility/conditions';

const LONGEST_DETOUR = 0.2;

export interface Fit {
  tripId: string;
  driverId: string;
  requestId: string;
  requestSeq: string;
  extraKm: number;
}

/** Every pair of a trip and an open request that it could carry, as one of the two parties may see it. */
export function fitsSeenBy(
  viewerId: ViewerId,
  now: Instant | Expression<Instant>,
): AliasedRawBuilder<Fit, 'fits'> {
  return sql<Fit>`(
    select trips.id as trip_id, driver_id, requests.id as request_id, requests.seq as request_seq, greatest(0, loaded - direct) as extra_km
    from trips
    join users on users.id = driver_id
    join requests on pickup_date = trips.day and owner_id <> driver_id
    join cities as start on start.id = trips.origin_city
    join cities as finish on finish.id = trips.destination
    join cities as drop_off on drop_off.id = requests.destination,
    lateral (select
      km_between(start.lat, start.lng, finish.lat, finish.lng) as direct,
      km_between(start.lat, start.lng, rough_lat, rough_lng)
        + km_between(rough_lat, rough_lng, drop_off.lat, drop_off.lng)
        + km_between(drop_off.lat, drop_off.lng, finish.lat, finish.lng) as loaded
      offset 0 -- Keeps the planner from working these out again wherever they are used.
    ) as km
    where ${viewerId} in (driver_id, owner_id) and trips.day >= (${now} at time zone 'Asia/Riyadh')::date and ${isOpenAt(now)}
      and coalesce(requests.tons, 0) <= trips.tons and trips.temp_class in ('frozen', requests.temp_class)
      and loaded - direct <= direct * ${sql.lit(LONGEST_DETOUR)}
      and ${personVisibleTo(viewerId)} and ${requestVisibleTo(viewerId)}
  )`.as('fits');
}

type Asking = Slots<{ viewerId: string; now: Instant; id: string }>;

export const findLoadsForTrip = preparedPages(
  (db, { viewerId, now, id }: Asking) =>
    db
      .selectFrom(fitsSeenBy(viewerId, now))
      .select(['requestId', 'extraKm'])
      .where((eb) => eb.and({ tripId: id, driverId: viewerId })),
  [sql`-extra_km`, sql.ref('requestSeq')],
);

export const findTripsForLoad = preparedPages(
  (db, { viewerId, now, id }: Asking) =>
    db
      .selectFrom(fitsSeenBy(viewerId, now))
      .innerJoin('trips', 'trips.id', 'tripId')
      .innerJoin('users', 'users.id', 'fits.driverId')
      .select(['trips.id', 'originCity', 'destination', 'day', 'tons', 'tempClass', 'extraKm'])
      .select(traderColumns(viewerId))
      .where('requestId', '=', id)
      .where('fits.driverId', '<>', viewerId),
  [sql`-extra_km`, sql.ref('trips.seq')],
);
