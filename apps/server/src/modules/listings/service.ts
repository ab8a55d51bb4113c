import { randomUUID } from 'node:crypto';
import { ListingInput, type ListingChanges } from '@qaris/contract';
import {
  canChangeStatus,
  fitToCategory,
  STATUS_CHANGES,
  toHalalas,
  type ListingAction,
} from '@qaris/market';
import { sql } from 'kysely';
import type { Clock } from '../../core/clock';
import type { Database, Tx } from '../../core/db/database';
import { queueJob } from '../../core/jobs';
import type { DailyQuotas, Quota } from '../../core/quotas';
import { found, parseInput, Refusal } from '../../core/refusal';
import type { Media } from '../media/service';
import type { Users } from '../users/service';
import * as repository from './repository';

const DAILY_LISTINGS: Quota = { name: 'listings', perDay: 300, refusal: 'daily_limit' };

/** What an owner does to their listings. */
export class Listings {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly quotas: DailyQuotas,
    private readonly media: Media,
    private readonly users: Users,
  ) {}

  /** Returns the listing's id. */
  publish(ownerId: string, input: ListingInput): Promise<string> {
    return this.db.transact(async (tx) => {
      await this.users.takeTurn(tx, ownerId);
      const published = input.draftId && (await repository.findByDraft(tx, ownerId, input.draftId));
      if (published) {
        // The first reply was lost, and the owner may have changed the draft before trying again.
        await this.lockOwn(tx, ownerId, published.id);
        await this.rewrite(tx, ownerId, published.id, input);
        return published.id;
      }

      await this.quotas.spend(tx, DAILY_LISTINGS, ownerId);
      const id = randomUUID();
      const now = this.clock.now();
      await repository.recordPosting(tx, ownerId, input);
      await repository.insertListing(tx, {
        ...repository.contentColumns(input),
        id,
        ownerId,
        draftId: input.draftId,
        photoIds: await this.setPhotos(tx, ownerId, id, input.photos),
        createdAt: now,
        updatedAt: now,
      });
      await queueJob(tx, 'announceListing', { listingId: id, ownerId });
      return id;
    });
  }

  edit(ownerId: string, id: string, changes: ListingChanges): Promise<void> {
    return this.db.transact(async (tx) => {
      const stored = await this.lockOwn(tx, ownerId, id);
      const kept = fitToCategory({
        ...stored,
        categoryId: changes.categoryId ?? stored.categoryId,
        dealKind: changes.dealKind ?? (changes.ratePeriod ? 'rent' : stored.dealKind),
        photos: stored.photoIds.map((photoId) => this.media.links.lasting(photoId).url),
      });
      const edited = parseInput(ListingInput, { ...kept, ...changes });
      await this.rewrite(tx, ownerId, id, edited);
      if (isCheaper(edited, stored))
        await queueJob(tx, 'announcePriceDrop', { listingId: id, ownerId });
    });
  }

  relist(ownerId: string, id: string): Promise<unknown> {
    return this.db.transact((tx) => this.changeOwnStatus(tx, ownerId, id, 'relist'));
  }

  async changeOwnStatus(
    tx: Tx,
    ownerId: string,
    id: string,
    action: 'close' | 'relist',
  ): Promise<repository.ListingRow> {
    const listing = await this.lockOwn(tx, ownerId, id, action);
    await repository.updateListing(tx, id, { status: STATUS_CHANGES[action].to });
    return listing;
  }

  /** For moderation alone. A listing that is hidden already only takes the new reason. */
  async hide(tx: Tx, id: string, hiddenReason: string | null): Promise<void> {
    const { from, to } = STATUS_CHANGES.hide;
    await repository.updateIfIn(tx, id, from, { status: to, statusBeforeHiding: sql`status` });
    await repository.updateIfIn(tx, id, [to], { hiddenReason });
  }

  unhide(tx: Tx, id: string): Promise<void> {
    return repository.updateIfIn(tx, id, STATUS_CHANGES.unhide.from, {
      status: sql`status_before_hiding`,
      hiddenReason: null,
    });
  }

  /** The row stays, emptied, for the chats and commissions that point to it. */
  async remove(tx: Tx, ownerId: string, id: string): Promise<void> {
    await this.lockOwn(tx, ownerId, id, 'delete');
    await this.media.clearPhotos(tx, id);
    await repository.updateListing(tx, id, {
      status: STATUS_CHANGES.delete.to,
      draftId: null,
      title: '',
      description: '',
      cargoType: null,
      route: null,
      specs: {},
      photoIds: [],
      words: '',
      updatedAt: this.clock.now(),
    });
  }

  private async lockOwn(
    tx: Tx,
    ownerId: string,
    id: string,
    action?: ListingAction,
  ): Promise<repository.ListingRow> {
    const listing = found(await repository.lockListing(tx, id, ownerId));
    if (listing.ownerId !== ownerId) throw new Refusal('forbidden');
    if (action && !canChangeStatus(action, listing.status)) throw new Refusal('wrong_state');
    return listing;
  }

  private async rewrite(tx: Tx, ownerId: string, id: string, input: ListingInput): Promise<void> {
    await repository.recordPosting(tx, ownerId, input);
    await repository.updateListing(tx, id, {
      ...repository.contentColumns(input),
      photoIds: await this.setPhotos(tx, ownerId, id, input.photos),
      updatedAt: this.clock.now(),
    });
  }

  private setPhotos(tx: Tx, ownerId: string, recordId: string, urls: string[]): Promise<string[]> {
    return this.media.setPhotos(tx, { recordId, ownerId, urls, isPublic: true, field: 'photos' });
  }
}

function isCheaper({ priceSar, ratePeriod }: ListingInput, before: repository.ListingRow): boolean {
  return (
    priceSar !== null &&
    before.priceSar !== null &&
    ratePeriod === before.ratePeriod &&
    toHalalas(priceSar) < toHalalas(before.priceSar)
  );
}
