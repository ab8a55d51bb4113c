import {
  CATEGORIES,
  ratePeriodsFor,
  type CategoryId,
  type DealKind,
  type RatePeriod,
} from './categories';
import type { SpecKey } from './fields';
import type { ListingType } from './listing-types';

/** Any listing may hold these, even where its category's form does not ask for them. */
const COMMON_SPECS: SpecKey[] = ['make', 'model', 'year', 'capacityTons', 'unitTempMinC'];

/** The parts of a listing whose meaning depends on its category. */
export interface CategoryBound {
  categoryId: CategoryId;
  dealKind?: DealKind | null;
  type?: ListingType | null;
  ratePeriod?: RatePeriod | null;
  cargoType?: string | null;
  route?: string | null;
  specs?: Partial<Record<SpecKey, unknown>> | null;
}

export function dealKindOf({ categoryId, dealKind, ratePeriod }: CategoryBound): DealKind {
  const { dealKinds } = CATEGORIES[categoryId];
  const meant = dealKind ?? (ratePeriod ? 'rent' : 'sale');
  return dealKinds.includes(meant) ? meant : dealKinds[0];
}

/** The listing without whatever its category has no place for, as after a change of category. */
export function fitToCategory<Listing extends CategoryBound>(listing: Listing): Listing {
  const { categoryId, type, ratePeriod } = listing;
  const category = CATEGORIES[categoryId];
  const dealKind = dealKindOf(listing);
  const allowedSpecs: string[] = [...category.specs, ...COMMON_SPECS];
  return {
    ...listing,
    dealKind,
    type: type && category.types.includes(type) ? type : null,
    ratePeriod:
      ratePeriod && ratePeriodsFor(categoryId, dealKind).includes(ratePeriod) ? ratePeriod : null,
    cargoType: category.hasRoute ? listing.cargoType : null,
    route: category.hasRoute ? listing.route : null,
    specs: Object.fromEntries(
      Object.entries(listing.specs ?? {}).filter(([key]) => allowedSpecs.includes(key)),
    ),
  };
}
