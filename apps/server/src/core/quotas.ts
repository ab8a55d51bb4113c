import type { ErrorCode } from '@qaris/contract';
import { riyadhDay } from '@qaris/market';
import { sql, type RawBuilder } from 'kysely';
import type { Clock } from './clock';
import type { Db } from './db/database';
import type { Keyring } from './keyring';
import { Refusal } from './refusal';

interface Allowance {
  name: string;
  perDay: number;
}

export interface Quota extends Allowance {
  refusal: ErrorCode;
}

/** Counts one use and returns a row, unless the day's are spent. `source` can make it conditional. */
export function spendStatement(
  day: unknown,
  key: unknown,
  { perDay }: Allowance,
  source = sql``,
): RawBuilder<unknown> {
  return sql`
    insert into daily_quotas select ${day}, ${key}, 1 ${source}
    on conflict (day, key) do update set used = daily_quotas.used + 1 where daily_quotas.used < ${perDay}
    returning key`;
}

/** Limits per Riyadh day. They count inside the caller's transaction, so a rollback costs nothing. */
export class DailyQuotas {
  constructor(
    private readonly clock: Clock,
    private readonly keyring: Keyring,
  ) {}

  async spend(db: Db, quota: Quota, subject: string): Promise<void> {
    if (!(await this.trySpend(db, quota, subject))) throw new Refusal(quota.refusal);
  }

  async trySpend(db: Db, allowance: Allowance, subject: string): Promise<boolean> {
    if (allowance.perDay === 0) return false;
    const { day, key } = this.counter(allowance, subject);
    return (await spendStatement(day, key, allowance).execute(db)).rows.length > 0;
  }

  async giveBack(db: Db, allowance: Allowance, subject: string): Promise<void> {
    await db
      .updateTable('dailyQuotas')
      .set({ used: sql`used - 1` })
      .where((eb) => eb.and(this.counter(allowance, subject)))
      .execute();
  }

  async forgetPastDays(db: Db): Promise<void> {
    await db.deleteFrom('dailyQuotas').where('day', '<', riyadhDay(this.clock.now())).execute();
  }

  counter({ name }: Allowance, subject: string): { day: string; key: string } {
    // Subjects are phones and IP addresses, which have no need to be readable here.
    return {
      day: riyadhDay(this.clock.now()),
      key: this.keyring.sign('quota', `${name}:${subject}`),
    };
  }
}
