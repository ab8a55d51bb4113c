import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { buildConsole } from '../../../dev/server/console';
import { runExpo } from '../../../dev/server/expo';

const BUILD = fileURLToPath(new URL('../../../dev/browser/dist', import.meta.url));

/** Builds the browser entry once and serves it. Each test points it at a server of its own. */
export default async function buildApp() {
  await buildConsole();
  if (!process.env.REUSE_BUILD) {
    const [code] = await once(runExpo('browser', ['export', '--platform', 'web'], ''), 'exit');
    if (code !== 0) throw new Error('The browser entry did not build.');
  }
  const server = createServer(sirv(BUILD, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
