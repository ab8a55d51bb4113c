import type { ClientToServer, ServerToClient } from '@qaris/contract';
import { SECOND } from '@qaris/market';
import { io, type Socket } from 'socket.io-client';

export type LiveSocket = Socket<ServerToClient, ClientToServer>;

const LONGEST_BACKOFF = 10 * SECOND;

export function openSocket(url: string, token: string): LiveSocket {
  // With no long polling, a load balancer needs no sticky sessions.
  const socket: LiveSocket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: LONGEST_BACKOFF,
  });

  // Socket.IO gives up when the server refuses it, even if only the database was away.
  socket.on('connect_error', ({ message }) => {
    if (!socket.active && message !== 'signed_out') {
      setTimeout(() => socket.hasListeners('connect_error') && socket.connect(), LONGEST_BACKOFF);
    }
  });
  return socket;
}
