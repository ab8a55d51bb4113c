import type { Notification } from '@qaris/contract';
import type { Instant } from '@qaris/market';
import { sql } from 'kysely';
import { prepared, type Slots } from '../../core/db/prepared';
import { spendStatement } from '../../core/quotas';
import { upsertMessageNotice } from '../notifications/repository';
import { noBlockBetween } from '../visibility/conditions';
import { listingTitle, requestBrief } from '../visibility/subjects';
import type { MessageRow } from './messages';

export const DAILY_MESSAGES = { name: 'messages', perDay: 5000 };

interface Input {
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

export interface Stored extends MessageRow, Pick<Notification, 'listingTitle' | 'request'> {
  recipientId: string;
  isNotified: boolean;
  senderName: string;
}

/**
 * Checks, numbers and stores a message, and notifies its recipient, in one round trip.
 * A resend returns the first copy. No row comes back if the sender may not write here, or no more today.
 */
export const storeMessage = prepared((_, input: Slots<Input>) => {
  const { id, conversationId, senderId, clientId, text, imageId, now, day, key } = input;
  return sql<Stored>`
    with recipient as (
      select theirs.user_id
      from conversation_members as mine
      join conversation_members as theirs using (conversation_id)
      where conversation_id = ${conversationId} and mine.user_id = ${senderId} and theirs.user_id <> mine.user_id
    ), earlier as (
      select * from messages
      where sender_id = ${senderId} and conversation_id = ${conversationId} and client_id = ${clientId}
    ), allowed as (
      ${spendStatement(day, key, DAILY_MESSAGES, sql`from recipient where ${noBlockBetween(senderId, 'userId')} and not exists (table earlier)`)}
    ), numbered as (
      update conversations set last_seq = last_seq + 1, last_message_at = ${now}
      from allowed where id = ${conversationId}
      returning id, last_seq, listing_id, request_id
    ), stored as (
      insert into messages (id, conversation_id, seq, sender_id, client_id, text, image_id, created_at)
      select ${id}, id, last_seq, ${senderId}, ${clientId}, ${text}, ${imageId}, ${now} from numbered
      returning *
    ), inboxes as (
      update conversation_members
      set inbox_seq = nextval('inbox_order'),
        received_seq = case when user_id = ${senderId} then received_seq else last_seq end
      from numbered where conversation_id = numbered.id
      returning user_id, listing_id
    ), notice as (
      ${upsertMessageNotice(sql`(select * from inboxes where user_id <> ${senderId})`, input)}
    )
    select message.id, conversation_id, message.seq, sender_id, client_id, text, image_id, is_hidden, message.created_at,
      recipient.user_id as recipient_id, exists(table notice) as is_notified,
      (select display_name from users where id = ${senderId}) as sender_name,
      ${listingTitle(null, 'numbered.listingId')} as listing_title,
      ${requestBrief(null, 'numbered.requestId')} as request
    from (table stored union all table earlier) as message, recipient left join numbered on true`;
});
