import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@qaris/market';
import { Logger as QueueLogger, run, runMigrations, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import { SCHEDULE, type JobHandlers } from './jobs';

/** A job held this long belongs to a server that died. Left alone, the queue would wait four hours. */
const LONGEST_JOB_SECONDS = 45;
const RESCUE_INTERVAL = 5 * SECOND;
const RESTART_DELAY_MS = SECOND;

export async function migrateJobQueue(db: Database): Promise<void> {
  await runMigrations({ pgPool: db.pool, logger: new QueueLogger(() => () => undefined) });
}

/** Resolves when the runner has stopped, whether on `signal` or after a database error. */
async function runUntilStopped(
  db: Database,
  handlers: JobHandlers,
  log: Logger,
  signal: AbortSignal,
): Promise<void> {
  const runner = await run({
    pgPool: db.pool,
    taskList: handlers as TaskList,
    crontab: SCHEDULE.join('\n'),
    concurrency: 3,
    noHandleSignals: true,
    // If a job's result cannot be saved, batching stops the runner. Without it, the process exits.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new QueueLogger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') log.warn(message);
    }),
  });
  // `stop` rejects if the runner is already stopping.
  const stopRunner = (): void => void runner.stop().catch(() => undefined);

  // A runner caches a failure of its first fetch, and would then never fetch a job.
  runner.events.once('worker:getJob:error', () => setImmediate(stopRunner));
  signal.addEventListener('abort', stopRunner);
  if (signal.aborted) stopRunner();
  await runner.promise;
  signal.removeEventListener('abort', stopRunner);
}

/** A graphile-worker runner does not survive a database outage, so each one that stops is replaced. */
async function superviseRunner(
  db: Database,
  handlers: JobHandlers,
  log: Logger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await runUntilStopped(db, handlers, log, signal).catch((err: unknown) =>
      log.warn({ err }, 'job runner failed to start'),
    );
    if (!signal.aborted) await sleep(RESTART_DELAY_MS);
  }
}

/** Works through the queue until the returned function is called. */
export function runJobs(db: Database, handlers: JobHandlers, log: Logger): () => Promise<void> {
  const shutdown = new AbortController();
  const supervisor = superviseRunner(db, handlers, log, shutdown.signal);

  const rescue = setInterval(() => {
    sql`select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
      where locked_at < now() - make_interval(secs => ${LONGEST_JOB_SECONDS}) having count(*) > 0`
      .execute(db)
      .catch((err: unknown) => log.warn({ err }, 'could not look for abandoned jobs'));
  }, RESCUE_INTERVAL);

  return () => {
    clearInterval(rescue);
    shutdown.abort();
    return supervisor;
  };
}
