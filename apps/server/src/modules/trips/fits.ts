import { riyadhDay, type Instant } from '@qaris/market';
import { sql, type AliasedRawBuilder } from 'kysely';
import { isOpenAt } from '../requests/repository';
import { personVisibleTo, requestVisibleTo } from '../visibility/conditions';

const LONGEST_DETOUR = 0.2;

export interface Fit {
  tripId: string;
  driverId: string;
  requestId: string;
  requestSeq: string;
  extraKm: number;
}

/** Every pair of a trip and an open request that it could carry, as one of the two parties may see it. */
export function fitsSeenBy(viewerId: string, now: Instant): AliasedRawBuilder<Fit, 'fits'> {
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
    ) as km
    where ${viewerId} in (driver_id, owner_id) and trips.day >= ${riyadhDay(now)} and ${isOpenAt(now)}
      and coalesce(requests.tons, 0) <= trips.tons and trips.temp_class in ('frozen', requests.temp_class)
      and loaded - direct <= direct * ${sql.lit(LONGEST_DETOUR)}
      and ${personVisibleTo(viewerId)} and ${requestVisibleTo(viewerId)}
  )`.as('fits');
}
