import { CATEGORY_IDS, SPEC_FIELDS } from '@qaris/market';
import * as z from 'zod';
import { blankable, Id, typedNumber } from '../inputs';
import { Sar } from '../outputs';
import type { RouteTable } from '../route';
import { ListingFields } from './listing-input';

export const PriceGuideQuery = ListingFields.pick({
  dealKind: true,
  type: true,
  ratePeriod: true,
}).extend({
  categoryId: z.enum(CATEGORY_IDS),
  year: blankable(typedNumber(SPEC_FIELDS.year)),
  exceptId: blankable(Id).describe('A listing is not compared with itself.'),
});
export type PriceGuideQuery = z.output<typeof PriceGuideQuery>;

const PriceGuide = z.object({ count: z.int(), lowSar: Sar, medianSar: Sar, highSar: Sar });
export type PriceGuide = z.infer<typeof PriceGuide>;

export const priceGuideRoutes = {
  getPriceGuide: {
    method: 'GET',
    path: '/price-guide',
    access: 'anyone',
    summary: 'The median and middle half of comparable asking prices, if there are enough',
    query: PriceGuideQuery,
    output: z.object({ guide: PriceGuide.nullable() }),
  },
} as const satisfies RouteTable;
