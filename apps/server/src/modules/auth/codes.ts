import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type CodeSent, type Identity } from '@qaris/contract';
import { later, MINUTE, SECOND, secondsBetween, type Language } from '@qaris/market';
import type { Clock } from '../../core/clock';
import type { Database, Db, Tx } from '../../core/db/database';
import type { Keyring } from '../../core/keyring';
import { Refusal } from '../../core/refusal';
import type { CodeCourier } from './courier';

const LIFETIME = 5 * MINUTE;
const RESEND_WAIT = 60 * SECOND;
const TRIES = 5;

/** A code proves one address for one purpose, so a code for a phone change signs nobody in. */
export interface Challenge {
  identity: Identity;
  purpose: 'sign-in' | `new-phone-of:${string}`;
}

export class Codes {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly keyring: Keyring,
    private readonly courier: CodeCourier,
  ) {}

  async send(challenge: Challenge, language: Language, ip: string): Promise<CodeSent> {
    const key = this.keyOf(challenge);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const codeHash = this.keyring.sign('code', key + code);
    await this.db.transact(async (tx) => {
      await this.store(tx, key, codeHash);
      await this.courier.reserve(tx, challenge.identity, ip);
    });

    try {
      await this.courier.deliver(challenge.identity, language, code, LIFETIME / MINUTE);
    } catch (error) {
      // Nobody should wait a minute to replace a code that never left.
      await this.remove(this.db, key, codeHash);
      throw new Refusal('code_not_sent', {}, error);
    }
    return { resendInSeconds: RESEND_WAIT / SECOND, expiresInSeconds: LIFETIME / SECOND };
  }

  /** Spends the code and does the work that it allows, both or neither. */
  async redeem<Result>(
    challenge: Challenge,
    code: string,
    work: (tx: Tx) => Promise<Result>,
  ): Promise<Result> {
    const key = this.keyOf(challenge);
    // The try is counted outside the transaction, so that a refusal cannot roll it back.
    const sent = await this.db
      .updateTable('signInCodes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('key', '=', key)
      .where('sentAt', '>', later(this.clock.now(), -LIFETIME))
      .returning(['codeHash', 'tries'])
      .executeTakeFirst();
    if (!sent) throw new Refusal('code_expired');
    if (sent.tries > TRIES) throw new Refusal('too_many_tries');
    if (!this.keyring.verify('code', key + code, sent.codeHash)) throw new Refusal('wrong_code');

    return this.db.transact(async (tx) => {
      if (!(await this.remove(tx, key, sent.codeHash))) throw new Refusal('code_expired');
      return work(tx);
    });
  }

  async forgetExpired(): Promise<void> {
    await this.db
      .deleteFrom('signInCodes')
      .where('sentAt', '<', later(this.clock.now(), -LIFETIME))
      .execute();
  }

  private async store(tx: Tx, key: string, codeHash: string): Promise<void> {
    const now = this.clock.now();
    const fresh = { codeHash, tries: 0, sentAt: now };
    const stored = await tx
      .insertInto('signInCodes')
      .values({ key, ...fresh })
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet(fresh)
          .where('signInCodes.sentAt', '<=', later(now, -RESEND_WAIT)),
      )
      .returning('key')
      .executeTakeFirst();
    if (stored) return;

    const { sentAt } = await tx
      .selectFrom('signInCodes')
      .select('sentAt')
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
    throw new Refusal('resend_too_soon', {
      retryAfterSeconds: secondsBetween(now, later(sentAt, RESEND_WAIT)),
    });
  }

  private async remove(db: Db, key: string, codeHash: string): Promise<boolean> {
    const { numDeletedRows } = await db
      .deleteFrom('signInCodes')
      .where('key', '=', key)
      .where('codeHash', '=', codeHash)
      .executeTakeFirst();
    return numDeletedRows > 0n;
  }

  private keyOf({ identity, purpose }: Challenge): string {
    return this.keyring.sign('code-key', `${purpose}:${identity.address}`);
  }
}
