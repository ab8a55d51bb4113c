import type { Identity } from '@qaris/contract';
import type { Language } from '@qaris/market';
import type { Tx } from '../../core/db/database';
import type { DailyQuotas } from '../../core/quotas';
import type { Mail } from '../../outside/mail/mail';
import type { Sms } from '../../outside/sms/sms';
import { codeMessage } from './code-messages';

const DAILY_CODES = {
  // Counting the pair means that a stranger cannot cheaply use up someone else's codes.
  perIdentityAndIp: 10,
  perIdentity: 40,
  // Mobile carriers put many people behind one address.
  perIp: 1000,
};

/** Carries codes by SMS or mail, within the daily caps. */
export class CodeCourier {
  constructor(
    private readonly sms: Sms,
    private readonly mail: Mail,
    private readonly quotas: DailyQuotas,
    private readonly dailySmsTotal: number,
  ) {}

  async reserve(tx: Tx, { kind, address }: Identity, ip: string): Promise<void> {
    const spend = (perDay: number, subject: string): Promise<void> =>
      this.quotas.spend(tx, { name: 'codes', perDay, refusal: 'too_many_codes' }, subject);

    await spend(DAILY_CODES.perIdentityAndIp, `${address} ${ip}`);
    await spend(DAILY_CODES.perIdentity, address);
    await spend(DAILY_CODES.perIp, ip);
    if (kind === 'phone') await spend(this.dailySmsTotal, 'all SMS');
  }

  deliver(
    { kind, address: to }: Identity,
    language: Language,
    code: string,
    validForMinutes: number,
  ): Promise<void> {
    const { subject, text } = codeMessage(language, code);
    return kind === 'phone'
      ? this.sms.send({ to, text, validForMinutes })
      : this.mail.send({ to, subject, text });
  }
}
