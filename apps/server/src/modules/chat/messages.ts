import type { Message } from '@qaris/contract';
import type { Selectable } from 'kysely';
import type { Tables } from '../../core/db/tables';
import type { MediaLinks } from '../media/links';

export type MessageRow = Selectable<Tables['messages']>;

/** Named, because a prepared `select *` fails once a migration adds a column. */
export const MESSAGE_COLUMNS = [
  'id',
  'conversationId',
  'seq',
  'senderId',
  'clientId',
  'text',
  'imageId',
  'isHidden',
  'createdAt',
] as const;

/** Each field is named, because socket events pass through no reply schema. */
export function toMessage(row: MessageRow, links: MediaLinks): Message {
  const { id, conversationId, seq, clientId, senderId, isHidden, createdAt } = row;
  const image = row.imageId && !isHidden ? links.signed(row.imageId) : null;
  return {
    id,
    conversationId,
    seq,
    clientId,
    senderId,
    isHidden,
    createdAt,
    text: isHidden ? null : row.text,
    imageUrl: image?.url ?? null,
    thumbnailUrl: image?.thumbnailUrl ?? null,
  };
}
