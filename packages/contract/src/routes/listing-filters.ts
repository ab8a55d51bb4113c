import {
  CATEGORY_IDS,
  DEAL_KINDS,
  LISTING_TYPES,
  RATE_PERIODS,
  SPEC_FIELDS,
  toHalalas,
} from '@qaris/market';
import * as z from 'zod';
import { AmountFromZero, blankable, CityId, Flag, Id, line, refuse, typedNumber } from '../inputs';
import { PageQuery } from '../paging';

export const LISTING_SORTS = ['newest', 'price_asc', 'price_desc'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

export const LONGEST_SEARCH = 100;

export const ListingFilters = z
  .object({
    q: blankable(line(1, LONGEST_SEARCH)),
    category: blankable(z.enum(CATEGORY_IDS)),
    city: blankable(CityId),
    type: blankable(z.enum(LISTING_TYPES)),
    dealKind: blankable(z.enum(DEAL_KINDS)),
    ratePeriod: blankable(z.enum(RATE_PERIODS)),
    minPrice: blankable(AmountFromZero),
    maxPrice: blankable(AmountFromZero),
    make: blankable(line(1, SPEC_FIELDS.make.maxLength)),
    minYear: blankable(typedNumber(SPEC_FIELDS.year)),
    maxYear: blankable(typedNumber(SPEC_FIELDS.year)),
    minTons: blankable(typedNumber({ ...SPEC_FIELDS.capacityTons, min: 0 })),
    maxTons: blankable(typedNumber(SPEC_FIELDS.capacityTons)),
    reachesFrozen: blankable(Flag).describe('Only units that reach -18 °C.'),
    sellerId: blankable(Id),
    sort: blankable(z.enum(LISTING_SORTS)),
  })
  .superRefine(
    ({ minPrice, maxPrice, minYear, maxYear, minTons, maxTons }, context) => {
      if (minPrice && maxPrice && toHalalas(minPrice) > toHalalas(maxPrice)) {
        refuse(context, 'min_above_max', 'minPrice');
      }
      if (minYear && maxYear && minYear > maxYear) refuse(context, 'min_above_max', 'minYear');
      if (minTons && maxTons && minTons > maxTons) refuse(context, 'min_above_max', 'minTons');
    },
    { when: ({ issues }) => issues.length === 0 },
  );
export type ListingFilters = z.output<typeof ListingFilters>;
export type TypedFilters = z.input<typeof ListingFilters>;

export const ListingSearch = ListingFilters.safeExtend(PageQuery.shape);
export type ListingSearch = z.output<typeof ListingSearch>;

export function onlySet(filters: ListingFilters): ListingFilters {
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
}
