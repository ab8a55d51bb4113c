import type { BoardQuery, Page, PageQuery, QuickRequest } from '@qaris/contract';
import { later, REQUEST_LIFETIME, type Point } from '@qaris/market';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Clock } from '../../core/clock';
import type { Database } from '../../core/db/database';
import { highestFirst, mapPage, newestFirst } from '../../core/db/paging';
import type { Tables } from '../../core/db/tables';
import { found } from '../../core/refusal';
import type { MediaLinks } from '../media/links';
import { PERSON_COLUMNS, toPerson, type PersonRow } from '../users/person';
import { personVisibleTo, requestVisibleTo } from '../visibility/conditions';
import type { Providers } from './providers';
import { isOpenAt, type RequestRow } from './repository';

type Row = RequestRow &
  PersonRow &
  Pick<QuickRequest, 'distanceKm' | 'responseCount' | 'hasResponded'>;

function distanceFrom(point: Point | null): RawBuilder<number | null> {
  return sql`km_between(rough_lat, rough_lng, ${point?.lat}, ${point?.lng})`;
}

/** Reads requests as a given viewer may see them. */
export class Board {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: MediaLinks,
    private readonly providers: Providers,
  ) {}

  async open(viewerId: string, query: BoardQuery): Promise<Page<QuickRequest>> {
    const now = this.clock.now();
    const { city, point } = await this.providers.whereabouts(this.db, viewerId);
    const toldOf = sql`array(select ref_id from notifications
      where user_id = ${viewerId} and type = 'new_request' and created_at > ${later(now, -REQUEST_LIFETIME)})`;
    const requests = this.visible(viewerId, point)
      .where(isOpenAt(now))
      .where('ownerId', '<>', viewerId)
      .where(
        query.city
          ? sql<boolean>`origin_city = ${query.city}`
          : sql<boolean>`(origin_city = ${city} or requests.id = any(${toldOf}))`,
      )
      .$if(Boolean(query.type), (all) => all.where('type', '=', query.type!));
    const nearness = sql`-coalesce(${distanceFrom(point)}, 0)`;
    return mapPage(
      await highestFirst(requests, [nearness, sql.ref('requests.seq')], query),
      (row) => this.toRequest(row, viewerId),
    );
  }

  async involving(
    viewerId: string,
    role: 'owner' | 'responder',
    paging: PageQuery,
  ): Promise<Page<QuickRequest>> {
    const { point } = await this.providers.whereabouts(this.db, viewerId);
    const requests = this.visible(viewerId, point).where(
      role === 'owner'
        ? sql<boolean>`owner_id = ${viewerId}`
        : sql<boolean>`requests.id in (select request_id from offers where responder_id = ${viewerId})`,
    );
    return mapPage(await newestFirst(requests, 'requests.seq', paging), (row) =>
      this.toRequest(row, viewerId),
    );
  }

  async get(viewerId: string, id: string): Promise<QuickRequest> {
    return found((await this.byId(viewerId, [id]))[0]);
  }

  async byId(viewerId: string, ids: string[]): Promise<QuickRequest[]> {
    const { point } = await this.providers.whereabouts(this.db, viewerId);
    const rows = await this.visible(viewerId, point)
      .where(sql<boolean>`requests.id = any(${ids})`)
      .execute();
    return rows.map((row) => this.toRequest(row, viewerId));
  }

  private visible(
    viewerId: string,
    point: Point | null,
  ): SelectQueryBuilder<Tables, 'requests' | 'users', Row> {
    return this.db
      .selectFrom('requests')
      .innerJoin('users', 'users.id', 'ownerId')
      .selectAll('requests')
      .select([
        ...PERSON_COLUMNS,
        distanceFrom(point).as('distanceKm'),
        sql<number>`(select count(*)::int from offers join users on users.id = responder_id
          where request_id = requests.id and ${personVisibleTo(viewerId)})`.as('responseCount'),
        sql<boolean>`exists(select from offers where request_id = requests.id and responder_id = ${viewerId})`.as(
          'hasResponded',
        ),
      ])
      .where(requestVisibleTo(viewerId));
  }

  private toRequest(row: Row, viewerId: string): QuickRequest {
    const isOwn = row.ownerId === viewerId;
    const hasPin = row.lat !== null;
    const isPinExact = hasPin && (isOwn || row.acceptedId === viewerId);
    return {
      ...row,
      ...(hasPin && !isPinExact && { lat: row.roughLat, lng: row.roughLng }),
      isPinExact,
      owner: toPerson(row, this.links),
      status: row.status === 'open' && row.expiresAt <= this.clock.now() ? 'expired' : row.status,
      photoUrl: row.photoId && this.links.signed(row.photoId).url,
      notifiedCount: isOwn ? row.notifiedCount : null,
    };
  }
}
