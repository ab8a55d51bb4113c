import { sql, type Expression, type RawBuilder } from 'kysely';

// Who may see whom and what. Every list, count, notice and page filters with these.

/** A user's id, or null for a guest. */
export type ViewerId = string | null | Expression<string>;

/** Neither the viewer nor the user in `column` has blocked the other. */
export function noBlockBetween(viewerId: ViewerId, column: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} <> all(array(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}
  ))`;
}

/** The listing can be found by browsing. */
export function listedFor(viewerId: ViewerId): RawBuilder<boolean> {
  return sql`(listings.is_listed and ${noBlockBetween(viewerId, 'listings.ownerId')})`;
}

/** The listing can be opened: a closed one by anyone who has a link to it, a hidden one by its owner. */
export function readableBy(viewerId: ViewerId): RawBuilder<boolean> {
  return sql`(case
    when listings.owner_id = ${viewerId} then listings.status <> 'deleted'
    else listings.status in ('active', 'closed')
      and listings.owner_status = 'active'
      and ${noBlockBetween(viewerId, 'listings.ownerId')}
  end)`;
}

/** The user's page, requests and offers can be seen. */
export function personVisibleTo(viewerId: ViewerId): RawBuilder<boolean> {
  return sql`(users.id = ${viewerId} or users.status = 'active' and ${noBlockBetween(viewerId, 'users.id')})`;
}

export function requestVisibleTo(viewerId: ViewerId): RawBuilder<boolean> {
  return sql`((not requests.is_hidden or requests.owner_id = ${viewerId})
    and exists(select from users where users.id = requests.owner_id and ${personVisibleTo(viewerId)}))`;
}
