import type { AppVersion, Platform } from '@qaris/contract';
import type { Db } from '../../core/db/database';

type Versions = Omit<AppVersion, 'storeUrl'>;

export function findVersions(db: Db, platform: Platform): Promise<Versions> {
  return db
    .selectFrom('appVersions')
    .selectAll()
    .where('platform', '=', platform)
    .executeTakeFirstOrThrow();
}

export async function saveVersions(db: Db, versions: Versions): Promise<void> {
  await db
    .updateTable('appVersions')
    .set(versions)
    .where('platform', '=', versions.platform)
    .execute();
}
