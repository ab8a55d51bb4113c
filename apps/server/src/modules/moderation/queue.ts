import {
  MODERATION_ACTIONS,
  type Case,
  type CaseCounts,
  type CaseFile,
  type CasesQuery,
  type Decision,
  type Page,
  type Snapshot,
} from '@qaris/contract';
import { foldedWords, riyadhDay, withoutArticle } from '@qaris/market';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Clock } from '../../core/clock';
import type { Database } from '../../core/db/database';
import { highestFirst } from '../../core/db/paging';
import type { Tables } from '../../core/db/tables';
import { found } from '../../core/refusal';
import type { MediaLinks } from '../media/links';
import { PERSON_COLUMNS, toPerson } from '../users/person';
import { ACTION_RULES } from './actions';
import { photoIdsIn, toSnapshot } from './evidence';
import { findSituation, type CaseRow } from './repository';
import { findCurrentSnapshot } from './snapshots';

const MAX_RELATED_CASES = 10;

/** What the console reads. */
export class CaseQueue {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: MediaLinks,
  ) {}

  async counts(): Promise<CaseCounts> {
    const { rows } = await sql<CaseCounts>`
      select count(*)::int as open, (count(*) filter (where is_auto_hidden))::int as auto_hidden,
        (select count(distinct case_id)::int from decisions where created_at >= ${`${riyadhDay(this.clock.now())}T00:00+03`}) as decided_today,
        (select count(*)::int from users where status = 'suspended') as suspended_users
      from cases where status = 'open'`.execute(this.db);
    return rows[0]!;
  }

  list(query: CasesQuery): Promise<Page<Case>> {
    const patterns = foldedWords(query.q ?? '').map((word) => `%${withoutArticle(word)}%`);
    const isOpen = query.state === 'open';
    const cases = this.cases()
      .where('status', isOpen ? '=' : '<>', 'open')
      .where(sql<boolean>`search_text like all(${patterns}::text[])`);
    return highestFirst(
      cases,
      isOpen ? [sql`is_auto_hidden::int`, sql`-seq`] : [sql.ref('seq')],
      query,
    );
  }

  async file(id: string): Promise<CaseFile> {
    const current = found(await this.cases().where('id', '=', id).executeTakeFirst());
    const [situation, currentSnapshot, owner, reports, relatedCases, history] = await Promise.all([
      findSituation(this.db, current),
      this.getCurrentSnapshot(current),
      this.owner(current),
      this.reports(current),
      this.listRelatedCases(current),
      this.history(current),
    ]);
    const actions = MODERATION_ACTIONS.filter((action) =>
      ACTION_RULES[action].isPossible({ ...current, ...situation }),
    );
    return {
      ...current,
      targetState: situation.targetState,
      currentSnapshot,
      owner,
      reports,
      relatedCases,
      history,
      actions,
    };
  }

  private cases(): SelectQueryBuilder<Tables, 'cases', CaseRow & Case> {
    return this.db
      .selectFrom('cases')
      .selectAll()
      .select([
        sql<string | null>`(select display_name from users where id = owner_id)`.as('ownerName'),
        sql<
          Case['reasons']
        >`array(select reason from reports where case_id = cases.id order by created_at)`.as(
          'reasons',
        ),
      ]);
  }

  private async getCurrentSnapshot({ targetType, targetId }: CaseRow): Promise<Snapshot | null> {
    const snapshot = await findCurrentSnapshot(this.db, targetType, targetId);
    return snapshot && toSnapshot(snapshot, snapshot.photoIds, this.links);
  }

  private async owner({ ownerId }: CaseRow): Promise<CaseFile['owner']> {
    const row = await this.db
      .selectFrom('users')
      .select([...PERSON_COLUMNS, 'language', 'status', 'suspensionReason'])
      .where('id', '=', ownerId)
      .executeTakeFirst();
    return row ? { ...row, ...toPerson(row, this.links) } : null;
  }

  private async reports({ id }: CaseRow): Promise<CaseFile['reports']> {
    const rows = await this.db
      .selectFrom('reports')
      .leftJoin('users', 'users.id', 'reporterId')
      .selectAll('reports')
      .select('displayName as reporterName')
      .where('caseId', '=', id)
      .orderBy('reports.createdAt', 'desc')
      .execute();
    const photoIds = rows.flatMap(({ snapshot }) => photoIdsIn(snapshot));
    const kept = await this.db
      .selectFrom('uploads')
      .select('id')
      .where(sql<boolean>`id = any(${photoIds})`)
      .execute();
    return rows.map((row) => ({
      ...row,
      snapshot: toSnapshot(
        row.snapshot,
        kept.map((upload) => upload.id),
        this.links,
      ),
    }));
  }

  private listRelatedCases({ id, ownerId }: CaseRow): Promise<Case[]> {
    return this.cases()
      .where('ownerId', '=', ownerId)
      .where('status', '=', 'open')
      .where('id', '<>', id)
      .orderBy('seq')
      .limit(MAX_RELATED_CASES)
      .execute();
  }

  private history({ id, ownerId }: CaseRow): Promise<Decision[]> {
    return this.db
      .selectFrom('decisions')
      .innerJoin('cases', 'cases.id', 'caseId')
      .leftJoin('users', 'users.id', 'moderatorId')
      .select([
        'caseId',
        'label as caseLabel',
        'action',
        'reason',
        // A moderator who has only ever used the console has no display name.
        sql<string | null>`coalesce(nullif(display_name, ''), email, phone)`.as('moderatorName'),
        'decisions.createdAt',
      ])
      .where((eb) => eb.or({ 'cases.id': id, ownerId }))
      .orderBy('decisions.seq', 'desc')
      .limit(50)
      .execute();
  }
}
