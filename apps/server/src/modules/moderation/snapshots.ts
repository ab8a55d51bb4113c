import type { ReportTarget } from '@qaris/market';
import type { Selectable } from 'kysely';
import type { Db } from '../../core/db/database';
import type { StoredSnapshot, Tables } from '../../core/db/tables';

export const EMPTY_SNAPSHOT: StoredSnapshot = {
  title: '',
  text: '',
  details: [],
  categoryId: null,
  requestType: null,
  city: null,
  destination: null,
  priceSar: null,
  ratePeriod: null,
  photoIds: [],
  messages: [],
};

function filterStrings(...values: unknown[]): string[] {
  return values.filter((value): value is string => typeof value === 'string' && value !== '');
}

export function snapshotListing(listing: Selectable<Tables['listings']>): StoredSnapshot {
  // `condition` is an enum value, while the other string specs are the owner's own text.
  const freeTextSpecs = Object.values({ ...listing.specs, condition: null });
  return {
    ...EMPTY_SNAPSHOT,
    title: listing.title,
    text: listing.description,
    details: filterStrings(listing.cargoType, listing.route, ...freeTextSpecs),
    categoryId: listing.categoryId,
    city: listing.city,
    priceSar: listing.priceSar,
    ratePeriod: listing.ratePeriod,
    photoIds: listing.photoIds,
  };
}

export function snapshotRequest(request: Selectable<Tables['requests']>): StoredSnapshot {
  return {
    ...EMPTY_SNAPSHOT,
    text: filterStrings(request.note, request.cargo).join('\n'),
    details: filterStrings(request.unitBrand, request.alarmCode),
    requestType: request.type,
    city: request.originCity,
    destination: request.destination,
    photoIds: filterStrings(request.photoId),
  };
}

export function snapshotUser(user: Selectable<Tables['users']>): StoredSnapshot {
  return {
    ...EMPTY_SNAPSHOT,
    title: user.displayName,
    city: user.city,
    photoIds: filterStrings(user.avatarId),
  };
}

export function snapshotRating({ stars, comment }: Selectable<Tables['ratings']>): StoredSnapshot {
  return { ...EMPTY_SNAPSHOT, text: filterStrings('★'.repeat(stars!), comment).join('\n') };
}

/** The target's current content, even if hidden. Null if it is deleted, or is a message (immutable). */
export async function findCurrentSnapshot(
  db: Db,
  targetType: ReportTarget,
  id: string,
): Promise<StoredSnapshot | null> {
  switch (targetType) {
    case 'listing': {
      const row = await db
        .selectFrom('listings')
        .selectAll()
        .where('id', '=', id)
        .where('status', '<>', 'deleted')
        .executeTakeFirst();
      return row ? snapshotListing(row) : null;
    }
    case 'request': {
      const row = await db
        .selectFrom('requests')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      return row ? snapshotRequest(row) : null;
    }
    case 'user': {
      const row = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
      return row ? snapshotUser(row) : null;
    }
    case 'rating': {
      const row = await db
        .selectFrom('ratings')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      return row ? snapshotRating(row) : null;
    }
    case 'message':
      return null;
  }
}
