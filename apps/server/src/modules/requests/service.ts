import { randomUUID } from 'node:crypto';
import { pinOf, RequestInput } from '@qaris/contract';
import { cityById, later, REQUEST_LIFETIME, riyadhDay, roughPoint } from '@qaris/market';
import type { Updateable } from 'kysely';
import type { Clock } from '../../core/clock';
import { afterCommit, type Database, type Tx } from '../../core/db/database';
import type { Tables } from '../../core/db/tables';
import { queueJob } from '../../core/jobs';
import type { DailyQuotas, Quota } from '../../core/quotas';
import type { Realtime } from '../../core/realtime/realtime';
import { found, invalid, parseInput, Refusal } from '../../core/refusal';
import type { Media } from '../media/service';
import type { Users } from '../users/service';
import * as repository from './repository';

const MOST_OPEN = 5;
const DAILY_REQUESTS: Quota = { name: 'requests', perDay: 30, refusal: 'daily_limit' };

/** What an owner does to their requests. */
export class Requests {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
    private readonly quotas: DailyQuotas,
    private readonly media: Media,
    private readonly users: Users,
  ) {}

  /** Returns the request's id. */
  post(ownerId: string, { photoUrl, ...input }: RequestInput): Promise<string> {
    return this.db.transact(async (tx) => {
      await this.users.takeTurn(tx, ownerId);
      const posted =
        input.clientId && (await repository.findByClientId(tx, ownerId, input.clientId));
      if (posted) return posted.id;

      const now = this.clock.now();
      if (input.type === 'transport' && input.pickupDate < riyadhDay(now))
        throw invalid({ pickupDate: 'in_the_past' });
      await this.checkRoom(tx, ownerId);
      await this.quotas.spend(tx, DAILY_REQUESTS, ownerId);

      const id = randomUUID();
      const pin = pinOf(input);
      const rough = pin ? roughPoint(pin) : cityById(input.originCity);
      await repository.insertRequest(tx, {
        ...input,
        id,
        ownerId,
        note: input.note ?? '',
        photoId: photoUrl && (await this.attachPhoto(tx, ownerId, id, photoUrl)),
        roughLat: rough.lat,
        roughLng: rough.lng,
        createdAt: now,
        expiresAt: later(now, REQUEST_LIFETIME),
      });
      await queueJob(tx, 'tellProviders', { requestId: id });
      return id;
    });
  }

  async repost(ownerId: string, id: string): Promise<string> {
    const old = await this.db.transact((tx) => this.lockOwn(tx, ownerId, id));
    const now = this.clock.now();
    if (old.expiresAt > now || old.isHidden) throw new Refusal('wrong_state');
    const copy = {
      ...old,
      // A second tap then finds the first copy.
      clientId: id,
      pickupDate:
        old.pickupDate && old.pickupDate > riyadhDay(now) ? old.pickupDate : riyadhDay(now),
      photoUrl: old.photoId && this.media.links.lasting(old.photoId).url,
    };
    return this.post(ownerId, parseInput(RequestInput, copy));
  }

  setPhoto(ownerId: string, id: string, photoUrl: string): Promise<void> {
    return this.db.transact(async (tx) => {
      const request = await this.lockOwn(tx, ownerId, id);
      await this.change(tx, request, {
        photoId: await this.attachPhoto(tx, ownerId, id, photoUrl),
      });
    });
  }

  close(ownerId: string, id: string): Promise<void> {
    return this.db.transact(async (tx) =>
      this.change(tx, await this.lockOwn(tx, ownerId, id), { status: 'closed' }),
    );
  }

  reopen(ownerId: string, id: string): Promise<void> {
    return this.db.transact(async (tx) => {
      await this.users.takeTurn(tx, ownerId);
      const request = await this.lockOwn(tx, ownerId, id);
      if (request.isOpen) return;
      if (request.expiresAt <= this.clock.now() || request.isHidden)
        throw new Refusal('wrong_state');
      await this.checkRoom(tx, ownerId);
      await this.change(tx, request, { status: 'open', acceptedId: null });
    });
  }

  async lockOwn(
    tx: Tx,
    ownerId: string,
    id: string,
  ): Promise<repository.RequestRow & { isOpen: boolean }> {
    const request = found(await repository.lockRequest(tx, id, ownerId, this.clock.now()));
    if (request.ownerId !== ownerId) throw new Refusal('forbidden');
    return request;
  }

  /** Stores a change, and has the owner's and the responders' open apps show it. */
  async change(
    tx: Tx,
    { id, ownerId }: { id: string; ownerId: string },
    changes: Updateable<Tables['requests']>,
  ): Promise<void> {
    await repository.updateRequest(tx, id, changes);
    const responderIds = await repository.findResponders(tx, id);
    afterCommit(tx, () =>
      this.realtime.tell([ownerId, ...responderIds], 'request:changed', { requestId: id }),
    );
  }

  private async checkRoom(tx: Tx, ownerId: string): Promise<void> {
    if ((await repository.countOpen(tx, ownerId, this.clock.now())) >= MOST_OPEN)
      throw new Refusal('too_many_open');
  }

  private async attachPhoto(
    tx: Tx,
    ownerId: string,
    recordId: string,
    url: string,
  ): Promise<string | undefined> {
    return (
      await this.media.setPhotos(tx, {
        recordId,
        ownerId,
        urls: [url],
        isPublic: false,
        field: 'photoUrl',
      })
    )[0];
  }
}
