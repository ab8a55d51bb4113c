import * as z from 'zod';
import type { ErrorBody } from './errors';
import { Id } from './inputs';
import type { Access } from './route';
import { NewMessage, type Message } from './routes/chat';
import type { Notification } from './routes/notifications';

/** What a client may emit, who may, and with what. */
export const CLIENT_EVENTS = {
  'conversation:join': { access: 'signed_in', input: z.object({ conversationId: Id }) },
  'message:send': { access: 'member', input: NewMessage },
} as const satisfies Record<string, { access: Access; input: z.ZodType }>;

export type ClientEvent = keyof typeof CLIENT_EVENTS;
export type EventInput<Event extends ClientEvent> = z.output<
  (typeof CLIENT_EVENTS)[Event]['input']
>;

export interface EventResults {
  /** `lastSeq` tells a client that rejoins whether it missed anything. */
  'conversation:join': { lastSeq: number };
  'message:send': { message: Message };
}

export type Acknowledgement<Result> = ({ ok: true } & Result) | ({ ok: false } & ErrorBody);

export type ClientToServer = {
  [Event in ClientEvent]: (
    input: EventInput<Event>,
    acknowledge: (reply: Acknowledgement<EventResults[Event]>) => void,
  ) => void;
};

export interface ServerToClient {
  'message:new': (message: Message) => void;
  'conversation:read': (mark: { conversationId: string; userId: string; seq: number }) => void;
  /** A moderator hid or restored a message, or the other member deleted their account. */
  'conversation:changed': (change: { conversationId: string }) => void;
  'notification:new': (notification: Notification) => void;
  'request:changed': (change: { requestId: string }) => void;
  'block:changed': (change: { userId: string; isBlocked: boolean }) => void;
}
