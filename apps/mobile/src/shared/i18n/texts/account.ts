import type { Section } from './section';

export const signIn = {
  title: { ar: 'تسجيل الدخول', en: 'Sign in' },
  headline: { ar: 'حيّاك في قارس', en: 'Welcome to Qaris' },
  intro: {
    ar: 'نرسل لك رمز تحقق وتدخل مباشرة، بلا كلمة مرور.',
    en: 'We send you a code and you are in. No password.',
  },
  byPhone: { ar: 'بالجوال', en: 'By mobile' },
  byEmail: { ar: 'بالبريد', en: 'By e-mail' },
  phone: { ar: 'رقم الجوال', en: 'Mobile number' },
  email: { ar: 'البريد الإلكتروني', en: 'E-mail address' },
  private: { ar: 'لا يظهر لأحد إلا باختيارك.', en: 'Nobody sees it unless you choose.' },
  sendCode: { ar: 'أرسل الرمز', en: 'Send the code' },
  codeHeadline: { ar: 'اكتب رمز التحقق', en: 'Enter your code' },
  codeSentTo: {
    ar: 'أرسلنا رمزًا من 6 أرقام إلى {{address}}',
    en: 'We sent six digits to {{address}}',
  },
  code: { ar: 'رمز التحقق', en: 'Code' },
  verify: { ar: 'تأكيد', en: 'Confirm' },
  resend: { ar: 'أعد إرسال الرمز', en: 'Send a new code' },
  resendIn: { ar: 'إعادة الإرسال بعد {{seconds}} ث', en: 'New code in {{seconds}} s' },
  changeAddress: { ar: 'تغيير', en: 'Change' },
  profileHeadline: { ar: 'عرّفنا بنفسك', en: 'Tell us who you are' },
  profileIntro: {
    ar: 'يظهر اسمك ومدينتك مع إعلاناتك ومحادثاتك.',
    en: 'Your name and city show on your listings and chats.',
  },
  acceptTerms: { ar: 'أوافق على شروط الاستخدام', en: 'I accept the terms of use' },
  termsSummary: {
    ar: 'النشر مجاني، والعمولة 1% عند إتمام الصفقة.',
    en: 'Posting is free. A closed deal carries a 1% commission.',
  },
  termsRequired: { ar: 'وافق على الشروط للمتابعة', en: 'Accept the terms to continue' },
  readTerms: { ar: 'اقرأ الشروط', en: 'Read the terms' },
  finish: { ar: 'ابدأ', en: 'Get started' },
} as const satisfies Section;

export const account = {
  guestTitle: { ar: 'سوق النقل المبرّد بين يديك', en: 'The cold-chain market, in your hand' },
  guestHint: {
    ar: 'سجّل الدخول لتنشر إعلاناتك وتتابعها.',
    en: 'Sign in to post listings and keep track of them.',
  },
  activity: { ar: 'نشاطي', en: 'My activity' },
  settings: { ar: 'الإعدادات', en: 'Settings' },
  editProfile: { ar: 'تعديل الملف الشخصي', en: 'Edit profile' },
  name: { ar: 'الاسم', en: 'Name' },
  namePlaceholder: { ar: 'اسمك أو اسم مؤسستك', en: "Your name, or your company's" },
  changeAvatar: { ar: 'تغيير الصورة', en: 'Change photo' },
  saved: { ar: 'حُفظت التغييرات', en: 'Changes saved' },
  changePhone: { ar: 'تغيير رقم الجوال', en: 'Change mobile number' },
  newPhoneHeadline: { ar: 'ما رقمك الجديد؟', en: 'What is your new number?' },
  newPhoneIntro: {
    ar: 'نرسل إليه رمزًا، وبعدها تدخل به.',
    en: 'We send it a code. From then on, you sign in with it.',
  },
  call: { ar: 'اتصال', en: 'Call' },
  showsPhone: { ar: 'أظهر رقمي للاتصال', en: 'Show my number for calls' },
  showsPhoneHint: {
    ar: 'يراه كل من يفتح إعلاناتك أو عروضك.',
    en: 'Anyone who opens your listings or offers can see it.',
  },
  noPhone: { ar: 'أضف رقمًا', en: 'Add one' },
  language: { ar: 'تغيير اللغة', en: 'Switch language' },
  terms: { ar: 'شروط الاستخدام', en: 'Terms of use' },
  signOut: { ar: 'تسجيل الخروج', en: 'Sign out' },
  signOutQuestion: { ar: 'تسجيل الخروج؟', en: 'Sign out?' },
  signOutHint: {
    ar: 'تبقى إعلاناتك منشورة، ومسودتك محفوظة على هذا الجوال.',
    en: 'Your listings stay up, and your draft stays on this phone.',
  },
  version: { ar: 'الإصدار {{version}}', en: 'Version {{version}}' },
} as const satisfies Section;
