import { afterEach, expect, test } from 'vitest';
import {
  databaseUrl,
  dropDatabase,
  ensureDatabase,
  onServer,
} from '../../dev/server/local-database';
import { Market } from '../support/market';
import { run } from './support/programs';

const DATABASE_NAME = `qaris_test_admin_${process.pid}`;

afterEach(() => dropDatabase(DATABASE_NAME));

function runAdminCommand(databaseName, ...args) {
  return run(process.execPath, ['--import', 'tsx', 'apps/server/src/cli.ts', ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl(databaseName) },
  });
}

test('a command on an unmigrated database says to migrate it', async () => {
  await ensureDatabase(DATABASE_NAME);
  await expect(runAdminCommand(DATABASE_NAME, 'app-version', 'ios')).rejects.toMatchObject({
    stderr: 'The database is not migrated. Run: npm run admin -- migrate\n',
  });
});

test('a database that is not UTF-8 is refused', async () => {
  await onServer(
    `create database ${DATABASE_NAME} encoding 'SQL_ASCII' locale 'C' template template0`,
  );
  await expect(runAdminCommand(DATABASE_NAME, 'migrate')).rejects.toMatchObject({
    stderr: expect.stringMatching(/^The database's encoding is SQL_ASCII.*\n$/),
  });
});

test('a read-only database fails to migrate with one line', async () => {
  await ensureDatabase(DATABASE_NAME);
  await onServer(`alter database ${DATABASE_NAME} set default_transaction_read_only = on`);
  await expect(runAdminCommand(DATABASE_NAME, 'migrate')).rejects.toMatchObject({
    stderr: expect.stringMatching(/^The database could not be migrated: .*read-only.*\n$/),
  });
});

test('a malformed address is reported as malformed', async () => {
  await ensureDatabase(DATABASE_NAME);
  await expect(runAdminCommand(DATABASE_NAME, 'grant-moderator', '12345')).rejects.toMatchObject({
    stderr: '"12345" is not a Saudi mobile number or an e-mail address.\n',
  });
});

test('the moderators command lists moderators and no other user', async ({ onTestFinished }) => {
  const market = await new Market().open();
  onTestFinished(() => market.close());
  await market.member();
  await market.moderator({ email: 'noura@example.com' });

  const { stdout } = await runAdminCommand(market.database, 'moderators');
  expect(stdout).toBe('noura@example.com  نورة\n');
});
