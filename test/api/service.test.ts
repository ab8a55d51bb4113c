import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ROUTES } from '@qaris/contract';
import { Validator } from '@seriousme/openapi-schema-validator';
import getPort from 'get-port';
import { expect, test } from 'vitest';
import { sharedMarket } from '../support/api-test';

const market = sharedMarket();

test('the OpenAPI document is valid and has every route', async () => {
  const document = await (await fetch(`${market.url}/openapi.json`)).json();
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(ROUTES).sort(),
  );
});

test.each([
  ['/nowhere', {}, 404, 'not_found'],
  ['/listings/42', {}, 404, 'not_found'],
  ['/listings/%E0%A4%A', {}, 400, 'invalid_input'],
  ['/media/..%2F..%2Fpackage.json', {}, 404, 'not_found'],
  ['/auth/otp/request', { body: '{"phone":' }, 400, 'invalid_input'],
  ['/auth/otp/request', { body: '' }, 400, 'invalid_input'],
  ['/auth/otp/request', { body: '[]' }, 400, 'invalid_input'],
  [
    '/auth/otp/request',
    { body: '<phone/>', headers: { 'content-type': 'text/xml' } },
    415,
    'wrong_content_type',
  ],
  ['/auth/otp/request', { body: `"${'x'.repeat(70_000)}"` }, 413, 'too_large'],
])('%s is refused in the usual form (case %#)', async (path, options, status, code) => {
  const method = 'body' in options ? 'POST' : 'GET';
  const response = await fetch(market.url + path, {
    method,
    headers: { 'content-type': 'application/json' },
    ...options,
  });
  expect([response.status, await response.json()]).toMatchObject([
    status,
    { code, message: expect.any(String) },
  ]);
});

async function failureOf(entry, env, ...args) {
  const { code, stderr } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `apps/server/src/${entry}`, ...args],
    { env },
  ).catch((error) => error);
  return { code, lines: stderr.trim().split('\n') };
}

test('bad settings stop the server with one line', async () => {
  expect(
    await failureOf('main.ts', { ...market.environment, SECRET: 'short', PORT: 'eighty' }),
  ).toEqual({
    code: 1,
    lines: [
      expect.stringMatching(
        /^Bad settings: SECRET must have at least 32 characters;.* PORT must be a whole number;.* KANNEL_URL is not set/,
      ),
    ],
  });
});

test('an unreachable database gives one line, without its password', async () => {
  const address = `127.0.0.1:${await getPort()}/qaris`;
  expect(
    await failureOf('cli.ts', { DATABASE_URL: `postgres://qaris:hunter2@${address}` }, 'migrate'),
  ).toEqual({
    code: 1,
    lines: [
      expect.stringContaining(
        `Cannot use PostgreSQL at postgres://${address}: connect ECONNREFUSED`,
      ),
    ],
  });
});
