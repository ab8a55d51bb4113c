import type { Snapshot } from '@qaris/contract';
import type { Instant, ReportTarget } from '@qaris/market';
import type { Db } from '../../core/db/database';
import type { StoredSnapshot } from '../../core/db/tables';
import { found } from '../../core/refusal';
import type { MediaLinks } from '../media/links';
import { readableBy, requestVisibleTo } from '../visibility/conditions';
import {
  EMPTY_SNAPSHOT,
  snapshotListing,
  snapshotRating,
  snapshotRequest,
  snapshotUser,
} from './snapshots';

export interface Evidence {
  ownerId: string;
  refId: string;
  snapshot: StoredSnapshot;
  /** Only a listing can change after it is reported. */
  changedAt?: Instant;
}

const MESSAGES_EITHER_SIDE = 5;

/** Copies a target as it stands. A block does not stand in the way, since people often block first. */
export const GATHER: Record<
  ReportTarget,
  (db: Db, id: string, reporterId: string) => Promise<Evidence>
> = {
  async listing(db, id) {
    const listing = found(
      await db
        .selectFrom('listings')
        .selectAll()
        .where('id', '=', id)
        .where(readableBy(null))
        .executeTakeFirst(),
    );
    return {
      ownerId: listing.ownerId,
      refId: id,
      changedAt: listing.updatedAt,
      snapshot: snapshotListing(listing),
    };
  },

  async request(db, id) {
    const request = found(
      await db
        .selectFrom('requests')
        .selectAll()
        .where('id', '=', id)
        .where(requestVisibleTo(null))
        .executeTakeFirst(),
    );
    return { ownerId: request.ownerId, refId: id, snapshot: snapshotRequest(request) };
  },

  async user(db, id) {
    const user = found(
      await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst(),
    );
    return { ownerId: id, refId: id, snapshot: snapshotUser(user) };
  },

  async rating(db, id) {
    const rating = found(
      await db
        .selectFrom('ratings')
        .selectAll()
        .where((eb) => eb.and({ id, isCounted: true }))
        .executeTakeFirst(),
    );
    return { ownerId: rating.raterId, refId: rating.raterId, snapshot: snapshotRating(rating) };
  },

  async message(db, id, reporterId) {
    const { conversationId, seq, senderId, text } = found(
      await db
        .selectFrom('messages')
        .innerJoin(
          'conversationMembers',
          'conversationMembers.conversationId',
          'messages.conversationId',
        )
        .selectAll('messages')
        .where((eb) => eb.and({ id, userId: reporterId, isHidden: false }))
        .executeTakeFirst(),
    );
    const around = await db
      .selectFrom('messages')
      .selectAll()
      .where('conversationId', '=', conversationId)
      .where((eb) => eb.between('seq', seq - MESSAGES_EITHER_SIDE, seq + MESSAGES_EITHER_SIDE))
      .orderBy('seq')
      .execute();
    const messages = around.map((message) => ({
      text: message.text,
      photoId: message.imageId,
      isByOwner: message.senderId === senderId,
      isReported: message.id === id,
      createdAt: message.createdAt,
    }));
    return {
      ownerId: senderId,
      refId: conversationId,
      snapshot: { ...EMPTY_SNAPSHOT, text: text ?? '', messages },
    };
  },
};

export function photoIdsIn({ photoIds, messages }: StoredSnapshot): string[] {
  return [...new Set([...photoIds, ...messages.flatMap(({ photoId }) => photoId ?? [])])];
}

/** After a decision, only the photos that their owner has not deleted are still there. */
export function toSnapshot(stored: StoredSnapshot, keptIds: string[], links: MediaLinks): Snapshot {
  return {
    ...stored,
    photos: stored.photoIds.filter((id) => keptIds.includes(id)).map((id) => links.signed(id)),
    messages: stored.messages.map(({ photoId, ...message }) => ({
      ...message,
      photo: photoId && keptIds.includes(photoId) ? links.signed(photoId) : null,
    })),
  };
}
