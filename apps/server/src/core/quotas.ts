import type { ErrorCode } from '@qaris/contract';
import { riyadhDay } from '@qaris/market';
import type { Clock } from './clock';
import type { Db } from './db/database';
import type { Keyring } from './keyring';
import { Refusal } from './refusal';

export interface Quota {
  name: string;
  perDay: number;
  refusal: ErrorCode;
}

/** Limits per Riyadh day. They count inside the caller's transaction, so a rollback costs nothing. */
export class DailyQuotas {
  constructor(
    private readonly clock: Clock,
    private readonly keyring: Keyring,
  ) {}

  async spend(db: Db, quota: Quota, subject: string): Promise<void> {
    const { used } = await db
      .insertInto('dailyQuotas')
      .values({
        day: riyadhDay(this.clock.now()),
        // Subjects are phones and IP addresses, which have no need to be readable here.
        key: this.keyring.sign('quota', `${quota.name}:${subject}`),
        used: 1,
      })
      .onConflict((conflict) =>
        conflict
          .columns(['day', 'key'])
          .doUpdateSet((eb) => ({ used: eb('dailyQuotas.used', '+', 1) })),
      )
      .returning('used')
      .executeTakeFirstOrThrow();
    if (used > quota.perDay) throw new Refusal(quota.refusal);
  }

  async forgetPastDays(db: Db): Promise<void> {
    await db.deleteFrom('dailyQuotas').where('day', '<', riyadhDay(this.clock.now())).execute();
  }
}
