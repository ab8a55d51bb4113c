import { randomUUID } from 'node:crypto';
import type { Photo } from '@qaris/contract';
import { DAY, later } from '@qaris/market';
import type { Clock } from '../../core/clock';
import type { Database, Tx } from '../../core/db/database';
import { queueJob } from '../../core/jobs';
import type { DailyQuotas, Quota } from '../../core/quotas';
import { found, invalid, Refusal } from '../../core/refusal';
import type { FileStore } from '../../outside/files/file-store';
import { fileNames, uploadIdIn, type MediaLinks } from './links';
import { processPhoto } from './process-photo';
import * as repository from './repository';

const UNATTACHED_LIFETIME = 7 * DAY;
const DAILY_UPLOADS: Quota = { name: 'uploads', perDay: 3000, refusal: 'daily_limit' };

interface PhotoSet {
  recordId: string;
  ownerId: string;
  urls: string[];
  isPublic: boolean;
  /** The input to blame if an address is not one of the owner's uploads. */
  field: string;
}

export class Media {
  constructor(
    private readonly db: Database,
    private readonly files: FileStore,
    private readonly clock: Clock,
    private readonly quotas: DailyQuotas,
    readonly links: MediaLinks,
  ) {}

  async upload(ownerId: string, bytes: Buffer): Promise<Photo> {
    await this.quotas.spend(this.db, DAILY_UPLOADS, ownerId);
    const { full, thumbnail } = await processPhoto(bytes);
    const id = randomUUID();
    // The row comes first, so that the tidy-up can find whatever a failed write leaves.
    await repository.insertUpload(this.db, {
      id,
      ownerId,
      discardAfter: later(this.clock.now(), UNATTACHED_LIFETIME),
    });
    const names = fileNames(id);
    await Promise.all([
      this.files.write(names.full, full),
      this.files.write(names.thumbnail, thumbnail),
    ]);
    return this.links.signed(id);
  }

  /** Makes these the record's only photos, and returns their upload ids in order. */
  async setPhotos(
    tx: Tx,
    { recordId, ownerId, urls, isPublic, field }: PhotoSet,
  ): Promise<string[]> {
    const named = urls.map(uploadIdIn);
    const wanted = [...new Set(named)].filter((id) => id !== undefined);
    const current = await repository.attachedTo(tx, recordId);
    const uploads = await repository.lockUploads(tx, [...wanted, ...current]);
    const isOwn = (id?: string): boolean =>
      uploads.some((upload) => upload.id === id && upload.ownerId === ownerId);
    if (!named.every(isOwn)) throw invalid({ [field]: 'unknown_upload' });

    const added = wanted.filter((id) => !current.includes(id));
    if (added.length > 0) await repository.attach(tx, recordId, added, isPublic);
    await this.release(
      tx,
      recordId,
      current.filter((id) => !wanted.includes(id)),
    );
    return wanted;
  }

  async clearPhotos(tx: Tx, recordId: string): Promise<void> {
    const current = await repository.attachedTo(tx, recordId);
    await repository.lockUploads(tx, current);
    await this.release(tx, recordId, current);
  }

  /** Holds the photos privately for a report, whatever their owner does with them meanwhile. */
  async keepAsEvidence(tx: Tx, reportId: string, uploadIds: string[]): Promise<void> {
    const uploads = await repository.lockUploads(tx, uploadIds);
    if (uploads.length > 0)
      await repository.attach(
        tx,
        reportId,
        uploads.map(({ id }) => id),
        false,
      );
  }

  async deleteAllButEvidence(tx: Tx, ownerId: string): Promise<void> {
    await queueDeletion(tx, await repository.disown(tx, ownerId));
  }

  async read(
    fileName: string,
    query: Record<string, unknown>,
  ): Promise<{ bytes: Buffer; isPublic: boolean }> {
    const uploadId = found(uploadIdIn(fileName));
    if (!Object.values(fileNames(uploadId)).includes(fileName)) throw new Refusal('not_found');
    const isSigned = this.links.isSigned(uploadId, query);
    if (!isSigned) found((await repository.findPublicAttachment(this.db, { uploadId }))[0]);
    return { bytes: found(await this.files.read(fileName)), isPublic: !isSigned };
  }

  discardNeverAttached(): Promise<void> {
    return this.db.transact(async (tx) =>
      queueDeletion(tx, await repository.deleteNeverAttached(tx, this.clock.now())),
    );
  }

  async deleteFiles(uploadIds: string[]): Promise<void> {
    for (const id of uploadIds) {
      await Promise.all(Object.values(fileNames(id)).map((name) => this.files.remove(name)));
    }
  }

  private async release(tx: Tx, recordId: string, ids: string[]): Promise<void> {
    if (ids.length > 0) await queueDeletion(tx, await repository.detach(tx, recordId, ids));
  }
}

async function queueDeletion(tx: Tx, uploads: { id: string }[]): Promise<void> {
  if (uploads.length > 0)
    await queueJob(tx, 'deleteFiles', { uploadIds: uploads.map(({ id }) => id) });
}
