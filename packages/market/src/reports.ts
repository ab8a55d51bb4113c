import type { Bilingual } from './language';

export const REPORT_TARGETS = ['listing', 'user', 'message', 'request', 'rating'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_REASONS = ['fraud', 'prohibited', 'offensive', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_NAMES = {
  fraud: { ar: 'احتيال', en: 'Fraud' },
  prohibited: { ar: 'ممنوع نظامًا', en: 'Prohibited' },
  offensive: { ar: 'مسيء', en: 'Offensive' },
  spam: { ar: 'مزعج أو مكرر', en: 'Spam' },
  other: { ar: 'سبب آخر', en: 'Other' },
} as const satisfies Record<ReportReason, Bilingual>;
