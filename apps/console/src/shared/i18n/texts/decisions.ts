import type { ModerationAction } from '@qaris/contract';
import type { Language } from '@qaris/market';
import type { Section } from './section';

export const action = {
  dismiss: { ar: 'رفض البلاغ', en: 'Dismiss' },
  hide: { ar: 'إخفاء', en: 'Hide' },
  unhide: { ar: 'إظهار', en: 'Unhide' },
  suspend: { ar: 'إيقاف الحساب', en: 'Suspend' },
  unsuspend: { ar: 'رفع الإيقاف', en: 'Unsuspend' },
} as const satisfies Section<ModerationAction>;

export const actionQuestion = {
  dismiss: { ar: 'رفض البلاغ؟', en: 'Dismiss this case?' },
  hide: { ar: 'إخفاء المحتوى؟', en: 'Hide this content?' },
  unhide: { ar: 'إظهار المحتوى من جديد؟', en: 'Show this content again?' },
  suspend: { ar: 'إيقاف الحساب؟', en: 'Suspend this account?' },
  unsuspend: { ar: 'رفع الإيقاف عن الحساب؟', en: 'Lift this suspension?' },
} as const satisfies Section<ModerationAction>;

export const actionEffect = {
  dismiss: {
    ar: 'يُغلق البلاغ بلا مخالفة، ويرجع ما أُخفي تلقائيًا.',
    en: 'The reports close with no breach found, and anything they hid comes back.',
  },
  hide: {
    ar: 'لن يراه المستخدمون، ولا يتأثر باقي الحساب.',
    en: 'Other people no longer see it. The rest of the account is untouched.',
  },
  unhide: {
    ar: 'يرجع كما كان قبل الإخفاء.',
    en: 'It goes back to how it was before it was hidden.',
  },
  suspend: {
    ar: 'تُحجب إعلاناته وطلباته، ويُمنع من النشر والمراسلة.',
    en: 'Their listings and requests are withheld, and they cannot post or send messages.',
  },
  unsuspend: {
    ar: 'يرجع للنشر والمراسلة. المحتوى المخفي يبقى مخفيًا حتى تُظهره.',
    en: 'They can post and send messages again. Hidden content stays so until you unhide it.',
  },
} as const satisfies Section<ModerationAction>;

export const actionDone = {
  dismiss: { ar: 'رُفض البلاغ', en: 'Dismissed' },
  hide: { ar: 'أُخفي المحتوى', en: 'Hidden' },
  unhide: { ar: 'أُعيد إظهاره', en: 'Shown again' },
  suspend: { ar: 'أُوقف الحساب', en: 'Suspended' },
  unsuspend: { ar: 'رُفع الإيقاف', en: 'Suspension lifted' },
} as const satisfies Section<ModerationAction>;

export const ownerLanguage = {
  ar: {
    ar: 'يستخدم التطبيق بالعربية، والأسباب الجاهزة تصله بها.',
    en: 'They use the app in Arabic, so a usual reason is sent in Arabic.',
  },
  en: {
    ar: 'يستخدم التطبيق بالإنجليزية، والأسباب الجاهزة تصله بها.',
    en: 'They use the app in English, so a usual reason is sent in English.',
  },
} as const satisfies Section<Language>;

export const decision = {
  usualReasons: { ar: 'أسباب جاهزة', en: 'Usual reasons' },
  reason: { ar: 'السبب', en: 'Reason' },
  reasonPlaceholder: {
    ar: 'اختر سببًا جاهزًا أو اكتب غيره',
    en: 'Pick one above, or write your own',
  },
  readByOwner: {
    ar: 'يصل السبب إلى صاحب الحساب كما كتبته. لا تذكر من أبلغ.',
    en: 'The owner reads this reason as written. Never name a reporter.',
  },
  keptInLog: {
    ar: 'يبقى السبب في السجل، ولا يقرؤه إلا المشرفون.',
    en: 'This reason stays in the log. Only moderators read it.',
  },
  keptNowhere: {
    ar: 'الحساب محذوف، فلن يقرأ السبب أحد. يُحذف البلاغ ولا يمكن التراجع.',
    en: 'The account is deleted, so nobody reads this reason. The case goes, with no undo.',
  },
  undo: { ar: 'تراجع', en: 'Undo' },
  overtaken: {
    ar: 'سبقك مشرف آخر إلى القرار، فلم يُحفظ قرارك. حدّثنا البلاغ.',
    en: 'Someone decided first, so your decision was not saved. The case was reloaded.',
  },
  newReport: {
    ar: 'وصل بلاغ جديد، فلم يُحفظ قرارك. اقرأه ثم قرّر.',
    en: 'A new report came in, so your decision was not saved. Read it, then decide.',
  },
  ownCase: {
    ar: 'هذا البلاغ يخصّك، فيقرر فيه مشرف آخر.',
    en: 'This case is about you, so another moderator must decide it.',
  },
} as const satisfies Section;
