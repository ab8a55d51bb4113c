import { HOUR } from './calendar';
import type { CategoryId } from './categories';
import type { Named } from './language';

export const REQUEST_TYPES = ['transport', 'repair', 'part'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export const TEMP_CLASSES = ['chilled', 'frozen'] as const;
export type TempClass = (typeof TEMP_CLASSES)[number];

export const REQUEST_LIFETIME = 72 * HOUR;

/** Whoever has ever posted in one of a type's categories is told of its requests. */
export const REQUEST_KINDS: Record<RequestType, Named & { providerCategories: CategoryId[] }> = {
  transport: {
    nameAr: 'نقل',
    nameEn: 'Transport',
    providerCategories: ['rent', 'sale', 'transport'],
  },
  repair: { nameAr: 'صيانة', nameEn: 'Repair', providerCategories: ['workshop'] },
  part: {
    nameAr: 'قطعة غيار',
    nameEn: 'Spare part',
    providerCategories: ['workshop', 'parts', 'equipment'],
  },
};
