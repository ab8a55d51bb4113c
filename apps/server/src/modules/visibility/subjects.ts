import type { RequestBrief } from '@qaris/contract';
import { sql, type RawBuilder } from 'kysely';
import { readableBy, requestVisibleTo, type ViewerId } from './conditions';

// What a chat or a notification may say of its subject. Each is null if the viewer cannot open it.

export function listingTitle(viewerId: ViewerId, idColumn: string): RawBuilder<string | null> {
  return sql`(select title from listings where listings.id = ${sql.ref(idColumn)} and ${readableBy(viewerId)})`;
}

export function requestBrief(
  viewerId: ViewerId,
  idColumn: string,
): RawBuilder<RequestBrief | null> {
  return sql`(select json_build_object('type', requests.type, 'originCity', origin_city, 'destination', destination)
    from requests where requests.id = ${sql.ref(idColumn)} and ${requestVisibleTo(viewerId)})`;
}
