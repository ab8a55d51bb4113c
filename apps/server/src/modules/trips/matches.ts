import type { Conversation, FittingLoad, FittingTruck, Page, PageQuery } from '@qaris/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Clock } from '../../core/clock';
import type { Database } from '../../core/db/database';
import { mapPage } from '../../core/db/paging';
import { prepared, type Slots } from '../../core/db/prepared';
import type { Tables } from '../../core/db/tables';
import { found } from '../../core/refusal';
import type { Inbox } from '../chat/inbox';
import type { MediaLinks } from '../media/links';
import type { Notifications } from '../notifications/service';
import type { Board } from '../requests/board';
import { lockRequest } from '../requests/repository';
import type { Requests } from '../requests/service';
import { toTrader } from '../users/person';
import { findLoadsForTrip, findTripsForLoad, fitsSeenBy, type Fit } from './fits';

const findOwnTrip = prepared((db, { id, driverId }: Slots<{ id: string; driverId: string }>) =>
  db
    .selectFrom('trips')
    .select('id')
    .where((eb) => eb.and({ id, driverId })),
);
const findOwnRequest = prepared((db, { id, ownerId }: Slots<{ id: string; ownerId: string }>) =>
  db
    .selectFrom('requests')
    .select('id')
    .where((eb) => eb.and({ id, ownerId })),
);

/** Brings empty trucks and the loads on their way to each other. */
export class TripMatches {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: MediaLinks,
    private readonly notifications: Notifications,
    private readonly inbox: Inbox,
    private readonly board: Board,
    private readonly requests: Requests,
  ) {}

  async loadsFor(driverId: string, id: string, paging: PageQuery): Promise<Page<FittingLoad>> {
    const asking = { viewerId: driverId, now: this.clock.now(), id };
    const { items, nextCursor } = await findLoadsForTrip(this.db, asking, paging);
    if (items.length === 0) found((await findOwnTrip(this.db, { id, driverId }))[0]);
    const requests = await this.board.byId(
      driverId,
      items.map(({ requestId }) => requestId),
    );
    return {
      items: items.flatMap(({ requestId, extraKm }) =>
        requests
          .filter((request) => request.id === requestId)
          .map((request) => ({ ...request, extraKm })),
      ),
      nextCursor,
    };
  }

  async trucksFor(ownerId: string, id: string, paging: PageQuery): Promise<Page<FittingTruck>> {
    const asking = { viewerId: ownerId, now: this.clock.now(), id };
    const page = await findTripsForLoad(this.db, asking, paging);
    if (page.items.length === 0) found((await findOwnRequest(this.db, { id, ownerId }))[0]);
    return mapPage(page, (row) => ({ ...row, driver: toTrader(row, this.links) }));
  }

  async chatWithDriver(ownerId: string, requestId: string, tripId: string): Promise<Conversation> {
    const fit = this.fits(ownerId)
      .select('driverId')
      .where((eb) => eb.and({ requestId, tripId }))
      .where('driverId', '<>', ownerId);
    const { driverId } = found(await fit.executeTakeFirst());
    return this.inbox.get(
      ownerId,
      await this.db.transact((tx) => this.inbox.openAboutRequest(tx, requestId, ownerId, driverId)),
    );
  }

  /** Leaves out drivers who have heard of the request already, as providers of its city. */
  tellDrivers(requestId: string): Promise<void> {
    return this.db.transact(async (tx) => {
      const request = await lockRequest(tx, requestId, null, this.clock.now());
      if (!request) return;
      const notice = { refId: requestId, actorId: request.ownerId };
      const told = tx
        .selectFrom('notifications')
        .select('userId as driverId')
        .where((eb) => eb.and(notice));
      const drivers = this.fits(request.ownerId)
        .select('driverId')
        .where('requestId', '=', requestId)
        .except(told);
      const { length } = await this.notifications.tell(tx, drivers, {
        ...notice,
        type: 'return_load',
      });
      if (length > 0)
        await this.requests.change(tx, request, {
          notifiedCount: (request.notifiedCount ?? 0) + length,
        });
    });
  }

  private fits(viewerId: string): SelectQueryBuilder<Tables & { fits: Fit }, 'fits', object> {
    return this.db.selectFrom(fitsSeenBy(viewerId, this.clock.now()));
  }
}
