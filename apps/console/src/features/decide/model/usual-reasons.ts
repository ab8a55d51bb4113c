import type { ModerationAction } from '@qaris/contract';
import type { Bilingual } from '@qaris/market';

export const BY_MISTAKE: Bilingual = { ar: 'صدر القرار بالخطأ.', en: 'Decided by mistake.' };
const APPEAL_ACCEPTED: Bilingual = { ar: 'قُبل الاعتراض.', en: 'The appeal was accepted.' };

export const USUAL_REASONS: Record<ModerationAction, Bilingual[]> = {
  dismiss: [
    { ar: 'لا توجد مخالفة للشروط.', en: 'No breach of the terms.' },
    { ar: 'الأدلة غير كافية.', en: 'Not enough evidence.' },
    { ar: 'خلاف تجاري بين الطرفين.', en: 'A trade dispute between the two sides.' },
    { ar: 'بلاغ كيدي.', en: 'Reported in bad faith.' },
  ],
  hide: [
    { ar: 'معلومات مضللة أو اشتباه في احتيال.', en: 'Misleading details or suspected fraud.' },
    { ar: 'سلعة أو خدمة ممنوعة.', en: 'Prohibited goods or services.' },
    { ar: 'ألفاظ أو صور مسيئة.', en: 'Offensive words or pictures.' },
    {
      ar: 'محتوى مكرر أو خارج مجال النقل المبرّد.',
      en: 'Repeated, or not about refrigerated transport.',
    },
  ],
  suspend: [
    { ar: 'احتيال أو محاولة احتيال.', en: 'Fraud or attempted fraud.' },
    { ar: 'عرض سلع أو خدمات ممنوعة.', en: 'Offering prohibited goods or services.' },
    { ar: 'الإساءة إلى المستخدمين أو تهديدهم.', en: 'Abusing or threatening other people.' },
    { ar: 'تكرار مخالفة شروط الاستخدام.', en: 'Repeated breaches of the terms of use.' },
  ],
  unhide: [BY_MISTAKE, APPEAL_ACCEPTED, { ar: 'صُحّحت المخالفة.', en: 'The breach was corrected.' }],
  unsuspend: [
    BY_MISTAKE,
    APPEAL_ACCEPTED,
    { ar: 'تعهّد صاحب الحساب بعدم التكرار.', en: 'The owner undertook not to repeat it.' },
  ],
};
