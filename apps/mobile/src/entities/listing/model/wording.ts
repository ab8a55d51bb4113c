import { specTextIn, type CategoryId, type SpecKey, type Specs } from '@qaris/market';
import type { ToneName } from '@qaris/tokens';
import { currentLanguage } from '@/shared/i18n';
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

export function specText(specs: Specs, key: SpecKey): string | undefined {
  return specTextIn(currentLanguage(), specs, key);
}

/** "الرياض - جدة" as its stops. A route written any other way stays in one piece. */
export function routeStops(route: string): string[] {
  return route.split(/ [-–—←→] /);
}
