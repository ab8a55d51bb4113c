import type { Case, CaseCounts, CasesQuery } from '@qaris/contract';
import type { ReportTarget } from '@qaris/market';
import type { Section } from './section';

export { REPORT_REASON_NAMES as reportReason } from '@qaris/market';

type PerState = Section<CasesQuery['state']>;

export const queue = {
  search: { ar: 'ابحث في المحتوى أو باسم صاحبه', en: "Search the content or its owner's name" },
  target: { ar: 'المُبلَّغ عنه', en: 'Reported' },
  reasons: { ar: 'السبب', en: 'Reason' },
  reports: { ar: 'البلاغات', en: 'Reports' },
  status: { ar: 'الحالة', en: 'Status' },
  opened: { ar: 'أول بلاغ', en: 'Opened' },
  more: { ar: 'عرض المزيد', en: 'Show more' },
  noMatch: { ar: 'لا توجد نتائج', en: 'Nothing matches' },
  noMatchHint: {
    ar: 'جرّب كلمات أقل، أو ابحث في القائمة الأخرى.',
    en: 'Try fewer words, or look in the other list.',
  },
  clearSearch: { ar: 'امسح البحث', en: 'Clear the search' },
} as const satisfies Section;

export const queueFilter = {
  open: { ar: 'المفتوحة', en: 'Open' },
  decided: { ar: 'المغلقة', en: 'Decided' },
} as const satisfies PerState;

export const queueTitle = {
  open: { ar: 'البلاغات المفتوحة', en: 'Open cases' },
  decided: { ar: 'البلاغات المغلقة', en: 'Decided cases' },
} as const satisfies PerState;

export const queueEmpty = {
  open: { ar: 'لا توجد بلاغات تنتظرك', en: 'The queue is clear' },
  decided: { ar: 'لا توجد قرارات بعد', en: 'No decisions yet' },
} as const satisfies PerState;

export const queueEmptyHint = {
  open: {
    ar: 'يعطيك العافية. البلاغات الجديدة تظهر هنا تلقائيًا.',
    en: 'New reports appear here by themselves.',
  },
  decided: {
    ar: 'كل بلاغ يصدر فيه قرار ينتقل إلى هنا.',
    en: 'A case moves here once it is decided.',
  },
} as const satisfies PerState;

export const caseCount = {
  open: { ar: 'تنتظر المراجعة', en: 'Awaiting review' },
  autoHidden: { ar: 'أُخفيت تلقائيًا', en: 'Auto-hidden' },
  decidedToday: { ar: 'أُغلقت اليوم', en: 'Decided today' },
  suspendedUsers: { ar: 'حسابات موقوفة', en: 'Suspended' },
} as const satisfies Section<keyof CaseCounts>;

export const caseStatus = {
  open: { ar: 'مفتوح', en: 'Open' },
  autoHidden: { ar: 'مخفي تلقائيًا', en: 'Auto-hidden' },
  actioned: { ar: 'اتُّخذ إجراء', en: 'Actioned' },
  dismissed: { ar: 'لا مخالفة', en: 'Dismissed' },
} as const satisfies Section<Case['status'] | 'autoHidden'>;

export const target = {
  listing: { ar: 'إعلان', en: 'Listing' },
  user: { ar: 'حساب', en: 'Account' },
  message: { ar: 'رسالة', en: 'Message' },
  request: { ar: 'طلب', en: 'Request' },
  rating: { ar: 'تقييم', en: 'Rating' },
} as const satisfies Section<ReportTarget>;
