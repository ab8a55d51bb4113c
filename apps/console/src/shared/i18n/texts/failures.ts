import type { FieldErrorCode } from '@qaris/contract';
import type { FailureCode } from '../../api/failure';
import type { Section } from './section';

/** Only what the console's own calls can meet. */
export const failure = {
  offline: {
    ar: 'لا يوجد اتصال. تحقق من الشبكة وحاول مرة أخرى.',
    en: 'No connection. Check the network and try again.',
  },
  timeout: { ar: 'تأخر الرد كثيرًا. حاول مرة أخرى.', en: 'That took too long. Try again.' },
  unavailable: {
    ar: 'الخدمة متوقفة مؤقتًا. حاول بعد قليل.',
    en: 'Qaris is briefly unavailable. Try again shortly.',
  },
  server_error: {
    ar: 'حدث خطأ من جهتنا. حاول مرة أخرى.',
    en: 'Something went wrong on our side. Try again.',
  },
  invalid_input: { ar: 'راجع ما كتبته وحاول مرة أخرى.', en: 'Check what you typed and try again.' },
  too_fast: {
    ar: 'على مهلك. انتظر قليلًا ثم حاول.',
    en: 'That is too much at once. Wait a moment.',
  },
  signed_out: { ar: 'انتهت جلستك. سجّل الدخول من جديد.', en: 'You were signed out. Sign in again.' },
  forbidden: { ar: 'لا تملك صلاحية هذا الإجراء.', en: 'You are not allowed to do that.' },
  wrong_code: {
    ar: 'الرمز غير صحيح. تأكد منه وأعد كتابته.',
    en: 'That code is wrong. Check it and type it again.',
  },
  code_expired: {
    ar: 'انتهت صلاحية الرمز. اطلب رمزًا جديدًا.',
    en: 'That code has expired. Ask for a new one.',
  },
  too_many_tries: {
    ar: 'محاولات خاطئة كثيرة. اطلب رمزًا جديدًا.',
    en: 'Too many wrong tries. Ask for a new code.',
  },
  too_many_codes: {
    ar: 'وصلت إلى حد الرموز اليوم. حاول غدًا.',
    en: 'No more codes can be sent today. Try tomorrow.',
  },
  too_many_accounts: {
    ar: 'أُنشئت حسابات كثيرة من هذه الشبكة اليوم. جرّب شبكة أخرى.',
    en: 'Too many accounts were opened from this network today. Try another one.',
  },
  code_not_sent: {
    ar: 'تعذّر إرسال الرمز. حاول مرة أخرى.',
    en: 'The code could not be sent. Try again.',
  },
  not_offered: {
    ar: 'الدخول بهذه الطريقة غير متاح حاليًا. جرّب الطريقة الأخرى.',
    en: 'This way of signing in is not available. Try the other one.',
  },
} as const satisfies Partial<Section<FailureCode>>;

export const fieldError = {
  required: { ar: 'هذا الحقل مطلوب', en: 'This is required' },
  invalid: { ar: 'القيمة غير صحيحة', en: 'This is not valid' },
  too_long: { ar: 'النص أطول من المسموح', en: 'This is too long' },
  invalid_phone: {
    ar: 'اكتب رقم جوال سعودي، مثل 0501234567',
    en: 'Enter a Saudi mobile, like 0501234567',
  },
  invalid_email: { ar: 'اكتب بريدًا إلكترونيًا صحيحًا', en: 'Enter a valid e-mail address' },
} as const satisfies Partial<Section<FieldErrorCode>>;
