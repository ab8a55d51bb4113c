import type { Conversation, Page, PageQuery, Person } from '@qaris/contract';
import type { Clock } from '../../core/clock';
import type { Database, Tx } from '../../core/db/database';
import { mapPage, newestFirst } from '../../core/db/paging';
import { found, Refusal } from '../../core/refusal';
import type { Catalogue } from '../listings/catalogue';
import type { MediaLinks } from '../media/links';
import { toPerson, type PersonRow } from '../users/person';
import { toMessage } from './messages';
import * as repository from './repository';

/** A user's conversations. */
export class Inbox {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: MediaLinks,
    private readonly catalogue: Catalogue,
  ) {}

  async list(userId: string, paging: PageQuery): Promise<Page<Conversation>> {
    const { items, nextCursor } = await repository.findInbox(this.db, { userId }, paging);
    return { items: await this.complete(userId, items), nextCursor };
  }

  async get(userId: string, id: string): Promise<Conversation> {
    const rows = await repository.findConversation(this.db, { userId, id });
    return found((await this.complete(userId, rows))[0]);
  }

  async enquirers(ownerId: string, listingId: string, paging: PageQuery): Promise<Page<Person>> {
    return mapPage(
      await newestFirst(repository.enquirersOf(this.db, ownerId, listingId), 'inboxSeq', paging),
      (row) => toPerson(row, this.links),
    );
  }

  async hasEnquired(tx: Tx, ownerId: string, listingId: string, userId: string): Promise<boolean> {
    return (
      (await repository
        .enquirersOf(tx, ownerId, listingId)
        .where('visitorId', '=', userId)
        .executeTakeFirst()) !== undefined
    );
  }

  async openAboutListing(userId: string, listingId: string): Promise<Conversation> {
    const { ownerId, status } = await this.catalogue.get(userId, listingId);
    if (ownerId === userId) throw new Refusal('own_content');
    const existing = await repository.findAbout(this.db, { listingId }, userId);
    if (!existing && status !== 'active') throw new Refusal('listing_closed');
    const id = await this.db.transact((tx) =>
      repository.ensureConversation(tx, { listingId }, ownerId, userId, this.clock.now()),
    );
    return this.get(userId, id);
  }

  openAboutRequest(tx: Tx, requestId: string, ownerId: string, visitorId: string): Promise<string> {
    return repository.ensureConversation(tx, { requestId }, ownerId, visitorId, this.clock.now());
  }

  private async complete(
    userId: string,
    rows: repository.ConversationRow[],
  ): Promise<Conversation[]> {
    const [listings, lastMessages] = await Promise.all([
      this.catalogue.cardsById(
        userId,
        rows.map(({ listingId }) => listingId),
      ),
      repository.findLastMessages(this.db, { conversationIds: rows.map(({ id }) => id) }),
    ]);
    return rows.map((row) => {
      const last = lastMessages.find(({ conversationId }) => conversationId === row.id);
      return Object.assign(row, {
        memberIds: row.personId ? [userId, row.personId] : [userId],
        other: row.personId ? toPerson(row as PersonRow, this.links) : null,
        listing: listings.get(row.listingId) ?? null,
        lastMessage: last ? toMessage(last, this.links) : null,
      });
    });
  }
}
