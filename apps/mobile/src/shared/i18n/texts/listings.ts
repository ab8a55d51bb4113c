import { LISTING_WORDS, type CategoryId, type DealKind, type RatePeriod } from '@qaris/market';
import type { Section } from './section';

export { CLOSED_AS as closedAs, PER_PERIOD as perPeriod } from '@qaris/market';

export const listing = {
  ...LISTING_WORDS,
  share: { ar: 'مشاركة', en: 'Share' },
  copyLink: { ar: 'نسخ الرابط', en: 'Copy link' },
  awaitingReview: {
    ar: 'أُخفي بعد عدة بلاغات حتى يراجعه المشرف.',
    en: 'Hidden after several reports, until a moderator reviews it.',
  },
  hiddenBecause: {
    ar: 'أخفاه المشرف. السبب: {{reason}}',
    en: 'Hidden by a moderator. Reason: {{reason}}',
  },
  title: { ar: 'الإعلان', en: 'Listing' },
  dailyRate: { ar: 'نحو {{price}} لليوم', en: 'About {{price}} a day' },
  specs: { ar: 'المواصفات', en: 'Specifications' },
  description: { ar: 'الوصف', en: 'Description' },
  seller: { ar: 'المعلن', en: 'Seller' },
  memberSince: { ar: 'عضو منذ {{date}}', en: 'Joined {{date}}' },
  deleteQuestion: { ar: 'حذف الإعلان؟', en: 'Delete this listing?' },
  deleteHint: { ar: 'يُحذف مع صوره ولا يمكن استرجاعه.', en: 'It goes for good, with its photos.' },
  gone: { ar: 'هذا الإعلان لم يعد متاحًا', en: 'This listing is no longer available' },
  deleted: { ar: 'حُذف الإعلان', en: 'Listing deleted' },
  hidden: { ar: 'مخفي', en: 'Hidden' },
} as const satisfies Section;

export const dealKind = {
  sale: { ar: 'للبيع', en: 'For sale' },
  rent: { ar: 'للإيجار', en: 'For rent' },
  service: { ar: 'خدمة', en: 'Service' },
} as const satisfies Section<DealKind>;

export const period = {
  day: { ar: 'يومي', en: 'Daily' },
  month: { ar: 'شهري', en: 'Monthly' },
  trip: { ar: 'بالمشوار', en: 'Per trip' },
} as const satisfies Section<RatePeriod>;

export const categoryShort = {
  sale: { ar: 'للبيع', en: 'Buy' },
  rent: { ar: 'للإيجار', en: 'Rent' },
  equipment: { ar: 'معدات', en: 'Equipment' },
  parts: { ar: 'قطع غيار', en: 'Parts' },
  workshop: { ar: 'ورش', en: 'Workshops' },
  transport: { ar: 'نقل', en: 'Transport' },
  other: { ar: 'أخرى', en: 'Other' },
} as const satisfies Section<CategoryId>;

export const categoryHint = {
  sale: { ar: 'دينات ولوريات وتريلات مبرّدة', en: 'Reefer vans, lorries and trailers' },
  rent: { ar: 'باليوم أو الشهر أو المشوار', en: 'By the day, month or trip' },
  equipment: { ar: 'وحدات وصناديق وغرف تبريد', en: 'Units, boxes and cold rooms' },
  parts: { ar: 'كمبروسرات ومراوح ولوحات', en: 'Compressors, fans and boards' },
  workshop: { ar: 'صيانة تصلك في موقعك', en: 'Repairs that come to you' },
  transport: { ar: 'خطوط وعقود نقل مبرّد', en: 'Regular routes and contracts' },
  other: { ar: 'تخزين ومستلزمات وخدمات', en: 'Storage, supplies and services' },
} as const satisfies Section<CategoryId>;

export const myListings = {
  title: { ar: 'إعلاناتي', en: 'My listings' },
  active: { ar: 'النشطة', en: 'Active' },
  closed: { ar: 'المغلقة', en: 'Closed' },
  hidden: { ar: 'المخفية', en: 'Hidden' },
  saves: { ar: 'في المفضلة {{saves}}', en: 'Saves {{saves}}' },
  chats: { ar: 'المحادثات {{chats}}', en: 'Chats {{chats}}' },
  activeEmpty: { ar: 'ما عندك إعلانات نشطة', en: 'You have no active listings' },
  activeHint: { ar: 'صوّر ما تعرضه وانشره في دقائق.', en: 'Take a few photos and post in minutes.' },
  closedEmpty: { ar: 'ما عندك صفقات مغلقة', en: 'No closed deals' },
  closedHint: { ar: 'يظهر هنا ما بعته أو أجّرته.', en: 'What you sell or rent out appears here.' },
  hiddenEmpty: { ar: 'ما عندك إعلانات مخفية', en: 'Nothing is hidden' },
  hiddenHint: {
    ar: 'يظهر هنا ما يُخفى من إعلاناتك للمراجعة.',
    en: 'A listing that is hidden for review appears here.',
  },
} as const satisfies Section;
