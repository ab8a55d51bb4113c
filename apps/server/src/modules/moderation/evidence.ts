import type { Snapshot } from '@qaris/contract';
import type { Instant, ReportTarget } from '@qaris/market';
import type { Db } from '../../core/db/database';
import type { StoredSnapshot } from '../../core/db/tables';
import { found } from '../../core/refusal';
import type { MediaLinks } from '../media/links';
import { readableBy, requestVisibleTo } from '../visibility/conditions';

export interface Evidence {
  ownerId: string;
  refId: string;
  snapshot: StoredSnapshot;
  /** Only a listing can change after it is reported. */
  changedAt?: Instant;
}

const MESSAGES_EITHER_SIDE = 5;
const BLANK: StoredSnapshot = {
  title: '',
  text: '',
  city: null,
  priceSar: null,
  photoIds: [],
  messages: [],
};

const lines = (...texts: unknown[]): string =>
  texts.filter((text) => typeof text === 'string' && text).join('\n');

/** Copies a target as it stands. A block does not stand in the way, since people often block first. */
export const GATHER: Record<
  ReportTarget,
  (db: Db, id: string, reporterId: string) => Promise<Evidence>
> = {
  async listing(db, id) {
    const {
      ownerId,
      title,
      description,
      cargoType,
      route,
      specs,
      city,
      priceSar,
      photoIds,
      updatedAt,
    } = found(
      await db
        .selectFrom('listings')
        .selectAll()
        .where('id', '=', id)
        .where(readableBy(null))
        .executeTakeFirst(),
    );
    const text = lines(description, cargoType, route, ...Object.values(specs));
    return {
      ownerId,
      refId: id,
      changedAt: updatedAt,
      snapshot: { ...BLANK, title, text, city, priceSar, photoIds },
    };
  },

  async request(db, id) {
    const { ownerId, note, cargo, unitBrand, alarmCode, originCity, photoId } = found(
      await db
        .selectFrom('requests')
        .selectAll()
        .where('id', '=', id)
        .where(requestVisibleTo(null))
        .executeTakeFirst(),
    );
    return {
      ownerId,
      refId: id,
      snapshot: {
        ...BLANK,
        text: lines(note, cargo, unitBrand, alarmCode),
        city: originCity,
        photoIds: photoId ? [photoId] : [],
      },
    };
  },

  async user(db, id) {
    const { displayName, city, avatarId } = found(
      await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst(),
    );
    return {
      ownerId: id,
      refId: id,
      snapshot: { ...BLANK, title: displayName, city, photoIds: avatarId ? [avatarId] : [] },
    };
  },

  async rating(db, id) {
    const { raterId, stars, comment } = found(
      await db
        .selectFrom('ratings')
        .selectAll()
        .where((eb) => eb.and({ id, isCounted: true }))
        .executeTakeFirst(),
    );
    return {
      ownerId: raterId,
      refId: raterId,
      snapshot: { ...BLANK, text: lines('★'.repeat(stars!), comment) },
    };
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
      snapshot: { ...BLANK, text: text ?? '', messages },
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
