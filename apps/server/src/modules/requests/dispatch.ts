import type { Clock } from '../../core/clock';
import type { Database } from '../../core/db/database';
import type { Notifications } from '../notifications/service';
import { providersFor } from './matching';
import { lockRequest } from './repository';
import type { Requests } from './service';
import type { RequestTexts } from './texts';

/** Tells providers of a new request. It runs as a job, so posting takes no longer in a big city. */
export class Dispatch {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notifications: Notifications,
    private readonly requests: Requests,
    private readonly texts: RequestTexts,
  ) {}

  tellProviders(requestId: string): Promise<void> {
    return this.db.transact(async (tx) => {
      const request = await lockRequest(tx, requestId, null, this.clock.now());
      if (request?.notifiedCount !== null) return;

      const notice = { type: 'new_request', refId: requestId, actorId: request.ownerId } as const;
      const nearestFirst = request.isOpen
        ? await this.notifications.tell(tx, providersFor(request), notice)
        : [];
      await this.requests.change(tx, request, { notifiedCount: nearestFirst.length });
      await this.texts.queue(tx, requestId, nearestFirst);
    });
  }
}
