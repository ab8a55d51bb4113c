import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { MIGRATIONS_FOLDER } from '../../paths';
import { migrateJobQueue } from '../jobs';
import { reasonOf, SetupError } from '../startup';
import type { Database } from './database';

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

/** Brings the database up to date, and returns the names of the migrations that it applied. */
export async function migrate(db: Database): Promise<string[]> {
  const { error, results = [] } = await new Migrator({
    db,
    provider: { getMigrations },
  }).migrateToLatest();
  if (error) throw new SetupError(`The database could not be migrated: ${reasonOf(error)}.`);
  await migrateJobQueue(db);
  return results.map(({ migrationName }) => migrationName);
}
