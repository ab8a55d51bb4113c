import type { Language } from '@qaris/market';

/** Each text fits one 70-character SMS, with Latin digits so that phones offer to fill the code in. */
export function codeMessage(language: Language, code: string): { subject: string; text: string } {
  return language === 'ar'
    ? {
        subject: 'رمز التحقق من قارس',
        text: `رمز التحقق من قارس: ${code}\nصالح 5 دقائق. لا تشاركه مع أحد.`,
      }
    : {
        subject: 'Your Qaris code',
        text: `Your Qaris code: ${code}\nIt lasts 5 minutes. Never share it.`,
      };
}
