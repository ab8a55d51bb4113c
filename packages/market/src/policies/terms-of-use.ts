import type { Policy } from './policy';

export const TERMS_OF_USE: Policy = {
  title: { ar: 'شروط الاستخدام', en: 'Terms of use' },
  clauses: [
    {
      heading: { ar: 'دور قارس', en: 'What Qaris does' },
      text: {
        ar: 'قارس يعرض الإعلانات والطلبات ويتيح التواصل فقط. الاتفاق والدفع يتمّان مباشرة بين الطرفين، ولسنا طرفًا في أي صفقة ولا نضمن ما يُعرض.',
        en: 'Qaris only hosts listings and requests, and puts people in touch. You agree on terms and pay each other directly. We are no party to a deal and do not vouch for what is offered.',
      },
    },
    {
      heading: { ar: 'العمولة', en: 'Commission' },
      text: {
        ar: 'النشر مجاني. عند إتمام صفقة على إعلان يدفع المعلن 1% من قيمتها، وأقلها ريال واحد، شاملة أي ضريبة. لا عمولة على الطلبات السريعة.',
        en: 'Posting is free. When a listing ends in a deal, its owner pays 1% of the amount, at least 1.00 SAR, with any VAT included. Quick requests carry no commission.',
      },
    },
    {
      heading: { ar: 'مسؤوليتك', en: 'Your part' },
      text: {
        ar: 'اعرض ما تملكه أو ما فُوّضت بعرضه، بصور وبيانات صحيحة. أنت مسؤول عن التراخيص التي يتطلبها نشاطك، ومنها بطاقة التشغيل.',
        en: 'List only what you own or may offer, with true photos and details. You are responsible for the licences that your work needs, the operating card among them.',
      },
    },
    {
      heading: { ar: 'الممنوع', en: 'What is not allowed' },
      text: {
        ar: 'لا نتسامح مع الاحتيال أو الإساءة أو المضايقة أو الإعلانات المكررة أو ما يخالف أنظمة المملكة. قد نخفي المحتوى المخالف ونوقف حساب صاحبه.',
        en: 'We do not tolerate fraud, offensive content, harassment, spam, or anything that Saudi law forbids. We may hide such content and suspend its author.',
      },
    },
  ],
};
