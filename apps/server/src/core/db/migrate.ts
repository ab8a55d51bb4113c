import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { CITIES } from '@qaris/market';
import { Migrator, sql, type Migration } from 'kysely';
import { MIGRATIONS_FOLDER } from '../../paths';
import { migrateJobQueue } from '../job-runner';
import { reasonOf, SetupError } from '../startup';
import { connectDatabase, type Database } from './database';

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = await readdir(MIGRATIONS_FOLDER);
  const migrations = files
    .filter((file) => file.endsWith('.sql'))
    .map((file): [string, Migration] => [
      path.basename(file, '.sql'),
      {
        async up(db) {
          await sql.raw(await readFile(path.join(MIGRATIONS_FOLDER, file), 'utf8')).execute(db);
        },
      },
    ]);
  return Object.fromEntries(migrations);
}

function copyCities(db: Database): Promise<unknown> {
  return db
    .insertInto('cities')
    .values(CITIES.map(({ id, lat, lng }) => ({ id, lat, lng })))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ lat: sql`excluded.lat`, lng: sql`excluded.lng` }),
    )
    .execute();
}

/** Under another encoding, PostgreSQL's text functions split Arabic by byte and search breaks. */
async function assertUtf8Encoding(db: Database): Promise<void> {
  const { rows } = await sql<{ serverEncoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]!.serverEncoding;
  if (encoding !== 'UTF8')
    throw new SetupError(
      `The database's encoding is ${encoding}, and must be UTF8. Create it with: createdb --encoding=UTF8 --template=template0 NAME`,
    );
}

function throwMigrationError(error: unknown): never {
  throw new SetupError(`The database could not be migrated: ${reasonOf(error)}.`);
}

/** Brings the database up to date, and returns the names of the migrations that it applied. */
export async function migrate(url: string): Promise<string[]> {
  // Its own connections, since building an index can take longer than any request may.
  const db = await connectDatabase(url);
  try {
    await assertUtf8Encoding(db);
    return await db.connection().execute(async (held) => {
      // Servers that start together take turns. Closing the connections lets go of the lock.
      await sql`select pg_advisory_lock(hashtext('qaris migrations'))`.execute(held);
      await migrateJobQueue(db).catch(throwMigrationError);
      const { error, results = [] } = await new Migrator({
        db,
        provider: { getMigrations },
      }).migrateToLatest();
      if (error) throwMigrationError(error);
      await copyCities(db);
      return results.map(({ migrationName }) => migrationName);
    });
  } finally {
    await db.pool.end();
  }
}
