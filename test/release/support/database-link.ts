import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A relay in front of PostgreSQL, so that a test can cut the servers off without touching PostgreSQL. */
export async function cuttableLink(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const open = new Set();
  let isCut = false;

  const relay = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy();
    const far = connect(
      host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true },
    );
    open.add(near);
    pipeline(near, far, near, () => open.delete(near));
  }).unref();
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    cut() {
      isCut = true;
      open.forEach((socket) => socket.destroy());
    },
    mend: () => (isCut = false),
  };
}
