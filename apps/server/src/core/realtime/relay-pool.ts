import type pg from 'pg';

export interface RelayPool extends pg.Pool {
  /** Resolves once the adapter's latest attempt to connect and LISTEN has succeeded or failed. */
  waitForListener(): Promise<void>;
}

/**
 * Wraps `pool` for Socket.IO's adapter. The adapter never releases a LISTEN connection that has
 * ended, which would leak one pool slot per outage.
 */
export function createRelayPool(pool: pg.Pool, onReconnect: () => void): RelayPool {
  let hasConnected = false;
  let latestConnection: Promise<pg.PoolClient> | undefined;

  async function acquireClient(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    if (hasConnected) onReconnect();
    hasConnected = true;
    return client;
  }

  function connect(): Promise<pg.PoolClient> {
    latestConnection = acquireClient();
    return latestConnection;
  }

  async function waitForListener(): Promise<void> {
    // A client runs its queries in order, so this one completes after the adapter's LISTEN.
    await latestConnection?.then((client) => client.query('select')).catch(() => undefined);
  }

  return { connect, query: pool.query.bind(pool), waitForListener } as RelayPool;
}
