import type { Server as HttpServer } from 'node:http';
import type { ServerToClient } from '@qaris/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { Database } from '../db/database';
import { createRelayPool, type RelayPool } from './relay-pool';

const LARGEST_EVENT_BYTES = 64 * 1024;
/** Events within this time share one NOTIFY. */
const RELAY_DELAY_MS = 10;

type Telling = [rooms: string[], event: string, ...payload: unknown[]];

export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`;

/** Reaches users' open apps, on whichever server they are connected to. */
export class Realtime {
  readonly io: Server;
  private readonly relayPool: RelayPool;
  private readonly forOtherServers: Telling[] = [];

  constructor(server: HttpServer, db: Database, log: Logger) {
    this.relayPool = createRelayPool(db.pool, () => this.reconnectEveryone());
    this.io = new Server(server, {
      serveClient: false,
      maxHttpBufferSize: LARGEST_EVENT_BYTES,
      adapter: createAdapter(this.relayPool, {
        // PostgreSQL refuses a notice of exactly 8000 bytes, which the default would still send.
        payloadThreshold: 7900,
        errorHandler: (err) => log.warn({ err }, 'socket fan-out failed'),
      }),
    });
    this.io.on('tellings', (tellings: Telling[]) =>
      tellings.forEach((telling) => this.tellHere(telling)),
    );
  }

  /** Delivery is at most once. Whatever matters is stored first, and fetched again on reconnecting. */
  tell<Event extends keyof ServerToClient>(
    userIds: string[],
    event: Event,
    ...payload: Parameters<ServerToClient[Event]>
  ): void {
    // With no room named, Socket.IO would tell everyone.
    if (userIds.length === 0) return;
    const telling: Telling = [userIds.map(userRoom), event, ...payload];
    // A plain broadcast would make this server's sockets wait for PostgreSQL, and arrive out of order.
    this.tellHere(telling);
    if (this.forOtherServers.push(telling) === 1) {
      setTimeout(
        () => this.io.serverSideEmit('tellings', this.forOtherServers.splice(0)),
        RELAY_DELAY_MS,
      );
    }
  }

  dropSession(tokenHash: string): void {
    this.io.in(sessionRoom(tokenHash)).disconnectSockets(true);
  }

  dropUser(userId: string): void {
    this.io.in(userRoom(userId)).disconnectSockets(true);
  }

  /** Other servers' events were lost while this one could not listen. Apps catch up as they reconnect. */
  reconnectEveryone(): void {
    for (const socket of this.io.sockets.sockets.values()) socket.conn.close();
  }

  async close(): Promise<void> {
    // If it is closed while connecting, the adapter leaks its connection and `pool.end` never resolves.
    await this.relayPool.waitForListener();
    await this.io.close();
  }

  private tellHere([rooms, event, ...payload]: Telling): void {
    this.io.local.to(rooms).emit(event, ...payload);
  }
}
