import { CATEGORIES, type CategoryId, type DealKind } from './categories';
import { cityById, cityNames } from './cities';
import { CONDITION_NAMES, SPEC_FIELDS, type SpecKey, type Specs } from './fields';
import type { Named } from './language';
import { TYPE_NAMES, type ListingType } from './listing-types';
import { indexWords } from './search';

export interface SearchableListing {
  categoryId: CategoryId;
  dealKind: DealKind;
  type: ListingType | null;
  title: string;
  description: string;
  city: string;
  specs: Specs;
  cargoType: string | null;
  route: string | null;
}

const DEAL_WORDS: Record<DealKind, string> = { sale: 'بيع sale', rent: 'rent', service: '' };

/** Everything a listing says, typed or chosen, as the words that search finds it by. */
export function listingWords(listing: SearchableListing): string[] {
  const { condition, ...specs } = listing.specs;
  return indexWords([
    listing.title,
    listing.description,
    listing.cargoType ?? '',
    listing.route ?? '',
    DEAL_WORDS[listing.dealKind],
    ...cityNames(cityById(listing.city)),
    ...bothNames(CATEGORIES[listing.categoryId]),
    ...(listing.type ? bothNames(TYPE_NAMES[listing.type]) : []),
    ...(condition ? bothNames(CONDITION_NAMES[condition]) : []),
    ...Object.entries(specs).flatMap(([key, value]) => {
      if (typeof value !== 'boolean') return [String(value)];
      return value ? bothNames(SPEC_FIELDS[key as SpecKey]) : [];
    }),
  ]);
}

function bothNames({ nameAr, nameEn }: Named): string[] {
  return [nameAr, nameEn];
}
