import type { Notification } from '@qaris/contract';
import type { Instant } from '@qaris/market';
import { sql } from 'kysely';
import type { Db } from '../../core/db/database';
import { prepared, unplanned, type Slots } from '../../core/db/prepared';
import { spendStatement } from '../../core/quotas';
import { upsertMessageNotices } from '../notifications/repository';
import { noBlockBetween } from '../visibility/conditions';
import { listingTitle, requestBrief } from '../visibility/subjects';
import { MESSAGE_COLUMNS, type MessageRow } from './messages';

export const DAILY_MESSAGES = { name: 'messages', perDay: 5000 };

export interface MessageInput {
  id: string;
  conversationId: string;
  senderId: string;
  clientId: string;
  text: string | null;
  imageId: string | null;
  now: Instant;
  /** The sender's counter for the daily limit. */
  day: string;
  key: string;
}

const SQL_TYPES: Record<keyof MessageInput, string> = {
  id: 'uuid',
  conversationId: 'uuid',
  senderId: 'uuid',
  clientId: 'uuid',
  text: 'text',
  imageId: 'uuid',
  now: 'timestamptz',
  day: 'date',
  key: 'text',
};
const FIELDS = Object.keys(SQL_TYPES) as (keyof MessageInput)[];

export interface StoredMessage extends MessageRow, Pick<Notification, 'listingTitle' | 'request'> {
  recipientId: string;
  isNotified: boolean;
  senderName: string;
}

const runInsert = prepared(
  (_, columns: Slots<Record<string, unknown[]>>) => sql<StoredMessage>`
    with sent as (
      select sent.*, (
        select theirs.user_id from conversation_members as mine
        join conversation_members as theirs using (conversation_id)
        where conversation_id = sent.conversation_id and mine.user_id = sender_id and theirs.user_id <> sender_id
      ) as recipient_id
      from unnest(${sql.join(FIELDS.map((field) => unplanned(columns[field], `${SQL_TYPES[field]}[]`)))})
        as sent (${sql.join(FIELDS.map((field) => sql.ref(field)))})
    ), earlier as (
      select messages.* from sent join messages using (sender_id, conversation_id, client_id)
    ), allowed as (
      ${spendStatement(
        sql`day`,
        sql`key`,
        DAILY_MESSAGES,
        sql`from sent where recipient_id is not null
        and ${noBlockBetween(sql.ref('senderId'), 'recipientId')} and sender_id not in (select sender_id from earlier)`,
      )}
    ), numbered as (
      update conversations set last_seq = last_seq + 1, last_message_at = now
      from sent join allowed using (key) where conversations.id = conversation_id
      returning sent.*, last_seq, listing_id, request_id
    ), stored as (
      insert into messages (id, conversation_id, seq, sender_id, client_id, text, image_id, created_at)
      select id, conversation_id, last_seq, sender_id, client_id, text, image_id, now from numbered
      returning *
    ), inboxes as (
      update conversation_members as members
      set inbox_seq = nextval('inbox_order'),
        received_seq = case when user_id = sender_id then received_seq else last_seq end
      from numbered where members.conversation_id = numbered.conversation_id
      returning user_id, numbered.*
    ), notices as (
      ${upsertMessageNotices(sql`(select * from inboxes where user_id = recipient_id)`)}
    )
    select ${sql.join(MESSAGE_COLUMNS.map((column) => sql.ref(`message.${column}`)))},
      recipient_id, id = any(array(table notices)) as is_notified,
      (select display_name from users where id = message.sender_id) as sender_name,
      ${listingTitle(null, 'numbered.listingId')} as listing_title,
      ${requestBrief(null, 'numbered.requestId')} as request
    from (table stored union all table earlier) as message left join numbered using (id)`,
);

/**
 * Authorizes, numbers and inserts `batch`, with its notifications, in one round trip. `senderId` and
 * `conversationId` must each be unique within `batch`. A resend returns the original row. The result
 * is `undefined` if the sender is not a member, is blocked, or has reached the daily limit.
 */
export async function insertMessages(
  db: Db,
  batch: readonly MessageInput[],
): Promise<(StoredMessage | undefined)[]> {
  const rows = await runInsert(
    db,
    Object.fromEntries(FIELDS.map((field) => [field, batch.map((input) => input[field])])),
  );
  return batch.map((input) => rows.find((row) => row.senderId === input.senderId));
}
