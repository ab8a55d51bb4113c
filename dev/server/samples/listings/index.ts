import { CATEGORY_IDS, type CategoryId } from '@qaris/market';
import { EQUIPMENT } from './equipment';
import { OTHER } from './other';
import { PARTS } from './parts';
import { RENT_DAILY } from './rent-daily';
import { RENT_HEAVY } from './rent-heavy';
import { RENT_LIGHT } from './rent-light';
import { SALE_HEAVY } from './sale-heavy';
import { SALE_LIGHT } from './sale-light';
import type { CategorySample, SampleListing } from './sample-listing';
import { TRANSPORT } from './transport';
import { WORKSHOP } from './workshop';

export type { SampleListing };

const SAMPLES_BY_CATEGORY: Record<CategoryId, CategorySample[]> = {
  sale: [...SALE_LIGHT, ...SALE_HEAVY],
  rent: [...RENT_LIGHT, ...RENT_DAILY, ...RENT_HEAVY],
  equipment: EQUIPMENT,
  parts: PARTS,
  workshop: WORKSHOP,
  transport: TRANSPORT,
  other: OTHER,
};

/** Oldest first, which is the order to post them in. The wording and prices are model-written. */
export const SAMPLE_LISTINGS: SampleListing[] = CATEGORY_IDS.flatMap((categoryId) =>
  SAMPLES_BY_CATEGORY[categoryId].map((sample) => ({ ...sample, categoryId })),
).sort((a, b) => b.minutesAgo - a.minutesAgo);
