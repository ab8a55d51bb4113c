import { cityById, nameIn, REQUEST_KINDS, type Language, type RequestType } from '@qaris/market';
import { sql } from 'kysely';
import type { Clock } from '../../core/clock';
import type { Database, Tx } from '../../core/db/database';
import { queueJob } from '../../core/jobs';
import type { DailyQuotas } from '../../core/quotas';
import type { Sms } from '../../outside/sms/sms';
import { isOpenAt } from './repository';

const MOST_PER_REQUEST = 20;
const PER_PERSON = { name: 'request texts', perDay: 5 };
const VALID_FOR_MINUTES = 120;

/** Made only of our own words, so that nobody can send a stranger a text through us. */
function requestText(language: Language, type: RequestType, cityId: string): string {
  const [kind, city] = [nameIn(language, REQUEST_KINDS[type]), nameIn(language, cityById(cityId))];
  return language === 'ar'
    ? `قارس: طلب ${kind} جديد في ${city}. افتح التطبيق.`
    : `Qaris: new ${kind.toLowerCase()} request in ${city}.`;
}

/** Reaches providers whose app is closed, by SMS, within the operator's budget. */
export class RequestTexts {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sms: Sms,
    private readonly quotas: DailyQuotas,
    private readonly dailyBudget: number,
  ) {}

  async queue(tx: Tx, requestId: string, nearestFirst: string[]): Promise<void> {
    if (this.dailyBudget === 0) return;
    const { rows } = await sql<{ userId: string }>`
      select user_id from unnest(${nearestFirst}::uuid[]) with ordinality as told (user_id, place)
      join providers using (user_id) join users on id = user_id
      where wants_sms and phone is not null order by place limit ${MOST_PER_REQUEST}`.execute(tx);

    const budget = { name: 'request text budget', perDay: this.dailyBudget };
    for (const { userId } of rows) {
      // The budget's row is locked first, which makes simultaneous requests take turns.
      if (!(await this.quotas.trySpend(tx, budget, 'all'))) return;
      if (await this.quotas.trySpend(tx, PER_PERSON, userId))
        await queueJob(tx, 'textProvider', { requestId, userId }, { attempts: 3 });
      else await this.quotas.giveBack(tx, budget, 'all');
    }
  }

  async send(requestId: string, userId: string): Promise<void> {
    const due = await this.db
      .selectFrom(['requests', 'users'])
      .select(['type', 'originCity', 'phone', 'language'])
      .where('requests.id', '=', requestId)
      .where('users.id', '=', userId)
      .where(isOpenAt(this.clock.now()))
      .executeTakeFirst();
    if (!due?.phone) return;
    await this.sms.send({
      to: due.phone,
      text: requestText(due.language, due.type, due.originCity),
      validForMinutes: VALID_FOR_MINUTES,
    });
  }
}
