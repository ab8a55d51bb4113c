import type { Policy } from './policy';

export const ACCOUNT_DELETION: Policy = {
  title: { ar: 'حذف الحساب', en: 'Deleting your account' },
  clauses: [
    {
      heading: { ar: 'ما يُحذف', en: 'What is deleted' },
      text: {
        ar: 'ملفك وإعلاناتك وطلباتك وعروضك وصورك ورسائلك، فورًا ودون رجعة. ويرى من راسلتهم «حساب محذوف».',
        en: 'Your profile, listings, requests, offers, photos and messages, at once and for good. People you chatted with see a deleted account.',
      },
    },
    {
      heading: { ar: 'ما يبقى بعد الحذف', en: 'What stays after deletion' },
      text: {
        ar: 'سجل العمولات دون اسمك، وأدلة البلاغات المفتوحة حتى يُبتّ فيها. وإن كانت عليك عمولة أو كان حسابك موقوفًا فنحتفظ ببصمة مشفّرة لرقمك أو بريدك، ليعود ذلك إن سجّلت من جديد.',
        en: 'The commission ledger, without your name, and the evidence on open reports until they are decided. If you owe a commission or are suspended, we keep a keyed hash of your phone or e-mail, so that this returns if you sign up again.',
      },
    },
  ],
};

export const PRIVACY_POLICY: Policy = {
  title: { ar: 'سياسة الخصوصية', en: 'Privacy policy' },
  clauses: [
    {
      heading: { ar: 'ما نجمعه', en: 'What we hold' },
      text: {
        ar: 'رقم جوالك أو بريدك واسمك ومدينتك، وما تنشره أو ترسله، وموقعك إن أضفته إلى طلب أو جعلته نقطة انطلاق. نستخدمها لتشغيل الخدمة فقط، ونحذف من الصور بيانات الموقع والكاميرا.',
        en: 'Your phone or e-mail, name and city; what you post or send; and a location, if you add one to a request or set a base point. We use them only to run the service. Location and camera data are removed from photos.',
      },
    },
    {
      heading: { ar: 'ما يراه الآخرون', en: 'What others see' },
      text: {
        ar: 'اسمك وصورتك ومدينتك وإعلاناتك وطلباتك. لا يرون رقمك أو بريدك أو قيمة صفقاتك. موقع طلبك تقريبي إلا لمن تقبل عرضه. وإن أُبلغ عن رسالة رآها المشرف مع خمس قبلها وخمس بعدها فقط.',
        en: "Your name, photo, city, listings and requests. They never see your phone, e-mail or deal amounts. A request's location is approximate, except to the provider you accept. If a message is reported, a moderator sees it with five on either side, and no more.",
      },
    },
    {
      heading: { ar: 'جهات أخرى', en: 'Other services' },
      text: {
        ar: 'يصل رقمك أو بريدك إلى مزوّد الرسائل لإيصال الرموز. تُدخل بطاقتك لدى بوابة الدفع ولا تصل إلينا. وعند طلب كتابة الوصف نرسل تفاصيل الإعلان دون أي بيانات شخصية.',
        en: "Our SMS or mail provider gets your phone or address, to deliver codes. You give your card to the payment gateway, never to us. When you ask for a description, the listing's details are sent with no personal data.",
      },
    },
    {
      heading: { ar: 'حقوقك', en: 'Your rights' },
      text: {
        ar: 'من «حسابي» في التطبيق يمكنك تصحيح بياناتك وتنزيل نسخة منها وحذف حسابك.',
        en: 'Under Account in the app you can correct your details, download a copy of your data, and delete your account.',
      },
    },
    ...ACCOUNT_DELETION.clauses,
  ],
};
