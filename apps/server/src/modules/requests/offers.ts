import type { OfferInput, OfferSort, OffersQuery, Page, RequestResponse } from '@qaris/contract';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Clock } from '../../core/clock';
import { afterCommit, type Database, type Db, type Tx } from '../../core/db/database';
import { highestFirst, mapPage } from '../../core/db/paging';
import type { Tables } from '../../core/db/tables';
import type { DailyQuotas, Quota } from '../../core/quotas';
import type { Realtime } from '../../core/realtime/realtime';
import { found, Refusal } from '../../core/refusal';
import type { Inbox } from '../chat/inbox';
import type { MediaLinks } from '../media/links';
import type { Notifications } from '../notifications/service';
import type { Ratings } from '../ratings/service';
import { toTrader, traderColumns, type TraderRow } from '../users/person';
import { personVisibleTo, requestVisibleTo } from '../visibility/conditions';
import { whereaboutsOf } from './providers';
import { findResponders, lockRequest, type RequestRow } from './repository';
import type { Requests } from './service';

type Row = Selectable<Tables['offers']> & TraderRow & { isAccepted: boolean };

const DAILY_OFFERS: Quota = { name: 'offers', perDay: 300, refusal: 'daily_limit' };

const IS_ACCEPTED = sql<boolean>`(accepted_id is not distinct from responder_id)`;

/** Highest first. An offer with no price comes after every priced one. */
const RANKS: Record<OfferSort, RawBuilder<unknown>> = {
  nearest: sql`-distance_km`,
  cheapest: sql`coalesce(price_sar * -100, -1e12)::bigint`,
};

/** The owner sees every offer, and a provider only their own. */
function offersShownTo(
  db: Db,
  viewerId: string,
  requestId: string,
): SelectQueryBuilder<Tables, 'offers' | 'requests' | 'users', Row> {
  return db
    .selectFrom('offers')
    .innerJoin('requests', 'requests.id', 'requestId')
    .innerJoin('users', 'users.id', 'responderId')
    .selectAll('offers')
    .select([...traderColumns(viewerId), IS_ACCEPTED.as('isAccepted')])
    .where('requestId', '=', requestId)
    .where(sql<boolean>`${viewerId} in (owner_id, responder_id)`)
    .where(personVisibleTo(viewerId));
}

export class Offers {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
    private readonly quotas: DailyQuotas,
    private readonly links: MediaLinks,
    private readonly notifications: Notifications,
    private readonly ratings: Ratings,
    private readonly inbox: Inbox,
    private readonly requests: Requests,
  ) {}

  async list(
    viewerId: string,
    requestId: string,
    query: OffersQuery,
  ): Promise<Page<RequestResponse>> {
    found(
      await this.db
        .selectFrom('requests')
        .select('id')
        .where('id', '=', requestId)
        .where(requestVisibleTo(viewerId))
        .executeTakeFirst(),
    );
    const page = await highestFirst(
      offersShownTo(this.db, viewerId, requestId),
      [sql`${IS_ACCEPTED}::int`, RANKS[query.sort], sql`-offers.seq`],
      query,
    );
    return mapPage(page, (row) => this.toResponse(row));
  }

  make(
    responderId: string,
    requestId: string,
    { priceSar = null, arrivalMinutes = null, note = null }: OfferInput,
  ): Promise<RequestResponse> {
    return this.db.transact(async (tx) => {
      const request = await this.lockAsResponder(tx, responderId, requestId);
      if (!request.isOpen) throw new Refusal('request_not_open');

      await this.quotas.spend(tx, DAILY_OFFERS, responderId);
      const conversationId = await this.inbox.openAboutRequest(
        tx,
        requestId,
        request.ownerId,
        responderId,
      );
      const terms = {
        priceSar,
        arrivalMinutes,
        note,
        distanceKm: sql<number>`(select km_between(${request.roughLat}, ${request.roughLng}, lat, lng) from ${whereaboutsOf(responderId)} as responder)`,
      };
      const own = offersShownTo(tx, responderId, requestId);
      const earlier = await own.executeTakeFirst();
      await tx
        .insertInto('offers')
        .values({ ...terms, requestId, responderId, conversationId, createdAt: this.clock.now() })
        .onConflict((conflict) => conflict.columns(['requestId', 'responderId']).doUpdateSet(terms))
        .execute();
      if (earlier?.priceSar !== priceSar) {
        await this.notifications.tell(tx, [request.ownerId], {
          type: 'request_response',
          refId: requestId,
          actorId: responderId,
        });
      }
      return this.toResponse(await own.executeTakeFirstOrThrow());
    });
  }

  withdraw(responderId: string, requestId: string): Promise<void> {
    return this.db.transact(async (tx) => {
      const { acceptedId } = await this.lockAsResponder(tx, responderId, requestId);
      // The owner is counting on this one, and is the one to call it off.
      if (acceptedId === responderId) throw new Refusal('wrong_state');
      await tx
        .deleteFrom('offers')
        .where((eb) => eb.and({ requestId, responderId }))
        .execute();
    });
  }

  accept(ownerId: string, requestId: string, offerId: string): Promise<void> {
    return this.db.transact(async (tx) => {
      const request = await this.requests.lockOwn(tx, ownerId, requestId);
      const { responderId, isAccepted } = found(
        await offersShownTo(tx, ownerId, requestId)
          .where('offers.id', '=', offerId)
          .executeTakeFirst(),
      );
      if (isAccepted) return;
      if (!request.isOpen) throw new Refusal('request_not_open');

      await this.requests.change(tx, request, { status: 'matched', acceptedId: responderId });
      await this.ratings.recordDeal(tx, [ownerId, responderId]);
      const others = (await findResponders(tx, requestId)).filter((id) => id !== responderId);
      await this.notifications.tell(tx, [responderId], {
        type: 'offer_accepted',
        refId: requestId,
        actorId: ownerId,
      });
      await this.notifications.tell(tx, others, {
        type: 'request_matched',
        refId: requestId,
        actorId: ownerId,
      });
    });
  }

  private async lockAsResponder(
    tx: Tx,
    responderId: string,
    requestId: string,
  ): Promise<RequestRow & { isOpen: boolean }> {
    const request = found(await lockRequest(tx, requestId, responderId, this.clock.now()));
    if (request.ownerId === responderId) throw new Refusal('own_content');
    afterCommit(tx, () => this.realtime.tell([request.ownerId], 'request:changed', { requestId }));
    return request;
  }

  private toResponse(row: Row): RequestResponse {
    return { ...row, responder: toTrader(row, this.links) };
  }
}
