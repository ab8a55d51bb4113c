import { hash, randomBytes } from 'node:crypto';
import { DAY, HOUR, later } from '@qaris/market';
import { sql } from 'kysely';
import type { Viewer } from '../../core/access';
import type { Clock } from '../../core/clock';
import { createBatchLoader } from '../../core/db/batch-loader';
import type { Database, Db } from '../../core/db/database';
import { prepared, unplanned, type Slots } from '../../core/db/prepared';
import type { Realtime } from '../../core/realtime/realtime';
import { Refusal } from '../../core/refusal';

const IDLE_LIFETIME = 60 * DAY;
/** Renewing on every call would turn each read into a write. */
const RENEWAL_INTERVAL = HOUR;

const findViewers = prepared((db, { tokenHashes }: Slots<{ tokenHashes: readonly string[] }>) =>
  db
    .selectFrom(sql`unnest(${unplanned(tokenHashes, 'text[]')})`.as('wanted'))
    .innerJoin('sessions', (join) => join.on('tokenHash', '=', sql`wanted`))
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'id',
      'role',
      'status',
      'suspensionReason',
      'isProfileComplete',
      'language',
      'tokenHash',
      'lastUsedAt',
    ]),
);

export class Sessions {
  private readonly findViewer = createBatchLoader(async (tokenHashes: readonly string[]) => {
    const rows = await findViewers(this.db, { tokenHashes });
    return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
  });

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
  ) {}

  async open(db: Db, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await db
      .insertInto('sessions')
      .values({ tokenHash: hashToken(token), userId, lastUsedAt: this.clock.now() })
      .execute();
    return token;
  }

  async authenticate(token: string): Promise<Viewer> {
    const tokenHash = hashToken(token);
    const now = this.clock.now();
    const session = await this.findViewer(tokenHash);
    if (!session) throw new Refusal('signed_out');

    const idleFor = Date.parse(now) - Date.parse(session.lastUsedAt);
    if (idleFor > IDLE_LIFETIME) throw new Refusal('signed_out');
    if (idleFor > RENEWAL_INTERVAL) {
      await this.db
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('tokenHash', '=', tokenHash)
        .execute();
    }
    return session;
  }

  async close({ tokenHash }: Viewer): Promise<void> {
    await this.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    this.realtime.dropSession(tokenHash);
  }

  async forgetExpired(): Promise<void> {
    await this.db
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', later(this.clock.now(), -IDLE_LIFETIME))
      .execute();
  }
}

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
