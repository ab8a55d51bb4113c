import { userInfo } from 'node:os';
import { connectDatabase } from '@qaris/server/core/db/database';
import { DatabaseSettings, readSettings } from '@qaris/server/core/settings';
import { reasonOf, SetupError } from '@qaris/server/core/startup';
import pg from 'pg';

const LOCAL_SERVER = 'postgres://localhost:5432';

/** DATABASE_URL, or the server on this machine. */
function serverUrl(): URL {
  const { DATABASE_URL } = readSettings(DatabaseSettings, {
    DATABASE_URL: process.env.DATABASE_URL || LOCAL_SERVER,
  });
  const url = URL.parse(DATABASE_URL);
  if (!url) throw new SetupError('Bad settings: DATABASE_URL is not a valid url.');
  // pg takes its default user from $USER, which containers often leave unset.
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return url;
}

export function databaseUrl(name: string): string {
  const url = serverUrl();
  url.pathname = `/${name}`;
  return url.href;
}

/** The database that DATABASE_URL names, if it names one. */
export function chosenDatabase(): string | undefined {
  return serverUrl().pathname.slice(1) || undefined;
}

/** Runs a statement that is about databases, and so outside any of ours. */
export async function onServer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const { pool } = await connectDatabase(databaseUrl('postgres'));
  return pool.query(statement, values).finally(() => pool.end());
}

export async function ensureDatabase(name: string, template = 'template0'): Promise<string> {
  const { rowCount } = await onServer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await onServer(
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`,
    ).catch((error: unknown) => {
      throw new SetupError(`Cannot create the database ${name}: ${reasonOf(error)}.`);
    });
  }
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
