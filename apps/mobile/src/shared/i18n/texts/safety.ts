import type { ModerationOutcome } from '@qaris/contract';
import type { ReportTarget } from '@qaris/market';
import type { Section } from './section';

export { REPORT_REASON_NAMES as reportReason } from '@qaris/market';

export const report = {
  report: { ar: 'إبلاغ', en: 'Report' },
  reason: { ar: 'ما المشكلة؟', en: 'What is wrong with it?' },
  note: { ar: 'تفاصيل تفيد المشرف', en: 'Anything a moderator should know' },
  anonymous: {
    ar: 'لن يعرف الطرف الآخر من أبلغ عنه.',
    en: 'They will never be told who reported them.',
  },
  send: { ar: 'أرسل البلاغ', en: 'Send the report' },
  sent: { ar: 'وصلنا بلاغك، شكرًا لك', en: 'We have your report. Thank you' },
} as const satisfies Section;

export const moderationOutcome = {
  auto_hidden: {
    ar: 'أُخفي إعلانك مؤقتًا حتى نراجعه',
    en: 'Your listing is hidden until we review it',
  },
  hidden: { ar: 'أخفى المشرف {{target}}', en: 'A moderator hid {{target}}' },
  cleared: {
    ar: 'راجعنا {{target}} ولم نجد مخالفة',
    en: 'We reviewed {{target}} and found nothing wrong',
  },
  suspended: { ar: 'أُوقف حسابك', en: 'Your account was suspended' },
  unsuspended: { ar: 'رُفع الإيقاف عن حسابك', en: 'Your suspension was lifted' },
  report_actioned: { ar: 'راجعنا بلاغك واتخذنا إجراءً', en: 'We acted on your report' },
  report_dismissed: {
    ar: 'راجعنا بلاغك ولم نجد مخالفة',
    en: 'We reviewed your report and found no breach',
  },
} as const satisfies Section<ModerationOutcome>;

export const ownTarget = {
  listing: { ar: 'إعلانك', en: 'your listing' },
  user: { ar: 'حسابك', en: 'your account' },
  message: { ar: 'رسالتك', en: 'your message' },
  rating: { ar: 'تقييمك', en: 'your rating' },
  request: { ar: 'طلبك', en: 'your request' },
} as const satisfies Section<ReportTarget>;

export const leaving = {
  title: { ar: 'حذف الحساب', en: 'Delete account' },
  owes: {
    ar: 'عليك عمولة لم تُدفع. حذف الحساب لا يسقطها.',
    en: 'You have an unpaid commission. Deleting the account does not cancel it.',
  },
  download: { ar: 'نزّل نسخة من بياناتي', en: 'Download my data' },
  delete: { ar: 'احذف حسابي', en: 'Delete my account' },
  question: { ar: 'حذف الحساب نهائيًا؟', en: 'Delete it for good?' },
  hint: { ar: 'لا يمكن التراجع عن هذا.', en: 'This cannot be undone.' },
  deleted: { ar: 'حُذف حسابك', en: 'Your account is deleted' },
} as const satisfies Section;
