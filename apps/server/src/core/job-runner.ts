import { SECOND } from '@qaris/market';
import { Logger as QueueLogger, run, runMigrations, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import { SCHEDULE, type JobHandlers } from './jobs';

/** A job held this long belongs to a server that died. Left alone, the queue would wait four hours. */
const LONGEST_JOB_SECONDS = 45;
const RESCUE_INTERVAL = 5 * SECOND;

/** By default, one worker that loses the database stops them all for good. */
const REPLACE_LOST_WORKERS: GraphileConfig.Plugin = {
  name: 'replaceLostWorkers',
  worker: { middleware: { poolWorkerPrematureExit: (_, event) => event.replaceWithNewWorker() } },
};

export async function migrateJobQueue(db: Database): Promise<void> {
  await runMigrations({ pgPool: db.pool, logger: new QueueLogger(() => () => undefined) });
}

/** Works through the queue until the returned function is called. */
export async function runJobs(
  db: Database,
  handlers: JobHandlers,
  log: Logger,
): Promise<() => Promise<void>> {
  const runner = await run({
    pgPool: db.pool,
    taskList: handlers as TaskList,
    crontab: SCHEDULE.join('\n'),
    concurrency: 3,
    noHandleSignals: true,
    // Only batched results are retried. An unbatched one that meets an outage ends the process.
    preset: {
      plugins: [REPLACE_LOST_WORKERS],
      worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 },
    },
    logger: new QueueLogger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') log.warn(message);
    }),
  });

  const rescue = setInterval(() => {
    sql`select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
      where locked_at < now() - make_interval(secs => ${LONGEST_JOB_SECONDS}) having count(*) > 0`
      .execute(db)
      .catch((err: unknown) => log.warn({ err }, 'could not look for abandoned jobs'));
  }, RESCUE_INTERVAL);

  return () => {
    clearInterval(rescue);
    return runner.stop();
  };
}
