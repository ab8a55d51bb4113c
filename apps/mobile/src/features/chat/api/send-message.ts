import type { Acknowledgement, EventResults, Message, NewMessage } from '@qaris/contract';
import { Failure } from '@/shared/api/failure';
import type { LiveSocket } from '@/shared/realtime/socket';

const TRIES = 3;
const ACKNOWLEDGEMENT_WAIT_MS = 5000;

/** Resending is safe, since the server stores each client id once. */
export async function sendMessage(
  socket: LiveSocket | null,
  message: NewMessage,
  waitMs = ACKNOWLEDGEMENT_WAIT_MS,
): Promise<Message> {
  for (let tried = 0; tried < TRIES; tried++) {
    if (!socket?.connected) throw new Failure('offline');
    const reply = (await socket
      .timeout(waitMs)
      .emitWithAck('message:send', message)
      .catch(() => null)) as Acknowledgement<EventResults['message:send']> | null;
    if (reply?.ok) return reply.message;
    if (reply) throw new Failure(reply.code, reply);
  }
  throw new Failure('timeout');
}
