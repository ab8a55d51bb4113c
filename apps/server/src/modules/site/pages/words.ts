import type { Bilingual } from '@qaris/market';

export const WORDS = {
  name: { ar: 'قارس', en: 'Qaris' },
  otherLanguage: { ar: 'English', en: 'العربية' },
  tagline: {
    ar: 'سوق النقل المبرّد في السعودية',
    en: "Saudi Arabia's market for refrigerated transport",
  },
  pitch: {
    ar: 'بِع وأجّر الشاحنات ومعدات التبريد، واطلب أقرب ناقل أو ورشة متنقلة.',
    en: 'Sell and rent trucks and cooling equipment, and call the nearest carrier or mobile workshop.',
  },
  openInApp: { ar: 'افتح في التطبيق', en: 'Open in the app' },
  support: { ar: 'الدعم', en: 'Support' },
  supportText: {
    ar: 'للإبلاغ عن مخالفة استخدم «إبلاغ» في التطبيق. ولأي سؤال أو اعتراض راسلنا على:',
    en: 'To report something, use Report in the app. For any question or appeal, write to:',
  },
  howToDelete: {
    ar: 'افتح التطبيق، ثم «حسابي»، ثم «حذف الحساب». وإن لم يعد التطبيق عندك فراسلنا برقم الحساب أو بريده على:',
    en: "In the app, open Account, then Delete account. If you no longer have the app, send the account's phone or e-mail to:",
  },
  gone: { ar: 'هذا الإعلان لم يعد متاحًا', en: 'This listing is no longer available' },
  goneHint: { ar: 'تجد إعلانات أخرى في تطبيق قارس.', en: 'Find other listings in the Qaris app.' },
  getApp: { ar: 'حمّل التطبيق من', en: 'Get the app on' },
  checking: { ar: 'نتحقق من عملية الدفع…', en: 'Checking your payment…' },
} satisfies Record<string, Bilingual>;
