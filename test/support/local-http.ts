import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** `answer` returns [status, body], or nothing to leave the caller hanging. */
export async function startHttp(answer) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const { pathname, searchParams } = new URL(incoming.url, 'http://local');
    const request = {
      method: incoming.method,
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);
    const [status, body] = answer(request) ?? [];
    if (status)
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${server.address().port}`, requests, stop };
}

/** The same, for the length of one test. */
export async function localHttp(answer) {
  const server = await startHttp(answer);
  onTestFinished(server.stop);
  return server;
}

/** The ways in which any JSON service lets its caller down. */
export const BAD_ANSWERS = [
  ['401', [401, { type: 'authentication_error', error: 'Unauthorized' }], /answered 401/],
  ['429', [429, { type: 'rate_limit_error' }], /answered 429/],
  ['503', [503, '<html>Service Unavailable</html>'], /answered 503/],
  ['a body that is not JSON', [200, '<html>Welcome</html>'], /JSON/],
  ['an empty reply', [200, ''], /JSON/],
  ['JSON of another shape', [200, {}], /expected/],
  ['a hang', undefined, /timeout/],
];
