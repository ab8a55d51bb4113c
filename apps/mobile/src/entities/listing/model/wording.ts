import {
  brandNamed,
  CONDITION_NAMES,
  SPEC_FIELDS,
  type CategoryId,
  type Condition,
  type SpecKey,
  type Specs,
} from '@qaris/market';
import type { ToneName } from '@qaris/tokens';
import { t } from 'i18next';
import { measure, nameOf } from '@/shared/i18n';
import type { IconName } from '@/shared/ui';

export const CATEGORY_LOOKS: Record<CategoryId, { name: IconName; tone: ToneName }> = {
  sale: { name: 'pricetag', tone: 'brand' },
  rent: { name: 'key', tone: 'success' },
  equipment: { name: 'snow', tone: 'cold' },
  parts: { name: 'cog', tone: 'warning' },
  workshop: { name: 'construct', tone: 'danger' },
  transport: { name: 'cube', tone: 'cold' },
  other: { name: 'shapes', tone: 'success' },
};

/** A specification as it is read, or nothing if the listing does not state it. */
export function specText(specs: Specs, key: SpecKey): string | undefined {
  const value = specs[key];
  const field = SPEC_FIELDS[key];
  if (value === undefined || value === false) return undefined;
  switch (field.kind) {
    case 'number':
      return measure(value as number, field.unit);
    case 'choice':
      return nameOf(CONDITION_NAMES[value as Condition]);
    case 'flag':
      return t('listing.yes');
    case 'brand': {
      const brand = brandNamed(value as string);
      return brand ? nameOf(brand) : (value as string);
    }
    case 'text':
      return value as string;
  }
}

/** "الرياض - جدة" as its stops. A route written any other way stays in one piece. */
export function routeStops(route: string): string[] {
  return route.split(/ [-–—←→] /);
}
