import { toMoney } from '@qaris/market';
import { Command } from 'commander';
import { connectDatabase, type Database } from './core/db/database';
import { migrate } from './core/db/migrate';
import { DatabaseSettings, readSettings } from './core/settings';
import { runProgram } from './core/startup';
import { findRefundsDue } from './modules/deals/sessions-repository';

/** Runs one command against the database, and prints what it says. */
function report(command: (db: Database) => Promise<string>): Promise<void> {
  return runProgram(async () => {
    const db = await connectDatabase(readSettings(DatabaseSettings, process.env).DATABASE_URL);
    console.log(await command(db));
    await db.pool.end();
  });
}

const program = new Command('npm run admin --').description("The operator's commands.");

program
  .command('migrate')
  .description('bring the database up to date')
  .action(() =>
    report(async (db) => {
      const applied = await migrate(db);
      return applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The database is up to date.';
    }),
  );

program
  .command('refunds')
  .description('list confirmed payments that paid no commission')
  .action(() =>
    report(async (db) => {
      const lines = (await findRefundsDue(db)).map(
        ({ paymentId, sessionId, minorUnits, currency }) =>
          `${toMoney(BigInt(minorUnits))} ${currency}  payment ${paymentId}  reference ${sessionId}`,
      );
      return lines.join('\n') || 'No refunds are due.';
    }),
  );

await program.parseAsync();
