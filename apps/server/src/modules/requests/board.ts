import type { BoardQuery, Page, PageQuery, QuickRequest } from '@qaris/contract';
import type { Clock } from '../../core/clock';
import type { Database } from '../../core/db/database';
import { mapPage } from '../../core/db/paging';
import { found } from '../../core/refusal';
import type { MediaLinks } from '../media/links';
import { toPerson } from '../users/person';
import { findById, findInvolving, findOpen, type ShownRow } from './board-queries';

/** Reads requests as a given viewer may see them. */
export class Board {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: MediaLinks,
  ) {}

  async open(viewerId: string, query: BoardQuery): Promise<Page<QuickRequest>> {
    const page = await findOpen(this.db, { ...query, viewerId, now: this.clock.now() }, query);
    return mapPage(page, (row) => this.toRequest(row, viewerId));
  }

  async involving(
    viewerId: string,
    role: 'owner' | 'responder',
    paging: PageQuery,
  ): Promise<Page<QuickRequest>> {
    const page = await findInvolving[role](this.db, { viewerId }, paging);
    return mapPage(page, (row) => this.toRequest(row, viewerId));
  }

  async get(viewerId: string, id: string): Promise<QuickRequest> {
    return found((await this.byId(viewerId, [id]))[0]);
  }

  async byId(viewerId: string, ids: string[]): Promise<QuickRequest[]> {
    const rows = await findById(this.db, { viewerId, ids });
    return rows.map((row) => this.toRequest(row, viewerId));
  }

  private toRequest(row: ShownRow, viewerId: string): QuickRequest {
    const isOwn = row.ownerId === viewerId;
    const hasPin = row.lat !== null;
    const isOwnOfferAccepted = row.acceptedId === viewerId;
    const isPinExact = hasPin && (isOwn || isOwnOfferAccepted);
    const isRough = hasPin && !isPinExact;
    return Object.assign(
      row as Omit<ShownRow, 'status'>,
      {
        lat: isRough ? row.roughLat : row.lat,
        lng: isRough ? row.roughLng : row.lng,
        isPinExact,
        isOwnOfferAccepted,
        owner: toPerson(row, this.links),
        status: row.status === 'open' && row.expiresAt <= this.clock.now() ? 'expired' : row.status,
        photoUrl: row.photoId && this.links.signed(row.photoId).url,
        notifiedCount: isOwn ? row.notifiedCount : null,
      } as const,
    );
  }
}
