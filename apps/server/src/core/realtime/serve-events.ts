import {
  CLIENT_EVENTS,
  type Acknowledgement,
  type ClientEvent,
  type EventInput,
  type EventResults,
} from '@qaris/contract';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import { checkAccess, type Authenticate, type Viewer } from '../access';
import { asRefusal } from '../http/server';
import { parseInput, Refusal } from '../refusal';
import { sessionRoom, userRoom, type Realtime } from './realtime';

export type EventHandlers = {
  [Event in ClientEvent]: (
    viewer: Viewer,
    input: EventInput<Event>,
  ) => Promise<EventResults[Event]>;
};

const LONGEST_BACKLOG = 1000;

export function serveEvents(
  { io }: Realtime,
  handlers: EventHandlers,
  authenticate: Authenticate,
  log: Logger,
): void {
  const viewerOf = (socket: Socket): Promise<Viewer> => {
    const { token } = socket.handshake.auth;
    return authenticate(typeof token === 'string' ? token : '');
  };

  function refusalOf(error: unknown): Acknowledgement<never> {
    const { status, body, cause } = asRefusal(error);
    if (status >= 500) log.error({ err: cause }, body.code);
    return { ok: false, ...body };
  }

  async function answer(
    socket: Socket,
    event: ClientEvent,
    input: unknown,
  ): Promise<Acknowledgement<object>> {
    // Checked for every event, so that a suspension takes hold on a socket that is already open.
    const viewer = await viewerOf(socket);
    checkAccess(CLIENT_EVENTS[event].access, viewer);
    const parsed = parseInput<EventInput<ClientEvent>>(CLIENT_EVENTS[event].input, input);
    return { ok: true, ...(await handlers[event](viewer, parsed)) };
  }

  io.use((socket, next) => {
    viewerOf(socket)
      .then(({ id, tokenHash }) => socket.join([userRoom(id), sessionRoom(tokenHash)]))
      .then(
        () => next(),
        (error: unknown) => next(new Error(refusalOf(error).code)),
      );
  });

  io.on('connection', (socket) => {
    // A socket's events run one at a time, so messages are stored in the order they were sent.
    let turn = Promise.resolve();
    let backlog = 0;
    for (const event of Object.keys(CLIENT_EVENTS) as ClientEvent[]) {
      socket.on(event, (...args: unknown[]) => {
        const acknowledge = args.findLast((arg) => typeof arg === 'function') as
          ((reply: object) => void) | undefined;
        if (backlog >= LONGEST_BACKLOG) return acknowledge?.(refusalOf(new Refusal('too_fast')));
        backlog++;
        turn = turn.then(async () => {
          const reply = await answer(socket, event, args[0]).catch(refusalOf);
          backlog--;
          acknowledge?.(reply);
        });
      });
    }
  });
}
