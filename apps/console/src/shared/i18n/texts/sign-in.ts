import type { Identity } from '@qaris/contract';
import type { Section } from './section';

export const signIn = {
  title: { ar: 'دخول المشرفين', en: 'Moderator sign-in' },
  intro: {
    ar: 'ادخل بحسابك في قارس. نرسل لك رمز تحقق.',
    en: 'Use your Qaris account. We send you a code.',
  },
  phone: { ar: 'رقم الجوال', en: 'Mobile number' },
  email: { ar: 'البريد الإلكتروني', en: 'E-mail address' },
  sendCode: { ar: 'أرسل الرمز', en: 'Send the code' },
  codeSentTo: { ar: 'أرسلنا رمزًا من 6 أرقام إلى', en: 'We sent six digits to' },
  code: { ar: 'رمز التحقق', en: 'Code' },
  incompleteCode: { ar: 'اكتب الأرقام الستة', en: 'Enter the six digits' },
  verify: { ar: 'دخول', en: 'Sign in' },
  resend: { ar: 'أعد إرسال الرمز', en: 'Send a new code' },
  resendIn: { ar: 'إعادة الإرسال بعد {{seconds}} ث', en: 'New code in {{seconds}} s' },
  changeAddress: { ar: 'تغيير', en: 'Change' },
  signOut: { ar: 'خروج', en: 'Sign out' },
  signOutFailed: { ar: 'لم يتم تسجيل خروجك. {{why}}', en: 'You are still signed in. {{why}}' },
} as const satisfies Section;

export const signInBy = {
  phone: { ar: 'بالجوال', en: 'By mobile' },
  email: { ar: 'بالبريد', en: 'By e-mail' },
} as const satisfies Section<Identity['kind']>;

export const noAccess = {
  notModerator: { ar: 'هذا الحساب ليس حساب مشرف', en: 'This account is not a moderator' },
  suspended: { ar: 'هذا الحساب موقوف', en: 'This account is suspended' },
  hint: {
    ar: 'اللوحة لمشرفي قارس فقط. اطلب الصلاحية من مسؤول النظام وستُفتح هنا تلقائيًا، أو اخرج وادخل بحساب آخر.',
    en: 'The console is for Qaris moderators. Ask the operator for access and it opens here by itself, or sign out and use another account.',
  },
} as const satisfies Section;
