import { REQUEST_KINDS } from '@qaris/market';
import { sql, type RawBuilder } from 'kysely';
import { personVisibleTo } from '../visibility/conditions';
import type { RequestRow } from './repository';

/** A breakdown with a pin may be far from any city, so it reaches out by distance too. */
const REACH = { km: 150, enough: 3, lastResortKm: 400, lastResortCount: 5 };

/** The ids of those who should hear of a request, once each, nearest first. */
export function providersFor({
  type,
  ownerId,
  originCity,
  lat,
  roughLat,
  roughLng,
}: RequestRow): RawBuilder<unknown> {
  const reachesOut = type === 'repair' && lat !== null;
  return sql`(
    with posted as not materialized (
      select user_id, city from posting_history where category_id = any(${REQUEST_KINDS[type].providerCategories})
    ), places as (
      select user_id, city from posted
      union all
      select id, city from users where id in (select user_id from posted)
      union all
      select id, city from users join providers on user_id = id where ${type} = any(kinds)
    ), candidates as (
      select users.id, bool_or(places.city = ${originCity}) as is_local,
        min(km_between(coalesce(base_lat, cities.lat), coalesce(base_lng, cities.lng), ${roughLat}, ${roughLng})) as km
      from places
      join users on users.id = places.user_id
      join cities on cities.id = places.city
      left join providers on providers.user_id = users.id
      where ${reachesOut ? sql`true` : sql`places.city = ${originCity}`}
        and is_on_duty is not false and users.id <> ${ownerId} and ${personVisibleTo(ownerId)}
      group by users.id
    ), near as (
      select id, km from candidates where is_local or km <= ${REACH.km}
    ), last_resort as (
      select id, km from candidates
      where km <= ${REACH.lastResortKm} and (select count(*) from near) < ${REACH.enough}
      order by km limit ${REACH.lastResortCount}
    )
    select id from (table near union table last_resort) as matched order by km
  )`;
}
