import * as z from 'zod';
import { blankable, Id, paragraphs, PhotoUrl, refuse } from '../inputs';
import { Timestamp, Uuid } from '../outputs';
import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { ListingCard } from './listings';
import { RequestBrief } from './requests';
import { Person } from './users';

export const LONGEST_MESSAGE = 2000;

export const Message = z.object({
  id: Uuid,
  conversationId: Uuid,
  seq: z.int().describe('Its place in the conversation, from 1.'),
  clientId: Uuid,
  senderId: Uuid,
  text: z.string().nullable(),
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  isHidden: z.boolean().describe('A moderator hid it, so it has no text or image.'),
  createdAt: Timestamp,
});
export type Message = z.infer<typeof Message>;

export const NewMessage = z
  .object({
    conversationId: Id,
    clientId: blankable(Id),
    text: blankable(paragraphs(LONGEST_MESSAGE)),
    imageUrl: blankable(PhotoUrl),
  })
  .superRefine(({ text, imageUrl }, context) => {
    if (!text && !imageUrl) refuse(context, 'required', 'text');
  });
export type NewMessage = z.output<typeof NewMessage>;

export const Conversation = z.object({
  id: Uuid,
  listingId: Uuid.nullable(),
  requestId: Uuid.nullable(),
  memberIds: z.array(Uuid),
  other: Person.nullable().describe('Null once that account is deleted.'),
  listing: ListingCard.nullable().describe('Null once the listing is deleted or hidden.'),
  request: RequestBrief.nullable(),
  lastMessage: Message.nullable(),
  lastMessageAt: Timestamp,
  unreadCount: z.int(),
  otherReadSeq: z.int().describe('The last message that the other member has read.'),
  isBlocked: z.boolean().describe('Either member has blocked the other.'),
  isBlockedByMe: z.boolean(),
});
export type Conversation = z.infer<typeof Conversation>;

export const chatRoutes = {
  openConversation: {
    method: 'POST',
    path: '/conversations',
    access: 'member',
    summary: "The caller's chat about a listing, new or existing",
    body: z.object({ listingId: Id }),
    output: Conversation,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    access: 'signed_in',
    summary: "The caller's chats, the latest active first",
    query: PageQuery,
    output: pageOf(Conversation),
  },
  listEnquirers: {
    method: 'GET',
    path: '/listings/:id/enquirers',
    access: 'signed_in',
    summary: "Those who wrote to the caller about the caller's listing",
    query: PageQuery,
    output: pageOf(Person),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    access: 'signed_in',
    summary: 'One chat',
    output: Conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    access: 'signed_in',
    summary: "A chat's messages, newest first",
    query: PageQuery,
    output: pageOf(Message),
  },
  markRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    access: 'signed_in',
    summary: "Move the caller's read mark forward",
    body: z.object({ seq: z.int32().min(0) }),
  },
} as const satisfies RouteTable;
