import type { ListingFilters } from '@qaris/contract';
import { CATEGORIES, FROZEN_TEMP_C, TYPE_NAMES } from '@qaris/market';
import { t } from 'i18next';
import { specText } from '@/entities/listing';
import { measure, nameOf, sar } from '@/shared/i18n';

export function reachesFrozenLabel(): string {
  return t('search.reachesFrozen', { temperature: measure(FROZEN_TEMP_C, 'celsius') });
}

/** A few words for each filter that is set, apart from those with a control of their own. */
export function filterLabels(filters: ListingFilters): [name: string, label: string][] {
  const { category, type, dealKind, ratePeriod, make, minPrice, maxPrice, reachesFrozen } = filters;
  const bounds = (['minYear', 'maxYear', 'minTons', 'maxTons'] as const).map(
    (name) => [name, filters[name] && `${t(`search.${name}`)} ${filters[name]}`] as const,
  );
  const labels = {
    category: category && nameOf(CATEGORIES[category]),
    type: type && nameOf(TYPE_NAMES[type]),
    dealKind: dealKind && t(`dealKind.${dealKind}`),
    ratePeriod: ratePeriod && t(`period.${ratePeriod}`),
    make: make && specText({ make }, 'make'),
    minPrice: minPrice && t('search.from', { price: sar(minPrice) }),
    maxPrice: maxPrice && t('search.upTo', { price: sar(maxPrice) }),
    reachesFrozen: reachesFrozen && reachesFrozenLabel(),
  };
  return [...Object.entries(labels), ...bounds].filter((entry): entry is [string, string] =>
    Boolean(entry[1]),
  );
}
