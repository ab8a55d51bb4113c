import { ListingFilters, type TypedFilters } from '@qaris/contract';
import {
  CATEGORIES,
  dealKindOf,
  fitToCategory,
  typedAmount,
  type CategoryId,
  type SpecKey,
} from '@qaris/market';
import * as z from 'zod';

/** Most of the market is trucks, so their types are offered until a category is chosen. */
export const USUAL_CATEGORY: CategoryId = 'sale';

/** With no category chosen, every specification can be filtered by. */
export function filtersBy(category: CategoryId | null | undefined, spec: SpecKey): boolean {
  return !category || CATEGORIES[category].specs.includes(spec);
}

/** Drops the filters that the chosen category hides, so that none narrows the results unseen. */
function visibleFilters(typed: TypedFilters): TypedFilters {
  const { category } = typed;
  const categoryId = category ?? USUAL_CATEGORY;
  const fitted = fitToCategory({
    ...typed,
    categoryId,
    dealKind: dealKindOf({ categoryId, dealKind: typed.dealKind }),
  });
  return {
    ...typed,
    type: fitted.type,
    dealKind: fitted.dealKind === typed.dealKind ? typed.dealKind : null,
    ratePeriod: fitted.ratePeriod,
    ...(!filtersBy(category, 'make') && { make: null }),
    ...(!filtersBy(category, 'year') && { minYear: null, maxYear: null }),
    ...(!filtersBy(category, 'capacityTons') && { minTons: null, maxTons: null }),
    ...(!filtersBy(category, 'unitTempMinC') && { reachesFrozen: null }),
  };
}

export const FilterForm = z.preprocess(visibleFilters, ListingFilters);

export function asTyped({ minPrice, maxPrice, ...others }: ListingFilters): TypedFilters {
  return { ...others, minPrice: typedAmount(minPrice), maxPrice: typedAmount(maxPrice) };
}
