import type pg from 'pg';

/**
 * The pool as Socket.IO's adapter needs it. The adapter never returns a listening connection that
 * died, which would cost the pool a place with each outage.
 */
export function relayPool(pool: pg.Pool, onListeningAgain: () => void): pg.Pool {
  let hasListened = false;
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    if (hasListened) onListeningAgain();
    hasListened = true;
    return client;
  }
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}
