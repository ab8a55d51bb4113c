import type { SampleAccountKey } from './accounts';

export type UserIds = Record<SampleAccountKey, string>;
