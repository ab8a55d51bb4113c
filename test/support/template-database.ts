import { connectDatabase } from '@qaris/server/core/db/database';
import { migrate } from '@qaris/server/core/db/migrate';
import { dropDatabase, ensureDatabase } from '../../dev/server/local-database';

/** Migrates one database, which each test file then copies. */
export default async function setUp(project) {
  const name = `qaris_test_${process.pid}`;
  await dropDatabase(name);
  const db = await connectDatabase(await ensureDatabase(name));
  await migrate(db);
  await db.pool.end();
  project.provide('templateDatabase', name);
  return () => dropDatabase(name);
}
