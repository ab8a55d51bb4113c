import type { Conversation } from '@qaris/contract';
import type { Instant } from '@qaris/market';
import type { AliasedRawBuilder, Expression, Nullable, SelectQueryBuilder } from 'kysely';
import { sql } from 'kysely';
import type { Db, Tx } from '../../core/db/database';
import { preparedPages } from '../../core/db/paging';
import { prepared, type Slots } from '../../core/db/prepared';
import type { Tables } from '../../core/db/tables';
import { PERSON_COLUMNS, type PersonRow } from '../users/person';
import { noBlockBetween, personVisibleTo } from '../visibility/conditions';
import { requestBrief } from '../visibility/subjects';
import { MESSAGE_COLUMNS, type MessageRow } from './messages';

export type Subject = { listingId: string } | { requestId: string };

export type ConversationRow = Pick<
  Conversation,
  | 'id'
  | 'listingId'
  | 'requestId'
  | 'request'
  | 'lastMessageAt'
  | 'unreadCount'
  | 'otherReadSeq'
  | 'isBlocked'
  | 'isBlockedByMe'
> &
  Nullable<PersonRow>;

interface Member {
  userId: string;
  /** Of the conversation. */
  id: string;
}

function conversationsOf(
  db: Db,
  userId: Expression<string>,
): SelectQueryBuilder<Tables, 'conversationMembers' | 'conversations', ConversationRow> {
  return db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
    .leftJoin('conversationMembers as theirs', (join) =>
      join
        .onRef('theirs.conversationId', '=', 'conversations.id')
        .on('theirs.userId', '<>', userId),
    )
    .leftJoin('users', 'users.id', 'theirs.userId')
    .select([
      'conversations.id',
      'listingId',
      'requestId',
      'lastMessageAt',
      requestBrief(userId, 'requestId').as('request'),
      ...PERSON_COLUMNS,
      sql<number>`coalesce(theirs.read_seq, 0)`.as('otherReadSeq'),
      sql<number>`(select count(*)::int from messages where conversation_id = conversations.id
        and seq > conversation_members.read_seq and seq <= conversation_members.received_seq and sender_id <> ${userId})`.as(
        'unreadCount',
      ),
      sql<boolean>`${noBlockBetween(userId, 'users.id')} is false`.as('isBlocked'),
      sql<boolean>`exists(select from blocks where blocker_id = ${userId} and blocked_id = users.id)`.as(
        'isBlockedByMe',
      ),
    ])
    .where('conversationMembers.userId', '=', userId);
}

export const findInbox = preparedPages(
  (db, { userId }: Slots<{ userId: string }>) => conversationsOf(db, userId),
  [sql.ref('conversationMembers.inboxSeq')],
);

export const findConversation = prepared((db, { userId, id }: Slots<Member>) =>
  conversationsOf(db, userId).where('conversations.id', '=', id),
);

export const findMembership = prepared((db, { userId, id }: Slots<Member>) =>
  db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'id', 'conversationId')
    .select('lastSeq')
    .where((eb) => eb.and({ userId, id })),
);

export function findAbout(
  db: Db,
  subject: Subject,
  visitorId: string,
): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('conversations')
    .select('id')
    .where((eb) => eb.and({ ...subject, visitorId }))
    .executeTakeFirst();
}

/** Returns the id of the pair's conversation about the subject, made now if there was none. */
export async function ensureConversation(
  tx: Tx,
  subject: Subject,
  ownerId: string,
  visitorId: string,
  now: Instant,
): Promise<string> {
  const created = await tx
    .insertInto('conversations')
    .values({ ...subject, visitorId, lastMessageAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) return (await findAbout(tx, subject, visitorId))!.id;

  // An offer is itself something said, so its chat is in both inboxes from the start.
  const inboxSeq = 'requestId' in subject ? sql<string>`nextval('inbox_order')` : null;
  await tx
    .insertInto('conversationMembers')
    .values(
      [ownerId, visitorId].map((userId) => ({ conversationId: created.id, userId, inboxSeq })),
    )
    .execute();
  return created.id;
}

export function enquirersOf(
  db: Db,
  ownerId: string,
  listingId: string,
): SelectQueryBuilder<Tables, 'conversations' | 'conversationMembers' | 'users', PersonRow> {
  return db
    .selectFrom('conversations')
    .innerJoin('conversationMembers', 'conversationId', 'conversations.id')
    .innerJoin('users', 'users.id', 'visitorId')
    .select(PERSON_COLUMNS)
    .where((eb) => eb.and({ listingId, userId: ownerId }))
    .where('visitorId', '<>', ownerId)
    .where('receivedSeq', '>', 0)
    .where(personVisibleTo(ownerId));
}

export const findMessages = preparedPages(
  (db, { conversationId }: Slots<{ conversationId: string }>) =>
    db.selectFrom('messages').select(MESSAGE_COLUMNS).where('conversationId', '=', conversationId),
  [sql.ref('seq')],
);

export const findLastMessages = prepared(
  (_, { conversationIds }: Slots<{ conversationIds: string[] }>) => sql<MessageRow>`
    select ${sql.join(MESSAGE_COLUMNS.map((column) => sql.ref(column)))} from unnest(${conversationIds}::uuid[]) as wanted,
    lateral (select * from messages where conversation_id = wanted order by seq desc limit 1) as latest`,
);

export function advanceReadMark(
  tx: Tx,
  userId: string,
  conversationId: string,
  seq: number,
): Promise<{ readSeq: number; receivedSeq: number; memberIds: string[] } | undefined> {
  return tx
    .updateTable('conversationMembers')
    .set({ readSeq: sql`greatest(read_seq, least(${seq}, received_seq))` })
    .where((eb) => eb.and({ userId, conversationId }))
    .returning(['readSeq', 'receivedSeq', memberIdsOf(conversationId)])
    .executeTakeFirst();
}

export function setHidden(
  tx: Tx,
  id: string,
  isHidden: boolean,
): Promise<{ conversationId: string; memberIds: string[] } | undefined> {
  return tx
    .updateTable('messages')
    .set({ isHidden })
    .where('id', '=', id)
    .returning(['conversationId', memberIdsOf(sql.ref('messages.conversationId'))])
    .executeTakeFirst();
}

/** Returns the members who stay. Their unread marks go, as the messages that they counted will. */
export async function leaveAll(
  tx: Tx,
  userId: string,
): Promise<{ userId: string; conversationId: string }[]> {
  const joined = tx
    .selectFrom('conversationMembers')
    .select('conversationId')
    .where('userId', '=', userId);
  await tx
    .deleteFrom('conversations')
    .where('id', 'in', joined)
    .where(
      sql<boolean>`not exists(select from conversation_members where conversation_id = id and user_id <> ${userId})`,
    )
    .execute();
  return tx
    .updateTable('conversationMembers')
    .set({ readSeq: sql`received_seq` })
    .where('conversationId', 'in', joined)
    .where('userId', '<>', userId)
    .returning(['userId', 'conversationId'])
    .execute();
}

function memberIdsOf(conversationId: unknown): AliasedRawBuilder<string[], 'memberIds'> {
  return sql<
    string[]
  >`array(select user_id from conversation_members where conversation_id = ${conversationId})`.as(
    'memberIds',
  );
}
