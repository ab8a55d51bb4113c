import type { Notification, NotificationType } from '@qaris/contract';
import type { Instant } from '@qaris/market';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Tx } from '../../core/db/database';
import { preparedPages } from '../../core/db/paging';
import type { Slots } from '../../core/db/prepared';
import type { Tables } from '../../core/db/tables';
import { noBlockBetween } from '../visibility/conditions';
import { listingTitle, requestBrief } from '../visibility/subjects';

export interface Notice {
  type: NotificationType;
  refId: string;
  /** Whose doing it is. A block between them and a reader hides it. */
  actorId?: string;
  listingId?: string;
  moderation?: Notification['moderation'];
}

/** A query whose one column holds user ids. */
export type Readers = Expression<unknown>;

function wants(userColumn: string, type: NotificationType): RawBuilder<boolean> {
  return sql`not exists(select from muted_notifications as muted where muted.user_id = ${sql.ref(userColumn)} and muted.type = ${type})`;
}

/** Returns the ids of those who were told. */
export async function insertFor(
  tx: Tx,
  readers: Readers,
  notice: Notice & { id: string; createdAt: Instant },
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    insert into notifications (user_id, ${sql.join(Object.keys(notice).map((column) => sql.ref(column)))})
    select reader_id, ${sql.join(Object.values(notice))}
    from ${readers} as readers (reader_id)
    where ${noBlockBetween(notice.actorId ?? null, 'readerId')} and ${wants('readerId', notice.type)}
    returning user_id`.execute(tx);
  return rows.map(({ userId }) => userId);
}

/**
 * Builds the upsert of a notification for each row of `messages`, for use as a CTE.
 * A conversation has at most one unread notification per user.
 */
export function upsertMessageNotices(messages: Expression<unknown>): RawBuilder<unknown> {
  return sql`
    insert into notifications (user_id, listing_id, id, type, ref_id, actor_id, created_at)
    select recipient_id, listing_id, id, 'message', conversation_id, sender_id, now from ${messages} as messages
    where ${wants('recipientId', 'message')}
    on conflict (user_id, ref_id) where type = 'message' and not read
    do update set id = excluded.id, seq = excluded.seq, created_at = excluded.created_at
    returning id`;
}

function shownTo(
  db: Db,
  userId: string | Expression<string>,
): SelectQueryBuilder<Tables, 'notifications', Notification> {
  return db
    .selectFrom('notifications')
    .select((eb) => [
      'id',
      'type',
      'refId',
      'read',
      'moderation',
      'createdAt',
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'actorId')
        .as('actorName'),
      listingTitle(userId, 'notifications.listingId').as('listingTitle'),
      requestBrief(userId, 'refId').as('request'),
    ])
    .where('userId', '=', userId)
    .where((eb) => eb.or([eb('actorId', 'is', null), noBlockBetween(userId, 'actorId')]));
}

export const findPage = preparedPages(
  (db, { userId }: Slots<{ userId: string }>) => shownTo(db, userId),
  [sql.ref('seq')],
);

export function findRecent(db: Db, userId: string, id: string): Promise<Notification | undefined> {
  return shownTo(db, userId)
    .where('id', '=', id)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function findMuted(db: Db, userId: string): Promise<NotificationType[]> {
  return (
    await db.selectFrom('mutedNotifications').select('type').where('userId', '=', userId).execute()
  ).map(({ type }) => type);
}

export async function replaceMuted(
  tx: Tx,
  userId: string,
  types: NotificationType[],
): Promise<void> {
  await tx.deleteFrom('mutedNotifications').where('userId', '=', userId).execute();
  await sql`insert into muted_notifications (user_id, type) select ${userId}, unnest(${types}::text[]) on conflict do nothing`.execute(
    tx,
  );
}

export async function markRead(
  db: Db,
  userId: string,
  which: { id?: string; refId?: string },
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where((eb) => eb.and({ userId, ...which }))
    .where(sql<boolean>`not read`)
    .execute();
}

export async function deleteBefore(db: Db, moment: Instant): Promise<void> {
  await db.deleteFrom('notifications').where('createdAt', '<', moment).execute();
}

/** Other people's notifications that came from this user, or are about something of theirs. */
export async function deleteAbout(tx: Tx, userId: string): Promise<void> {
  await sql`
    delete from notifications where actor_id = ${userId} or type = 'moderation' and ref_id = any(array(
      select ${userId}::uuid
      union all select id from listings where owner_id = ${userId}
      union all select id from requests where owner_id = ${userId}
    ))`.execute(tx);
}
