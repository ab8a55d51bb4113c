import { PLATFORMS, type Platform } from '@qaris/contract';
import { Argument, Command } from 'commander';
import {
  applyMigrations,
  liftSuspension,
  listRefunds,
  setRole,
  setVersions,
} from './admin/commands';
import { connectDatabase, type Database } from './core/db/database';
import { DatabaseSettings, readSettings } from './core/settings';
import { runProgram } from './core/startup';

function run(command: (db: Database) => Promise<string>): Promise<void> {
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
  .action(() => run(applyMigrations));

program
  .command('grant-moderator <phone-or-email>')
  .description('let an account use the console')
  .action((address: string) => run((db) => setRole(db, address, 'moderator')));

program
  .command('revoke-moderator <phone-or-email>')
  .description('take that right away')
  .action((address: string) => run((db) => setRole(db, address, 'user')));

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
