import { sql } from 'kysely';
import type { Tx } from './db/database';

/** Work that follows a change, by name. A job may run twice, so each is safe to repeat. */
interface JobPayloads {
  deleteFiles: { uploadIds: string[] };
  announceListing: { listingId: string; ownerId: string };
  announcePriceDrop: { listingId: string; ownerId: string };
  tellProviders: { requestId: string };
  textProvider: { requestId: string; userId: string };
  mailModerator: { caseId: string; moderatorId: string };
  checkPayments: object;
  tidyUp: object;
}

export type JobHandlers = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void>;
};

export const SCHEDULE = ['17 * * * * tidyUp', '* * * * * checkPayments ?max=1'];

/** The job is committed with the change that calls for it, or not at all. */
export async function queueJob<Name extends keyof JobPayloads>(
  tx: Tx,
  name: Name,
  payload: JobPayloads[Name],
  { attempts = 25 } = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts => ${attempts})`.execute(
    tx,
  );
}
