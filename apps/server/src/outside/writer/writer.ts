import type { Language } from '@qaris/market';

export interface DescriptionWriter {
  /** `facts` has one "label: value" on each line. Rejects when the signal fires. */
  write(facts: string, language: Language, signal: AbortSignal): Promise<string>;
}
