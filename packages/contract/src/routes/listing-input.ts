import {
  CATEGORIES,
  CATEGORY_IDS,
  DEAL_KINDS,
  dealKindOf,
  fitToCategory,
  LISTING_TYPES,
  RATE_PERIODS,
  SPEC_FIELDS,
  type Money,
  type RatePeriod,
  type SearchableListing,
  type SpecField,
  type SpecKey,
  type Specs,
} from '@qaris/market';
import * as z from 'zod';
import {
  Amount,
  blankable,
  CityId,
  Id,
  line,
  paragraphs,
  PhotoUrl,
  refuse,
  typedNumber,
} from '../inputs';

export const LISTING_LIMITS = {
  title: { min: 5, max: 80 },
  cargoType: { min: 2, max: 60 },
  route: { min: 2, max: 120 },
  description: 2000,
  photos: 10,
};

function specSchema(field: SpecField): z.ZodType {
  switch (field.kind) {
    case 'text':
    case 'brand':
      return line(1, field.maxLength);
    case 'number':
      return typedNumber(field);
    case 'choice':
      return z.enum(field.options);
    case 'flag':
      return z.boolean();
  }
}

export type TypedSpecs = Partial<Record<SpecKey, string | number | boolean | null>>;

export const SPEC_INPUTS = Object.fromEntries(
  Object.entries(SPEC_FIELDS).map(([key, field]) => [key, blankable(specSchema(field))]),
);

const SpecsInput = z
  .strictObject(SPEC_INPUTS)
  .transform((specs) =>
    Object.fromEntries(
      Object.entries(specs).filter(([, value]) => value !== null && value !== undefined),
    ),
  ) as z.ZodType<Specs, TypedSpecs>;

export const ListingFields = z.object({
  categoryId: z.enum(CATEGORY_IDS),
  dealKind: blankable(z.enum(DEAL_KINDS)),
  type: blankable(z.enum(LISTING_TYPES)),
  title: line(LISTING_LIMITS.title.min, LISTING_LIMITS.title.max),
  description: blankable(paragraphs(LISTING_LIMITS.description)),
  priceSar: blankable(Amount),
  ratePeriod: blankable(z.enum(RATE_PERIODS)),
  city: CityId,
  specs: SpecsInput.nullish(),
  cargoType: blankable(line(LISTING_LIMITS.cargoType.min, LISTING_LIMITS.cargoType.max)),
  route: blankable(line(LISTING_LIMITS.route.min, LISTING_LIMITS.route.max)),
});

function checkCategoryRules(
  listing: z.output<typeof ListingFields>,
  context: z.RefinementCtx,
): void {
  const fitted = fitToCategory(listing);
  for (const key of ['dealKind', 'type', 'ratePeriod', 'cargoType', 'route'] as const) {
    if (listing[key] && listing[key] !== fitted[key]) refuse(context, 'not_for_category', key);
  }
  for (const key of Object.keys(listing.specs ?? {})) {
    if (!(key in fitted.specs!)) refuse(context, 'not_for_category', 'specs', key);
  }
  if (fitted.dealKind === 'rent' && listing.priceSar && !listing.ratePeriod) {
    refuse(context, 'required', 'ratePeriod');
  }
  if (CATEGORIES[listing.categoryId].hasRoute) {
    if (!listing.cargoType) refuse(context, 'required', 'cargoType');
    if (!listing.route) refuse(context, 'required', 'route');
  }
}

const HasCategory = ListingFields.pick({ categoryId: true });

/** The rules run beside other fields' errors, so that a form marks everything at once. */
const ONCE_CATEGORY_IS_KNOWN = {
  when: ({ value }: z.core.ParsePayload) => HasCategory.safeParse(value).success,
};

/** Everything that the owner types or chooses, which is all but the photos. */
export interface ListingDetails extends SearchableListing {
  priceSar: Money | null;
  ratePeriod: RatePeriod | null;
}

function withDefaults<Fields extends z.output<typeof ListingFields>>(
  listing: Fields,
): Omit<Fields, keyof ListingDetails> & ListingDetails {
  return {
    ...listing,
    dealKind: dealKindOf(listing),
    type: listing.type ?? null,
    description: listing.description ?? '',
    priceSar: listing.priceSar ?? null,
    ratePeriod: listing.ratePeriod ?? null,
    specs: listing.specs ?? {},
    cargoType: listing.cargoType ?? null,
    route: listing.route ?? null,
  };
}

export const ListingDetails = ListingFields.superRefine(
  checkCategoryRules,
  ONCE_CATEGORY_IS_KNOWN,
).transform(withDefaults);
export type TypedDetails = z.input<typeof ListingDetails>;

const WithPhotos = ListingFields.extend({
  photos: z.array(PhotoUrl).min(1).max(LISTING_LIMITS.photos),
});

export const ListingInput = WithPhotos.extend({ draftId: blankable(Id) })
  .superRefine(checkCategoryRules, ONCE_CATEGORY_IS_KNOWN)
  .transform(withDefaults);
export type ListingInput = z.output<typeof ListingInput>;

export const ListingChanges = WithPhotos.partial();
export type ListingChanges = z.output<typeof ListingChanges>;
