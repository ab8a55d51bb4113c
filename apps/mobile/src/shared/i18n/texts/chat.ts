import type { Section } from './section';

export const chat = {
  empty: { ar: 'لا محادثات بعد', en: 'No chats yet' },
  emptyHint: { ar: 'افتح أي إعلان وراسل صاحبه.', en: 'Open any listing and message its owner.' },
  guestHint: {
    ar: 'سجّل الدخول لتراسل المعلنين وتتابع ردودهم.',
    en: 'Sign in to message sellers and read their replies.',
  },
  start: { ar: 'راسل المعلن', en: 'Chat with the seller' },
  placeholder: { ar: 'اكتب رسالة', en: 'Write a message' },
  send: { ar: 'إرسال', en: 'Send' },
  photo: { ar: 'صورة', en: 'Photo' },
  sending: { ar: 'جارٍ الإرسال', en: 'Sending' },
  sent: { ar: 'أُرسلت', en: 'Sent' },
  read: { ar: 'قُرئت', en: 'Read' },
  failed: { ar: 'لم تُرسل', en: 'Not sent' },
  message: { ar: 'الرسالة', en: 'Message' },
  copy: { ar: 'نسخ النص', en: 'Copy text' },
  copied: { ar: 'تم النسخ', en: 'Copied' },
  hiddenMessage: { ar: 'أخفى المشرف هذه الرسالة', en: 'A moderator hid this message' },
  deletedAccount: { ar: 'حساب محذوف', en: 'Deleted account' },
  offline: {
    ar: 'أنت غير متصل. يمكنك الكتابة عند عودة الاتصال.',
    en: 'You are offline. You can write when the connection is back.',
  },
  youBlocked: { ar: 'حظرت هذا المستخدم.', en: 'You blocked this person.' },
  depositWarning: {
    ar: 'لا تحوّل عربونًا لمن لا تعرفه، ولا تشارك رمز التحقق مع أحد.',
    en: 'Never send a deposit to a stranger, and never share a sign-in code.',
  },
  stillAvailable: { ar: 'السلام عليكم، هل العرض متاح؟', en: 'Hello, is this still available?' },
  bestPrice: { ar: 'كم آخر سعر؟', en: 'What is your best price?' },
  whereToSee: { ar: 'وين الموقع للمعاينة؟', en: 'Where can I see it?' },
  anyDetails: { ar: 'السلام عليكم، ممكن تفاصيل أكثر؟', en: 'Hello, can you tell me more?' },
  whenFree: { ar: 'متى أقرب موعد؟', en: 'When is the earliest time?' },
} as const satisfies Section;

export const notices = {
  title: { ar: 'الإشعارات', en: 'Notifications' },
  readAll: { ar: 'قراءة الكل', en: 'Mark all read' },
  markRead: { ar: 'تحديد كمقروء', en: 'Mark as read' },
  empty: { ar: 'لا إشعارات', en: 'Nothing new' },
  emptyHint: {
    ar: 'تصلك هنا الرسائل وجديد من تتابعهم.',
    en: 'Messages and news from sellers you follow arrive here.',
  },
  message: { ar: 'رسالة من {{name}}', en: 'Message from {{name}}' },
  new_request: { ar: 'طلب جديد قريب منك', en: 'New request near you' },
  request_response: { ar: 'عرض من {{name}} على طلبك', en: 'Offer from {{name}} on your request' },
  offer_accepted: { ar: 'قُبل عرضك', en: 'Your offer was accepted' },
  request_matched: { ar: 'اختار صاحب الطلب عرضًا آخر', en: 'Another offer was chosen' },
  commission_due: { ar: 'عمولة مستحقة على صفقتك', en: 'A commission is due on your deal' },
  followed_post: { ar: 'إعلان جديد من {{name}}', en: 'New listing from {{name}}' },
} as const satisfies Section;
