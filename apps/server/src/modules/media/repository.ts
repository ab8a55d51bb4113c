import type { Instant } from '@qaris/market';
import { sql } from 'kysely';
import type { Db, Tx } from '../../core/db/database';
import { prepared, type Slots } from '../../core/db/prepared';

const IS_UNATTACHED = sql<boolean>`not exists(select from attachments where upload_id = uploads.id)`;

export async function insertUpload(
  db: Db,
  upload: { id: string; ownerId: string; discardAfter: Instant },
): Promise<void> {
  await db.insertInto('uploads').values(upload).execute();
}

/** Locks the uploads, so that none is deleted while it is being attached elsewhere. */
export function lockUploads(
  tx: Tx,
  ids: string[],
): Promise<{ id: string; ownerId: string | null }[]> {
  return tx
    .selectFrom('uploads')
    .select(['id', 'ownerId'])
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function attachedTo(tx: Tx, recordId: string): Promise<string[]> {
  const rows = await tx
    .selectFrom('attachments')
    .select('uploadId')
    .where('recordId', '=', recordId)
    .execute();
  return rows.map(({ uploadId }) => uploadId);
}

export async function attach(
  tx: Tx,
  recordId: string,
  ids: string[],
  isPublic: boolean,
): Promise<void> {
  await tx
    .insertInto('attachments')
    .values(ids.map((uploadId) => ({ recordId, uploadId, isPublic })))
    .execute();
  await tx.updateTable('uploads').set({ discardAfter: null }).where('id', 'in', ids).execute();
}

/** Returns the uploads that nothing holds any more, whose rows are now gone. */
export async function detach(tx: Tx, recordId: string, ids: string[]): Promise<{ id: string }[]> {
  await tx
    .deleteFrom('attachments')
    .where('recordId', '=', recordId)
    .where('uploadId', 'in', ids)
    .execute();
  return tx
    .deleteFrom('uploads')
    .where('id', 'in', ids)
    .where(IS_UNATTACHED)
    .returning('id')
    .execute();
}

export function deleteNeverAttached(tx: Tx, now: Instant): Promise<{ id: string }[]> {
  return tx.deleteFrom('uploads').where('discardAfter', '<', now).returning('id').execute();
}

/** Returns the uploads that are gone. Those that a report holds stay, with no owner. */
export async function disown(tx: Tx, ownerId: string): Promise<{ id: string }[]> {
  await tx
    .deleteFrom('attachments')
    .using('uploads')
    .whereRef('uploads.id', '=', 'uploadId')
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`not exists(select from reports where reports.id = record_id)`)
    .execute();
  const gone = await tx
    .deleteFrom('uploads')
    .where('ownerId', '=', ownerId)
    .where(IS_UNATTACHED)
    .returning('id')
    .execute();
  await tx.updateTable('uploads').set({ ownerId: null }).where('ownerId', '=', ownerId).execute();
  return gone;
}

export const findPublicAttachment = prepared((db, { uploadId }: Slots<{ uploadId: string }>) =>
  db
    .selectFrom('attachments')
    .select('recordId')
    .where('uploadId', '=', uploadId)
    .where('isPublic', 'is', true),
);
