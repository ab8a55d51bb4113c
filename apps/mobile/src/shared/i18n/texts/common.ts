import type { Section } from './section';

export const common = {
  appName: { ar: 'قارس', en: 'Qaris' },
  back: { ar: 'رجوع', en: 'Back' },
  close: { ar: 'إغلاق', en: 'Close' },
  cancel: { ar: 'إلغاء', en: 'Cancel' },
  save: { ar: 'حفظ', en: 'Save' },
  edit: { ar: 'تعديل', en: 'Edit' },
  delete: { ar: 'حذف', en: 'Delete' },
  clear: { ar: 'مسح', en: 'Clear' },
  next: { ar: 'التالي', en: 'Next' },
  previous: { ar: 'السابق', en: 'Previous' },
  all: { ar: 'الكل', en: 'All' },
  more: { ar: 'المزيد', en: 'More' },
  withUnread: { ar: '{{label}}، غير المقروء: {{unread}}', en: '{{label}}, {{unread}} unread' },
  retry: { ar: 'أعد المحاولة', en: 'Try again' },
  loading: { ar: 'جارٍ التحميل', en: 'Loading' },
  optional: { ar: 'اختياري', en: 'Optional' },
  reason: { ar: 'السبب: {{reason}}', en: 'Reason: {{reason}}' },
  offline: { ar: 'غير متصل', en: 'Offline' },
  offlineBanner: { ar: 'نعرض لك آخر ما حُفظ', en: 'Showing what was last saved' },
  offlineTitle: { ar: 'بانتظار الاتصال', en: 'Waiting for a connection' },
  offlineHint: {
    ar: 'ستظهر الصفحة تلقائيًا أول ما يرجع الاتصال.',
    en: 'This will load by itself once you are back online.',
  },
  loadFailed: { ar: 'تعذّر التحميل', en: 'This did not load' },
  gone: { ar: 'هذه الصفحة لم تعد متاحة', en: 'This is no longer available' },
  goneHint: {
    ar: 'ربما حُذفت أو أن الرابط غير صحيح.',
    en: 'It may have been removed, or the link is wrong.',
  },
  goHome: { ar: 'تصفّح الإعلانات', en: 'Browse listings' },
  leaveQuestion: { ar: 'الخروج دون حفظ؟', en: 'Leave without saving?' },
  leaveHint: { ar: 'ستفقد ما كتبته هنا.', en: 'What you typed here will be lost.' },
  leave: { ar: 'خروج', en: 'Leave' },
  crashed: { ar: 'حدث خطأ غير متوقع', en: 'Something went wrong' },
} as const satisfies Section;

export const tabs = {
  home: { ar: 'الرئيسية', en: 'Home' },
  categories: { ar: 'الأقسام', en: 'Categories' },
  requests: { ar: 'الطلبات', en: 'Requests' },
  chats: { ar: 'المحادثات', en: 'Chats' },
  account: { ar: 'حسابي', en: 'Account' },
} as const satisfies Section;

export const city = {
  label: { ar: 'المدينة', en: 'City' },
  choose: { ar: 'اختر المدينة', en: 'Choose a city' },
  chooseShort: { ar: 'اختر', en: 'Choose' },
  search: { ar: 'ابحث عن مدينة', en: 'Search for a city' },
  all: { ar: 'كل المدن', en: 'All cities' },
  noneFound: {
    ar: 'لم نجدها. اختر أقرب مدينة لك.',
    en: 'No such city here. Choose the nearest one.',
  },
} as const satisfies Section;

export const photo = {
  add: { ar: 'أضف صورة', en: 'Add a photo' },
  camera: { ar: 'الكاميرا', en: 'Camera' },
  library: { ar: 'من الصور', en: 'Photo library' },
  remove: { ar: 'حذف الصورة', en: 'Remove photo' },
  numbered: { ar: 'الصورة {{number}} من {{total}}', en: 'Photo {{number}} of {{total}}' },
  next: { ar: 'الصورة التالية', en: 'Next photo' },
  previous: { ar: 'الصورة السابقة', en: 'Previous photo' },
} as const satisfies Section;
