import type { SpecKey } from './fields';
import type { Named } from './language';
import type { ListingType } from './listing-types';
import { COOLING_BRANDS, TRUCK_MAKES, type Term } from './vocabulary';

export const CATEGORY_IDS = [
  'sale',
  'rent',
  'equipment',
  'parts',
  'workshop',
  'transport',
  'other',
] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

export const RATE_PERIODS = ['day', 'month', 'trip'] as const;
export type RatePeriod = (typeof RATE_PERIODS)[number];

export const DEAL_KINDS = ['sale', 'rent', 'service'] as const;
export type DealKind = (typeof DEAL_KINDS)[number];

/** What a category's listings hold. The form, the validation, the filters and the detail view read it. */
export interface CategoryDefinition extends Named {
  /** The first is the default. */
  dealKinds: [DealKind, ...DealKind[]];
  ratePeriods: RatePeriod[];
  types: ListingType[];
  specs: SpecKey[];
  makes: Term[];
  hasRoute?: true;
}

const TRUCK_TYPES: ListingType[] = ['pickup', 'van', 'dyna', 'lorry', 'trailer'];
const TRUCK_SPECS: SpecKey[] = [
  'make',
  'model',
  'year',
  'capacityTons',
  'mileageKm',
  'unitTempMinC',
  'unitBrand',
  'unitHours',
  'electricStandby',
];

export const CATEGORIES: Record<CategoryId, CategoryDefinition> = {
  sale: {
    nameAr: 'شاحنات للبيع',
    nameEn: 'Trucks for sale',
    dealKinds: ['sale'],
    ratePeriods: [],
    types: TRUCK_TYPES,
    specs: TRUCK_SPECS,
    makes: TRUCK_MAKES,
  },
  rent: {
    nameAr: 'شاحنات للإيجار',
    nameEn: 'Trucks for rent',
    dealKinds: ['rent'],
    ratePeriods: ['day', 'month', 'trip'],
    types: TRUCK_TYPES,
    specs: [...TRUCK_SPECS, 'withDriver'],
    makes: TRUCK_MAKES,
  },
  equipment: {
    nameAr: 'معدات تبريد',
    nameEn: 'Cooling equipment',
    dealKinds: ['sale', 'rent'],
    ratePeriods: ['day', 'month', 'trip'],
    types: ['cooling_unit', 'insulated_box', 'cold_room', 'container', 'monitoring'],
    specs: [
      'make',
      'model',
      'year',
      'capacityTons',
      'unitHours',
      'unitTempMinC',
      'condition',
      'electricStandby',
    ],
    makes: COOLING_BRANDS,
  },
  parts: {
    nameAr: 'قطع غيار',
    nameEn: 'Spare parts',
    dealKinds: ['sale'],
    ratePeriods: [],
    types: ['compressor', 'coil', 'fan', 'electrical', 'consumable', 'body_part'],
    specs: ['make', 'model', 'year', 'partNumber', 'fits', 'condition'],
    makes: COOLING_BRANDS,
  },
  workshop: {
    nameAr: 'ورش متنقلة',
    nameEn: 'Mobile workshops',
    dealKinds: ['service'],
    ratePeriods: [],
    types: ['cooling_repair', 'mechanical', 'tyres', 'insulation'],
    specs: ['brandsServed'],
    makes: [],
  },
  transport: {
    nameAr: 'طلبات النقل',
    nameEn: 'Transport requests',
    dealKinds: ['service'],
    ratePeriods: ['trip', 'day', 'month'],
    types: TRUCK_TYPES,
    specs: ['capacityTons', 'unitTempMinC'],
    makes: [],
    hasRoute: true,
  },
  other: {
    nameAr: 'أخرى',
    nameEn: 'Other',
    dealKinds: ['sale', 'rent'],
    ratePeriods: ['day', 'month', 'trip'],
    types: ['storage', 'supplies', 'service'],
    specs: ['make', 'model', 'year', 'condition'],
    makes: [],
  },
};

/** The periods that a price can be quoted for. Something sold has none. */
export function ratePeriodsFor(categoryId: CategoryId, dealKind: DealKind): RatePeriod[] {
  return dealKind === 'sale' ? [] : CATEGORIES[categoryId].ratePeriods;
}
