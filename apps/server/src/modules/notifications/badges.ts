import { sql, type RawBuilder } from 'kysely';
import { prepared, type Slots } from '../../core/db/prepared';
import { noBlockBetween } from '../visibility/conditions';

/** A badge shows "99+" past this, so counting further would be wasted. */
function countUpTo100(rows: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(select count(*)::int from (select from ${rows} limit 100) as counted)`;
}

export const findBadges = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db.selectNoFrom([
    countUpTo100(
      sql`notifications where user_id = ${userId} and not read and ${noBlockBetween(userId, 'actorId')} is not false`,
    ).as('notifications'),
    countUpTo100(
      sql`conversation_members where user_id = ${userId} and received_seq > read_seq`,
    ).as('chats'),
  ]),
);
