import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { reasonOf, SetupError } from '../startup';
import { isDeadlock } from './failures';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

const CONNECT_TIMEOUT_MS = 5000;
const POOL_SIZE = 12;

export const SESSION_OPTIONS = [
  // Compiling a query takes longer than any of ours runs.
  '-c jit=off',
  // The default is for spinning disks, and prefers sorting to walking an index.
  '-c random_page_cost=1.1',
  // With less, a search for a common word forgets which rows matched and rereads whole pages.
  '-c work_mem=32MB',
].join(' ');

pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

const commitEffects = new WeakMap<Tx, (() => void)[]>();

export class Database extends Kysely<Tables> {
  constructor(readonly pool: pg.Pool) {
    super({
      dialect: new PostgresDialect({ pool }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
  }

  /** PostgreSQL breaks a deadlock by rolling one side back, and that side then runs again. */
  async transact<Result>(work: (tx: Tx) => Promise<Result>, retries = 2): Promise<Result> {
    const effects: (() => void)[] = [];
    try {
      const result = await this.transaction().execute((tx) => {
        commitEffects.set(tx, effects);
        return work(tx);
      });
      effects.forEach((effect) => effect());
      return result;
    } catch (error) {
      if (retries > 0 && isDeadlock(error)) return this.transact(work, retries - 1);
      throw error;
    }
  }
}

/** Holds back an effect that cannot be undone, such as a socket event, until the data is safe. */
export function afterCommit(tx: Tx, effect: () => void): void {
  commitEffects.get(tx)!.push(effect);
}

export async function connectDatabase(
  url: string,
  { log, statementTimeoutMs }: { log?: Logger; statementTimeoutMs?: number } = {},
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    // A connection holds its prepared plans, so it is kept through a lull.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    // These two cover a peer that vanishes without closing its connection.
    query_timeout: statementTimeoutMs && statementTimeoutMs + 2000,
    idle_in_transaction_session_timeout: statementTimeoutMs,
    keepAlive: true,
    options: SESSION_OPTIONS,
  });
  // Unheard, a dropped connection would end the process. Its query, if any, fails by itself.
  pool.on('error', (error) => log?.warn({ reason: error.message }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const address = url.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
    throw new SetupError(
      `Cannot use PostgreSQL at ${address}: ${reasonOf(error)}. Check that it runs, and DATABASE_URL.`,
    );
  }
  return new Database(pool);
}
