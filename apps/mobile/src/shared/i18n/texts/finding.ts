import type { ListingSort } from '@qaris/contract';
import type { Section } from './section';

export const home = {
  latest: { ar: 'أحدث الإعلانات', en: 'Latest listings' },
  empty: { ar: 'لا توجد إعلانات بعد', en: 'No listings yet' },
  emptyHint: {
    ar: 'كن أول من يعرض شاحنته أو معداته.',
    en: 'Be the first to list a truck or equipment.',
  },
} as const satisfies Section;

export const search = {
  label: { ar: 'بحث', en: 'Search' },
  placeholder: { ar: 'دينا، ثيرمو كينج، كمبروسر…', en: 'Dyna, Thermo King, compressor…' },
  filters: { ar: 'تصفية', en: 'Filters' },
  showResults: { ar: 'اعرض النتائج', en: 'Show results' },
  reset: { ar: 'مسح الكل', en: 'Reset' },
  remove: { ar: 'إزالة {{filter}}', en: 'Remove {{filter}}' },
  empty: { ar: 'لا توجد إعلانات مطابقة', en: 'No listings match' },
  emptyHint: { ar: 'جرّب كلمات أقل أو وسّع التصفية.', en: 'Try fewer words or wider filters.' },
  unpricedLeftOut: {
    ar: 'إعلانات «على السوم» لا تظهر مع تحديد السعر.',
    en: 'Listings that are open to offers are left out while a price is set.',
  },
  category: { ar: 'القسم', en: 'Category' },
  sort: { ar: 'الترتيب', en: 'Sort' },
  minPrice: { ar: 'أقل سعر', en: 'Min price' },
  maxPrice: { ar: 'أعلى سعر', en: 'Max price' },
  from: { ar: 'من {{price}}', en: 'From {{price}}' },
  upTo: { ar: 'حتى {{price}}', en: 'Up to {{price}}' },
  minYear: { ar: 'من موديل', en: 'From year' },
  maxYear: { ar: 'إلى موديل', en: 'To year' },
  minTons: { ar: 'أقل حمولة', en: 'Min tons' },
  maxTons: { ar: 'أعلى حمولة', en: 'Max tons' },
  reachesFrozen: { ar: 'تبريد حتى {{temperature}}', en: 'Reaches {{temperature}}' },
} as const satisfies Section;

export const sort = {
  newest: { ar: 'الأحدث', en: 'Newest' },
  price_asc: { ar: 'الأقل سعرًا', en: 'Lowest price' },
  price_desc: { ar: 'الأعلى سعرًا', en: 'Highest price' },
} as const satisfies Section<ListingSort>;
