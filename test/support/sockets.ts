import { io } from 'socket.io-client';

/** A person's open socket, with everything that it has heard, by event. */
export async function connect(url, { token }) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const events = [];
  socket.onAny((event, payload) => events.push({ event, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return {
    socket,
    heard: (name) => events.filter(({ event }) => event === name).map(({ payload }) => payload),
    join: (conversationId) => socket.emitWithAck('conversation:join', { conversationId }),
    send: (conversationId, text, more) =>
      socket.emitWithAck('message:send', { conversationId, text, ...more }),
  };
}
