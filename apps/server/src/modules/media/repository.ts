import type { Instant } from '@qaris/market';
import type { Db, Tx } from '../../core/db/database';
import { prepared, type Slots } from '../../core/db/prepared';

export async function insertUpload(
  db: Db,
  upload: { id: string; ownerId: string; discardAfter: Instant },
): Promise<void> {
  await db.insertInto('uploads').values(upload).execute();
}

/** Locks the uploads, so that none is deleted while it is being attached elsewhere. */
export function lockUploads(tx: Tx, ids: string[]): Promise<{ id: string; ownerId: string }[]> {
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
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('attachments').whereRef('uploadId', '=', 'uploads.id'))),
    )
    .returning('id')
    .execute();
}

export function deleteNeverAttached(tx: Tx, now: Instant): Promise<{ id: string }[]> {
  return tx.deleteFrom('uploads').where('discardAfter', '<', now).returning('id').execute();
}

export const findPublicAttachment = prepared((db, { uploadId }: Slots<{ uploadId: string }>) =>
  db
    .selectFrom('attachments')
    .select('recordId')
    .where('uploadId', '=', uploadId)
    .where('isPublic', 'is', true),
);
