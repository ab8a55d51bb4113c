import type { PaymentFailure } from '@qaris/contract';
import type { DealKind, RatePeriod } from '@qaris/market';
import type { Section } from './section';

export const markClosed = {
  sale: { ar: 'تم البيع', en: 'Mark sold' },
  rent: { ar: 'تم التأجير', en: 'Mark rented' },
  service: { ar: 'تم الاتفاق', en: 'Mark as done' },
} as const satisfies Section<DealKind>;

export const periodCount = {
  day: { ar: 'عدد الأيام', en: 'Number of days' },
  month: { ar: 'عدد الأشهر', en: 'Number of months' },
  trip: { ar: 'عدد المشاوير', en: 'Number of trips' },
} as const satisfies Section<RatePeriod>;

export const deal = {
  amount: { ar: 'قيمة الصفقة', en: 'Deal amount' },
  commission: { ar: 'عمولة قارس', en: 'Commission' },
  terms: {
    ar: '1% بحد أدنى ريال واحد، شاملة الضريبة إن وُجدت.',
    en: '1%, at least 1.00 SAR, with any VAT included.',
  },
  confirm: { ar: 'أكّد الصفقة', en: 'Confirm the deal' },
  correct: { ar: 'صحّح القيمة', en: 'Correct the amount' },
  relist: { ar: 'أعد نشره', en: 'List again' },
  due: { ar: 'العمولة المستحقة: {{amount}}', en: 'Commission due: {{amount}}' },
  paid: { ar: 'دُفعت العمولة: {{amount}}', en: 'Commission paid: {{amount}}' },
  viewCommission: { ar: 'العمولة', en: 'Commission' },
} as const satisfies Section;

export const payment = {
  title: { ar: 'دفع العمولة', en: 'Pay the commission' },
  pay: { ar: 'ادفع', en: 'Pay' },
  dueHeadline: {
    ar: 'مبروك الصفقة، وبقيت العمولة',
    en: 'Well done on the deal. The commission is next',
  },
  pendingHeadline: { ar: 'لم يكتمل الدفع بعد', en: 'The payment is not finished yet' },
  failedHeadline: { ar: 'لم تتم عملية الدفع', en: 'The payment did not go through' },
  paidHeadline: { ar: 'تم الدفع، شكرًا لك', en: 'Paid. Thank you' },
  secure: {
    ar: 'تُدخل بطاقتك في صفحة بوابة الدفع، ولا تصل بياناتها إلينا.',
    en: "You enter your card on the gateway's own page. It never reaches us.",
  },
  offline: {
    ar: 'الدفع يحتاج اتصالًا، وأنت غير متصل الآن.',
    en: 'You are offline. Paying needs a connection.',
  },
  reference: { ar: 'المرجع', en: 'Reference' },
  copyReference: { ar: 'انسخ المرجع', en: 'Copy the reference' },
  receipt: { ar: 'الإيصال', en: 'Receipt' },
  receiptNumber: { ar: 'رقم الإيصال', en: 'Receipt number' },
  paidAt: { ar: 'تاريخ الدفع', en: 'Paid on' },
  shareReceipt: { ar: 'شارك الإيصال', en: 'Share the receipt' },
} as const satisfies Section;

export const paymentFailure = {
  declined: {
    ar: 'رفض البنك العملية. جرّب بطاقة أخرى.',
    en: 'The bank declined it. Try another card.',
  },
  insufficient_funds: {
    ar: 'رصيد البطاقة لا يكفي. جرّب بطاقة أخرى.',
    en: 'The card does not have enough funds. Try another card.',
  },
  expired_card: {
    ar: 'البطاقة منتهية. جرّب بطاقة أخرى.',
    en: 'The card has expired. Try another card.',
  },
  not_authenticated: {
    ar: 'لم يكتمل التحقق لدى البنك.',
    en: "The bank's security check was not completed.",
  },
  abandoned: {
    ar: 'انتهت مهلة الدفع ولم يُخصم شيء.',
    en: 'The payment timed out, and nothing was charged.',
  },
  wrong_amount: {
    ar: 'المبلغ المخصوم لا يطابق العمولة، وسنردّه إليك.',
    en: 'The amount charged does not match the commission. We will refund it.',
  },
  gateway_unavailable: {
    ar: 'بوابة الدفع لم ترد، ولم يُخصم شيء.',
    en: 'The gateway did not answer, and nothing was charged.',
  },
} as const satisfies Section<PaymentFailure>;
