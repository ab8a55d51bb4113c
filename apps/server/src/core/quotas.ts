import type { ErrorCode } from '@qaris/contract';
import { riyadhDay } from '@qaris/market';
import { sql } from 'kysely';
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
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('dailyQuotas')
      .values({ ...this.counter(allowance, subject), used: 1 })
      .onConflict((conflict) =>
        conflict
          .columns(['day', 'key'])
          .doUpdateSet({ used: sql`daily_quotas.used + 1` })
          .where('dailyQuotas.used', '<', allowance.perDay),
      )
      .executeTakeFirst();
    return numInsertedOrUpdatedRows === 1n;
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

  private counter({ name }: Allowance, subject: string): { day: string; key: string } {
    // Subjects are phones and IP addresses, which have no need to be readable here.
    return {
      day: riyadhDay(this.clock.now()),
      key: this.keyring.sign('quota', `${name}:${subject}`),
    };
  }
}
