import type { NotificationType } from '@qaris/contract';
import type { Section } from './section';

export const savedSearch = {
  title: { ar: 'عمليات البحث المحفوظة', en: 'Saved searches' },
  save: { ar: 'نبّهني بالجديد', en: 'Alert me' },
  isSaved: { ar: 'التنبيه مفعّل', en: 'Alert is on' },
  saved: { ar: 'سننبّهك بكل إعلان جديد يطابق بحثك', en: 'We will tell you of each new match' },
  everything: { ar: 'كل الإعلانات', en: 'All listings' },
  empty: { ar: 'لم تحفظ أي بحث بعد', en: 'No saved searches' },
  emptyHint: {
    ar: 'ابحث عمّا تريد ثم اضغط «نبّهني بالجديد».',
    en: 'Search for what you want, then tap "Alert me".',
  },
} as const satisfies Section;

export const noticeGroup = {
  deals: { ar: 'المحادثات والصفقات', en: 'Chats and deals' },
  listings: { ar: 'إعلانات تهمّني', en: 'Listings I watch' },
  work: { ar: 'الطلبات وعروضي', en: 'Requests and my offers' },
  account: { ar: 'حسابي', en: 'My account' },
} as const satisfies Section;

export const noticeKind = {
  message: { ar: 'الرسائل', en: 'Messages' },
  followed_post: { ar: 'جديد من أتابعهم', en: 'Sellers I follow' },
  saved_search: { ar: 'جديد يطابق بحثي', en: 'Saved searches' },
  price_drop: { ar: 'انخفاض سعر في المفضلة', en: 'Price drops on favourites' },
  new_request: { ar: 'الطلبات القريبة', en: 'Requests near me' },
  return_load: { ar: 'حمولات على طريق رجعتي', en: 'Loads on my way back' },
  request_response: { ar: 'العروض على طلباتي', en: 'Offers on my requests' },
  offer_accepted: { ar: 'قبول عرضي', en: 'My offer is accepted' },
  request_matched: { ar: 'اختيار عرض آخر', en: 'Another offer is chosen' },
  rating_invite: { ar: 'دعوات التقييم', en: 'Invitations to rate' },
  commission_due: { ar: 'العمولات المستحقة', en: 'Commissions due' },
  moderation: { ar: 'قرارات الإشراف', en: 'Moderation decisions' },
} as const satisfies Section<NotificationType>;

export const trip = {
  add: { ar: 'أضف رجعة', en: 'Add a return' },
  find: { ar: 'ابحث لي عن حمولة', en: 'Find me a load' },
  day: { ar: 'يوم الرجعة', en: 'Day' },
  tons: { ar: 'الحمولة المتاحة', en: 'Free capacity' },
  tempClass: { ar: 'تبريد شاحنتك', en: 'Coldest you can carry' },
  empty: { ar: 'لا ترجع فاضي', en: 'Do not drive back empty' },
  emptyHint: {
    ar: 'سجّل طريق رجعتك، ونعرض عليك الحمولات التي على دربك.',
    en: 'Tell us your way back, and we show you the loads along it.',
  },
  loadsTitle: { ar: 'حمولات على طريقك', en: 'Loads on your way' },
  noLoads: { ar: 'لا توجد حمولة مناسبة بعد', en: 'No load fits yet' },
  noLoadsHint: { ar: 'ننبّهك فور نشر طلب على طريقك.', en: 'We will tell you as soon as one does.' },
  loads: {
    ar: {
      zero: 'لا حمولات بعد',
      one: 'حمولة واحدة',
      two: 'حمولتان',
      few: '{{count}} حمولات',
      many: '{{count}} حمولة',
      other: '{{count}} حمولة',
    },
    en: { zero: 'No loads yet', one: '1 load', other: '{{count}} loads' },
  },
  extra: { ar: 'تزيد الطريق {{distance}}', en: 'Adds {{distance}}' },
  noExtra: { ar: 'على نفس الطريق', en: 'Right on the way' },
  end: { ar: 'احذف الرجعة', en: 'Remove this return' },
  trucks: { ar: 'شاحنات راجعة فاضية على طريقك', en: 'Trucks going your way empty' },
} as const satisfies Section;

export const priceGuide = {
  title: { ar: 'دليل الأسعار', en: 'Price guide' },
  thisPrice: { ar: 'هذا السعر', en: 'This price' },
  median: { ar: 'السعر الأوسط {{price}}', en: 'Median {{price}}' },
  basis: {
    ar: 'ما يطلبه المعلنون عادةً في إعلانات مشابهة (عددها {{listings}})، وقد يختلف السعر النهائي.',
    en: 'The usual range of asking prices, not sale prices, in {{listings}} similar listings.',
  },
} as const satisfies Section;

export const rating = {
  title: { ar: 'التقييمات', en: 'Ratings' },
  summary: {
    ar: 'التقييم {{average}} من 5، وعدد المقيّمين {{raters}}',
    en: 'Rated {{average}} out of 5 by {{raters}}',
  },
  rate: { ar: 'قيّم التعامل', en: 'Rate your deal' },
  howWasIt: { ar: 'كيف كان التعامل؟', en: 'How did it go?' },
  stars: { ar: '{{stars}} من 5', en: '{{stars}} out of 5' },
  comment: { ar: 'تعليق قصير', en: 'A short comment' },
  send: { ar: 'أرسل التقييم', en: 'Send the rating' },
  sent: { ar: 'شكرًا لتقييمك', en: 'Thank you for your rating' },
  empty: { ar: 'لا توجد تقييمات بعد', en: 'No ratings yet' },
  earned: {
    ar: 'التقييم متاح لطرفي الصفقة بعد إتمامها.',
    en: 'Only people who closed a deal together can rate each other.',
  },
  buyer: { ar: 'مع من تمّت الصفقة؟', en: 'Who was the deal with?' },
  buyerHint: { ar: 'اختره ليقيّم كل منكما الآخر.', en: 'Name them, and you can rate each other.' },
} as const satisfies Section;
