import type { Bilingual } from '@qaris/market';

/** Each text stands in both languages, or it does not compile. */
export type Section<Key extends string = string> = Record<Key, Bilingual>;
