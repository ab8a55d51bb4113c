import { randomUUID } from 'node:crypto';
import type { Message, NewMessage, Page, PageQuery } from '@qaris/contract';
import type { Clock } from '../../core/clock';
import { createBatchLoader } from '../../core/db/batch-loader';
import { afterCommit, type Database, type Tx } from '../../core/db/database';
import { violates } from '../../core/db/failures';
import { mapPage } from '../../core/db/paging';
import type { DailyQuotas } from '../../core/quotas';
import type { Realtime } from '../../core/realtime/realtime';
import { found, Refusal } from '../../core/refusal';
import { uploadIdIn } from '../media/links';
import type { Media } from '../media/service';
import type { Notifications } from '../notifications/service';
import {
  DAILY_MESSAGES,
  insertMessages,
  type MessageInput,
  type StoredMessage,
} from './insert-messages';
import { toMessage } from './messages';
import * as repository from './repository';
import { storeBatch } from './store-batch';

/** What is said inside a conversation. */
export class Chat {
  private readonly storeText = createBatchLoader((batch: readonly MessageInput[]) =>
    storeBatch(this.db, batch),
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
    private readonly quotas: DailyQuotas,
    private readonly media: Media,
    private readonly notifications: Notifications,
  ) {}

  async join(userId: string, id: string): Promise<{ lastSeq: number }> {
    return found((await repository.findMembership(this.db, { userId, id }))[0]);
  }

  async history(userId: string, conversationId: string, paging: PageQuery): Promise<Page<Message>> {
    await this.join(userId, conversationId);
    return mapPage(await repository.findMessages(this.db, { conversationId }, paging), (row) =>
      toMessage(row, this.media.links),
    );
  }

  async send(senderId: string, input: NewMessage): Promise<Message> {
    const id = randomUUID();
    const stored = await this.store(id, senderId, input).catch((error: unknown) => {
      // Two copies raced. The loser now finds the winner's.
      if (violates(error, 'messages_sent_once')) return this.store(id, senderId, input);
      throw error;
    });
    if (!stored) {
      const { isBlocked, personId } = found(
        (
          await repository.findConversation(this.db, { userId: senderId, id: input.conversationId })
        )[0],
      );
      throw new Refusal(isBlocked || !personId ? 'blocked' : 'daily_limit');
    }

    const message = toMessage(stored, this.media.links);
    if (stored.id === id) this.announce(message, stored);
    return message;
  }

  async markRead(userId: string, conversationId: string, seq: number): Promise<void> {
    const { memberIds, readSeq } = await this.db.transact(async (tx) => {
      const mark = found(await repository.advanceReadMark(tx, userId, conversationId, seq));
      if (mark.readSeq === mark.receivedSeq)
        await this.notifications.markRead(userId, { refId: conversationId }, tx);
      return mark;
    });
    this.realtime.tell(memberIds, 'conversation:read', { conversationId, userId, seq: readSeq });
  }

  async setHidden(tx: Tx, messageId: string, isHidden: boolean): Promise<void> {
    const changed = await repository.setHidden(tx, messageId, isHidden);
    if (changed) this.announceChange(tx, changed.memberIds, changed.conversationId);
  }

  async leaveAll(tx: Tx, leaverId: string): Promise<void> {
    for (const { userId, conversationId } of await repository.leaveAll(tx, leaverId))
      this.announceChange(tx, [userId], conversationId);
  }

  private announceChange(tx: Tx, userIds: string[], conversationId: string): void {
    afterCommit(tx, () => this.realtime.tell(userIds, 'conversation:changed', { conversationId }));
  }

  private store(
    id: string,
    senderId: string,
    { conversationId, clientId, text, imageUrl }: NewMessage,
  ): Promise<StoredMessage | undefined> {
    const input: MessageInput = {
      id,
      conversationId,
      senderId,
      clientId: clientId ?? id,
      text: text ?? null,
      imageId: uploadIdIn(imageUrl ?? '') ?? null,
      now: this.clock.now(),
      ...this.quotas.counter(DAILY_MESSAGES, senderId),
    };
    if (!imageUrl) return this.storeText(input);

    return this.db.transact(async (tx) => {
      const [stored] = await insertMessages(tx, [input]);
      if (stored?.id === id)
        await this.media.setPhotos(tx, {
          recordId: id,
          ownerId: senderId,
          urls: [imageUrl],
          isPublic: false,
          field: 'imageUrl',
        });
      return stored;
    });
  }

  private announce(
    message: Message,
    { recipientId, isNotified, senderName, listingTitle, request }: StoredMessage,
  ): void {
    const { id, conversationId, senderId, createdAt } = message;
    this.realtime.tell([senderId, recipientId], 'message:new', message);
    if (!isNotified) return;
    this.realtime.tell([recipientId], 'notification:new', {
      id,
      type: 'message',
      refId: conversationId,
      read: false,
      createdAt,
      actorName: senderName,
      listingTitle,
      request,
      moderation: null,
    });
  }
}
