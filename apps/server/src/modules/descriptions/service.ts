import { LISTING_LIMITS, type DescriptionInput } from '@qaris/contract';
import { SECOND, type Language } from '@qaris/market';
import type { Database } from '../../core/db/database';
import type { DailyQuotas, Quota } from '../../core/quotas';
import { Refusal } from '../../core/refusal';
import type { DescriptionWriter } from '../../outside/writer/writer';
import { withoutContactDetails } from './contact-details';
import { factSheet } from './facts';

const SUCCESSES: Quota = { name: 'descriptions', perDay: 10, refusal: 'daily_limit' };
const ATTEMPTS: Quota = { name: 'description attempts', perDay: 30, refusal: 'daily_limit' };
/** Just inside the phone's 15 seconds, so that it hears why. */
const PATIENCE = 14 * SECOND;

export class Descriptions {
  constructor(
    private readonly db: Database,
    private readonly quotas: DailyQuotas,
    private readonly writer: DescriptionWriter | undefined,
  ) {}

  async write(userId: string, input: DescriptionInput, language: Language): Promise<string> {
    if (!this.writer) throw new Refusal('not_offered');
    // A success is counted in advance, so simultaneous calls cannot pass the limit together.
    await this.db.transact(async (tx) => {
      await this.quotas.spend(tx, SUCCESSES, userId);
      await this.quotas.spend(tx, ATTEMPTS, userId);
    });

    const signal = AbortSignal.timeout(PATIENCE);
    try {
      const text = withoutContactDetails(
        await this.writer.write(factSheet(input, language), language, signal),
      );
      if (text === '') throw new Error('The writer gave only contact details');
      return text.slice(0, LISTING_LIMITS.description);
    } catch (error) {
      await this.quotas.giveBack(this.db, SUCCESSES, userId);
      throw new Refusal(signal.aborted ? 'writer_timeout' : 'writer_failed', {}, error);
    }
  }
}
