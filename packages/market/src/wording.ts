import { leftToRight, preventLineBreaks } from './bidi';
import type { DealKind, RatePeriod } from './categories';
import { CONDITION_NAMES, SPEC_FIELDS, type Condition, type SpecKey, type Specs } from './fields';
import { nameIn, type Bilingual, type Language } from './language';
import { TYPE_NAMES, type ListingType } from './listing-types';
import { brandNamed } from './terms';
import { groupThousands, type Unit } from './typed-number';

// How a listing reads, in the app, on its public page and in the console alike.

export const UNIT_NAMES: Record<Unit, Bilingual> = {
  sar: { ar: 'ر.س', en: 'SAR' },
  tons: { ar: 'طن', en: 't' },
  km: { ar: 'كم', en: 'km' },
  hours: { ar: 'ساعة', en: 'h' },
  celsius: { ar: '°C', en: '°C' },
  year: { ar: '', en: '' },
  none: { ar: '', en: '' },
};

export const PER_PERIOD = {
  day: { ar: 'لليوم', en: 'a day' },
  month: { ar: 'للشهر', en: 'a month' },
  trip: { ar: 'للمشوار', en: 'a trip' },
} as const satisfies Record<RatePeriod, Bilingual>;

export const CLOSED_AS = {
  sale: { ar: 'تم البيع', en: 'Sold' },
  rent: { ar: 'تم التأجير', en: 'Rented' },
  service: { ar: 'تم الاتفاق', en: 'Deal done' },
} as const satisfies Record<DealKind, Bilingual>;

export const LISTING_WORDS = {
  openToOffers: { ar: 'على السوم', en: 'Open to offers' },
  type: { ar: 'النوع', en: 'Type' },
  cargoType: { ar: 'نوع الحمولة', en: 'Cargo type' },
  route: { ar: 'خط السير', en: 'Route' },
  yes: { ar: 'نعم', en: 'Yes' },
  directDeal: {
    ar: 'الاتفاق والدفع يتمّان مباشرة بين الطرفين خارج قارس. عاين قبل أن تدفع.',
    en: 'The deal and the payment are arranged directly between you two, outside Qaris. Inspect before you pay.',
  },
} as const;

export function measureIn(language: Language, value: number | string, unit: Unit): string {
  const text =
    `${unit === 'year' ? value : groupThousands(value)} ${UNIT_NAMES[unit][language]}`.trim();
  if (unit !== 'celsius') return text;
  return language === 'ar' ? leftToRight(text) : preventLineBreaks(text);
}

/** A specification as it is read, or nothing if the listing does not state it. */
export function specTextIn(language: Language, specs: Specs, key: SpecKey): string | undefined {
  const value = specs[key];
  const field = SPEC_FIELDS[key];
  if (value === undefined || value === false) return undefined;
  switch (field.kind) {
    case 'number':
      return measureIn(language, value as number, field.unit);
    case 'choice':
      return nameIn(language, CONDITION_NAMES[value as Condition]);
    case 'flag':
      return LISTING_WORDS.yes[language];
    case 'brand': {
      const brand = brandNamed(value as string);
      return brand ? nameIn(language, brand) : (value as string);
    }
    case 'text':
      return value as string;
  }
}

export interface ListingFact {
  key: string;
  label: string;
  value: string;
}

export function listingFacts(
  language: Language,
  { cargoType, type, specs }: { cargoType: string | null; type: ListingType | null; specs: Specs },
): ListingFact[] {
  const facts = [
    { key: 'cargoType', label: LISTING_WORDS.cargoType[language], value: cargoType },
    {
      key: 'type',
      label: LISTING_WORDS.type[language],
      value: type && nameIn(language, TYPE_NAMES[type]),
    },
    ...(Object.keys(SPEC_FIELDS) as SpecKey[]).map((key) => ({
      key,
      label: nameIn(language, SPEC_FIELDS[key]),
      value: specTextIn(language, specs, key),
    })),
  ];
  return facts.flatMap(({ value, ...fact }) => (value ? [{ ...fact, value }] : []));
}
