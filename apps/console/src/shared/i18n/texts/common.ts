import type { Section } from './section';

export const common = {
  brand: { ar: 'قارس', en: 'Qaris' },
  console: { ar: 'لوحة الإشراف', en: 'Moderation' },
  loading: { ar: 'جارٍ التحميل', en: 'Loading' },
  loadFailed: { ar: 'تعذّر التحميل', en: 'This did not load' },
  retry: { ar: 'حاول مرة أخرى', en: 'Try again' },
  cancel: { ar: 'إلغاء', en: 'Cancel' },
  close: { ar: 'إغلاق', en: 'Close' },
  justNow: { ar: 'الآن', en: 'Just now' },
  deletedAccount: { ar: 'حساب محذوف', en: 'Deleted account' },
  unnamed: { ar: 'بلا اسم', en: 'No name' },
  noText: { ar: 'بلا نص', en: 'No text' },
  offline: {
    ar: 'لا يوجد اتصال. تتحدّث القائمة فور عودته.',
    en: 'You are offline. The queue updates once you are back.',
  },
} as const satisfies Section;

export const shortcuts = {
  title: { ar: 'الاختصارات', en: 'Shortcuts' },
  hint: {
    ar: 'تعمل سواء كانت لوحة المفاتيح على العربية أو الإنجليزية.',
    en: 'They work whether the keyboard is set to Arabic or English.',
  },
  moving: { ar: 'التنقّل', en: 'Moving about' },
  deciding: { ar: 'القرارات', en: 'Deciding' },
  next: { ar: 'البلاغ التالي', en: 'Next case' },
  previous: { ar: 'البلاغ السابق', en: 'Previous case' },
  scroll: { ar: 'تمرير التفاصيل', en: 'Scroll the case' },
  search: { ar: 'البحث', en: 'Search' },
  photos: { ar: 'تكبير الصور', en: 'Enlarge the photos' },
  version: { ar: 'النسخة الأقدم', en: 'Earlier version' },
  usualReason: { ar: 'اختيار سبب جاهز', en: 'Pick a usual reason' },
  confirm: { ar: 'تأكيد القرار', en: 'Confirm' },
  undo: { ar: 'التراجع عن آخر قرار', en: 'Undo the last one' },
} as const satisfies Section;
