import type { Section } from './section';

export const caseFile = {
  title: { ar: 'تفاصيل البلاغ', en: 'Case details' },
  back: { ar: 'رجوع إلى القائمة', en: 'Back to the list' },
  gone: { ar: 'هذا البلاغ لم يعد موجودًا', en: 'This case no longer exists' },
  goneHint: {
    ar: 'البلاغ المغلق يُحذف مع حساب صاحب المحتوى. اختر غيره من القائمة.',
    en: "A decided case is deleted with its owner's account. Choose another from the list.",
  },
  targetHidden: { ar: 'مخفي حاليًا', en: 'Hidden now' },
  targetDeleted: { ar: 'حذفه صاحبه', en: 'Deleted by its owner' },
  snapshot: { ar: 'المحتوى وقت البلاغ', en: 'As it was reported' },
  current: { ar: 'المحتوى الآن', en: 'As it is now' },
  editedSinceReport: {
    ar: 'عدّله صاحبه بعد آخر بلاغ. قارن النسخ قبل أن تقرّر.',
    en: 'Its owner edited it after the last report. Compare before you decide.',
  },
  changed: { ar: 'تغيّر المحتوى بين بلاغ وآخر.', en: 'It changed between reports.' },
  version: { ar: 'النسخة {{number}}', en: 'Version {{number}}' },
  reportedVersion: { ar: 'النسخة {{number}} (مُبلَّغ عنها)', en: 'Version {{number}} (reported)' },
  currentVersion: { ar: 'النسخة الحالية', en: 'Current version' },
  route: { ar: 'من {{origin}} إلى {{destination}}', en: '{{origin}} to {{destination}}' },
  reportedMessage: { ar: 'الرسالة المُبلَّغ عنها', en: 'Reported message' },
  otherSide: { ar: 'الطرف الآخر', en: 'Other side' },
  deletedPhoto: { ar: 'صورة محذوفة', en: 'Deleted photo' },
  reports: { ar: 'البلاغات ({{number}})', en: 'Reports ({{number}})' },
  account: { ar: 'صاحب الحساب', en: 'The account' },
  joined: { ar: 'انضم في {{day}}', en: 'Joined {{day}}' },
  active: { ar: 'نشط', en: 'Active' },
  suspended: { ar: 'موقوف', en: 'Suspended' },
  ownerSuspended: { ar: 'الحساب موقوف', en: 'Account suspended' },
  suspensionReason: { ar: 'سبب الإيقاف', en: 'Reason for the suspension' },
  ownerGone: {
    ar: 'حذف صاحب المحتوى حسابه. بعد قرارك يُحذف البلاغ وأدلته نهائيًا.',
    en: 'The owner deleted their account. Once you decide, this case and its evidence go for good.',
  },
  relatedCases: { ar: 'بلاغات أخرى مفتوحة على الحساب', en: 'Other open cases about this account' },
  history: { ar: 'سجل القرارات', en: 'History' },
  noHistory: {
    ar: 'لا توجد قرارات سابقة على هذا الحساب.',
    en: 'No decisions about this account yet.',
  },
  thisCase: { ar: 'هذا البلاغ', en: 'This case' },
} as const satisfies Section;

export const photos = {
  enlarge: { ar: 'تكبير الصورة {{number}}', en: 'Enlarge photo {{number}}' },
  position: { ar: 'الصورة {{number}} من {{total}}', en: 'Photo {{number}} of {{total}}' },
  previous: { ar: 'السابقة', en: 'Previous' },
  next: { ar: 'التالية', en: 'Next' },
} as const satisfies Section;
