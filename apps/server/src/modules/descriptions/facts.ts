import type { DescriptionInput } from '@qaris/contract';
import {
  CATEGORIES,
  cityById,
  CONDITION_NAMES,
  nameIn,
  SPEC_FIELDS,
  TYPE_NAMES,
  type Condition,
  type Language,
  type ListingType,
  type Named,
  type SpecKey,
} from '@qaris/market';
import { withoutContactDetails } from './contact-details';

const LABELS: Record<string, string> = {
  dealKind: 'Offered for',
  type: 'Type',
  description: "Seller's notes",
  priceSar: 'Price (SAR)',
  ratePeriod: 'Price is per',
  city: 'City',
  cargoType: 'Cargo',
  route: 'Route',
};

const NAMES: Record<string, (id: string) => Named> = {
  city: cityById,
  type: (id) => TYPE_NAMES[id as ListingType],
  condition: (id) => CONDITION_NAMES[id as Condition],
};

function labelOf(key: string): string {
  const field = SPEC_FIELDS[key as SpecKey];
  return (
    LABELS[key] ?? (field.kind === 'number' ? `${field.nameEn} (${field.unit})` : field.nameEn)
  );
}

/** All that the writer is told. It holds nothing about the user, and no contact that they typed. */
export function factSheet(
  { categoryId, title, fields }: DescriptionInput,
  language: Language,
): string {
  const lines = fields.map(([key, value]) => {
    const named = NAMES[key]?.(String(value));
    return `${labelOf(key)}: ${named ? nameIn(language, named) : value}`;
  });
  return withoutContactDetails(
    [`Category: ${nameIn(language, CATEGORIES[categoryId])}`, `Title: ${title}`, ...lines].join(
      '\n',
    ),
  );
}
