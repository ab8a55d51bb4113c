import { migrate } from '@qaris/server/core/db/migrate';
import { dropDatabase, ensureDatabase } from '../../dev/server/local-database';

/** Migrates one database, which each test file then copies. */
export default async function setUp(project) {
  const name = `qaris_test_${process.pid}`;
  await dropDatabase(name);
  await migrate(await ensureDatabase(name));
  project.provide('templateDatabase', name);
  return () => dropDatabase(name);
}
