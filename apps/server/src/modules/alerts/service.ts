import type { NotificationType } from '@qaris/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/db/database';
import { conditionsFor, CRITERIA } from '../listings/filters';
import type { Notifications } from '../notifications/service';
import { listedFor } from '../visibility/conditions';

interface Announced {
  listingId: string;
  ownerId: string;
}

// Search's own conditions, with a saved search's columns where a query's values would stand.
const saved = (criterion: string): RawBuilder<unknown> => sql.ref(`saved.${criterion}`);
const CONDITIONS = conditionsFor(saved);
const MATCHES_SAVED = sql.join(
  CRITERIA.map((name) => sql`(${saved(name)} is null or ${CONDITIONS[name]})`),
  sql` and `,
);

const AUDIENCES = {
  followed_post: sql`select follower_id from follows where seller_id = listings.owner_id and follows.created_at <= listings.created_at`,
  // The first line only narrows the search to what its index can find.
  saved_search: sql`select distinct user_id from saved_searches as saved
    where coalesce(saved.city, '') = any(array['', listings.city]) and coalesce(saved.category, '') = any(array['', listings.category_id])
      and saved.created_at <= listings.created_at and ${MATCHES_SAVED}`,
  price_drop: sql`select user_id from favorites where listing_id = listings.id`,
} satisfies Partial<Record<NotificationType, RawBuilder<unknown>>>;

/** Tells people of a listing that they have asked to hear about. */
export class ListingAlerts {
  constructor(
    private readonly db: Database,
    private readonly notifications: Notifications,
  ) {}

  /** Someone who follows the seller, or has several searches that match, is still told once. */
  async announce(listing: Announced): Promise<void> {
    const wasAnnounced = sql`told.type in ('followed_post', 'saved_search')`;
    await this.tell('followed_post', listing, wasAnnounced);
    await this.tell('saved_search', listing, wasAnnounced);
  }

  announcePriceDrop(listing: Announced): Promise<void> {
    return this.tell('price_drop', listing, sql`told.type = 'price_drop' and not told.read`);
  }

  private async tell(
    type: keyof typeof AUDIENCES,
    { listingId, ownerId }: Announced,
    knowsAlready: RawBuilder<unknown>,
  ): Promise<void> {
    const readers = sql`(
      select reader_id from listings, lateral (${AUDIENCES[type]}) as audience (reader_id)
      where listings.id = ${listingId} and ${listedFor(null)} and reader_id <> ${ownerId}
      except
      select user_id from notifications as told where actor_id = ${ownerId} and ref_id = ${listingId} and ${knowsAlready}
    )`;
    await this.db.transact(async (tx) => {
      // A job that is run again while its first run still goes must see what that one stored.
      await sql`select pg_advisory_xact_lock(hashtext(${listingId}))`.execute(tx);
      await this.notifications.tell(tx, readers, {
        type,
        refId: listingId,
        listingId,
        actorId: ownerId,
      });
    });
  }
}
