import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { reasonOf, SetupError } from '../startup';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

const CONNECT_TIMEOUT_MS = 10_000;
const POOL_SIZE = 12;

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

  async transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const effects: (() => void)[] = [];
    const result = await this.transaction().execute((tx) => {
      commitEffects.set(tx, effects);
      return work(tx);
    });
    effects.forEach((effect) => effect());
    return result;
  }
}

/** Holds back an effect that cannot be undone, such as a socket event, until the data is safe. */
export function afterCommit(tx: Tx, effect: () => void): void {
  commitEffects.get(tx)!.push(effect);
}

export async function connectDatabase(url: string, log?: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off',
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

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
