import { connectDatabase } from '@qaris/server/core/db/database';
import { migrateJobQueue, runJobs } from '@qaris/server/core/job-runner';
import { queueJob } from '@qaris/server/core/jobs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/server/local-database';
import { cuttableLink } from './support/database-link';

const DATABASE_NAME = `qaris_test_jobs_${process.pid}`;

let directDb, link, proxiedDb, stopJobs;

beforeEach(async () => {
  const databaseUrl = await ensureDatabase(DATABASE_NAME);
  directDb = await connectDatabase(databaseUrl);
  await migrateJobQueue(directDb);
  link = await cuttableLink(databaseUrl);
  proxiedDb = await connectDatabase(link.url);
});

afterEach(async () => {
  await stopJobs();
  await Promise.all([directDb.pool.end(), proxiedDb.pool.end()]);
  await dropDatabase(DATABASE_NAME);
});

test('jobs run again after a database outage that began during a job', async () => {
  const handlers = { tidyUp: async () => link.cut(), deleteFiles: vi.fn() };
  const log = { warn: vi.fn() };
  stopJobs = runJobs(proxiedDb, handlers, log);

  await queueJob(directDb, 'tidyUp', {}, { attempts: 1 });
  await expect
    .poll(() => log.warn)
    .toHaveBeenCalledWith(expect.stringContaining('Failed to complete jobs'));
  link.mend();
  await queueJob(directDb, 'deleteFiles', { uploadIds: [] });

  await expect.poll(() => handlers.deleteFiles).toHaveBeenCalled();
});
