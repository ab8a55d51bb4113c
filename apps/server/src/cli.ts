import { PLATFORMS, type Platform } from '@qaris/contract';
import { Argument, Command } from 'commander';
import pg from 'pg';
import {
  applyMigrations,
  liftSuspension,
  listModerators,
  listRefunds,
  setRole,
  setVersions,
} from './admin/commands';
import { connectDatabase, type Database } from './core/db/database';
import { DatabaseSettings, readSettings } from './core/settings';
import { runProgram, SetupError } from './core/startup';

const UNDEFINED_TABLE = '42P01';

function rethrowCommandError(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE)
    throw new SetupError('The database is not migrated. Run: npm run admin -- migrate');
  throw error;
}

function run(command: (db: Database) => Promise<string>): Promise<void> {
  return runProgram(async () => {
    const db = await connectDatabase(readSettings(DatabaseSettings, process.env).DATABASE_URL);
    console.log(await command(db).catch(rethrowCommandError));
    await db.pool.end();
  });
}

const program = new Command('npm run admin --').description("The operator's commands.");

program
  .command('migrate')
  .description('bring the database up to date')
  .action(() => run(applyMigrations));

program
  .command('grant-moderator <phone-or-email>')
  .description('let an account use the console')
  .action((address: string) => run((db) => setRole(db, address, 'moderator')));

program
  .command('revoke-moderator <phone-or-email>')
  .description("remove an account's access to the console")
  .action((address: string) => run((db) => setRole(db, address, 'user')));

program
  .command('moderators')
  .description('list the accounts that have the moderator role')
  .action(() => run(listModerators));

program
  .command('lift-suspension <phone-or-email>')
  .description('make a suspended account active')
  .action((address: string) => run((db) => liftSuspension(db, address)));

program
  .command('app-version')
  .description("show or set the app's versions")
  .addArgument(new Argument('<platform>').choices(PLATFORMS))
  .option('--latest <version>', 'older apps are offered an update')
  .option('--minimum <version>', 'older apps must update')
  .action((platform: Platform, changes: object) => run((db) => setVersions(db, platform, changes)));

program
  .command('refunds')
  .description('list confirmed payments that paid no commission')
  .action(() => run(listRefunds));

await program.parseAsync();
