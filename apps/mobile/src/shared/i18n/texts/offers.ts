import type { Section } from './section';

export const ownRequest = {
  searching: {
    ar: 'طلبك منشور، وبانتظار أول عرض',
    en: 'Your request is out. Offers will appear here',
  },
  firstOffer: { ar: 'وصلك أول عرض', en: 'Your first offer is in' },
  choose: { ar: 'وصلتك عروض، اختر الأنسب', en: 'Offers are in. Choose the best one' },
  summary: { ar: 'ما طلبته', en: 'What you asked for' },
  nobody: { ar: 'لا يوجد مقدّم خدمة قريب منك الآن', en: 'There was nobody nearby to tell' },
  nobodyHint: {
    ar: 'يبقى طلبك على لوحة الطلبات. وهذه إعلانات قد تفيدك.',
    en: 'Your request stays on the board. Meanwhile, these listings may help.',
  },
  browse: { ar: 'تصفّح الإعلانات المناسبة', en: 'See matching listings' },
  telling: { ar: 'نبلغ أقرب مقدّمي الخدمة الآن…', en: 'Telling the nearest providers…' },
  told: {
    ar: {
      zero: 'لم نبلغ أحدًا.',
      one: 'أبلغنا مقدّم خدمة واحدًا.',
      two: 'أبلغنا اثنين من مقدّمي الخدمة.',
      few: 'أبلغنا {{count}} من مقدّمي الخدمة.',
      many: 'أبلغنا {{count}} من مقدّمي الخدمة.',
      other: 'أبلغنا {{count}} من مقدّمي الخدمة.',
    },
    en: { one: 'We told 1 provider.', other: 'We told {{count}} providers.' },
  },
  matched: {
    ar: 'تم الاتفاق، نسّق التفاصيل في المحادثة',
    en: 'You have a match. Settle the details in chat',
  },
  matchedHint: { ar: 'أغلق الطلب بعد انتهاء العمل.', en: 'Once the job is done, close it.' },
  closed: { ar: 'أغلقت هذا الطلب', en: 'You closed this request' },
  expired: { ar: 'انتهت مدة الطلب بعد 72 ساعة', en: 'This request ran out after 72 hours' },
  hidden: { ar: 'أخفى المشرف هذا الطلب', en: 'A moderator hid this request' },
  close: { ar: 'أغلق الطلب', en: 'Close the request' },
  reopen: { ar: 'أعد فتحه', en: 'Reopen' },
  reopenQuestion: { ar: 'التراجع عن الاتفاق؟', en: 'Call off the match?' },
  reopenHint: {
    ar: 'يُلغى قبولك للعرض، ويعود الطلب لاستقبال العروض.',
    en: 'The accepted offer is released, and the request takes offers again.',
  },
  repost: { ar: 'انشره من جديد', en: 'Post it again' },
  photoUploading: { ar: 'جارٍ رفع الصورة…', en: 'The photo is on its way…' },
  photoQueued: {
    ar: 'نرفع الصورة أول ما ترجع الشبكة.',
    en: 'The photo uploads once you are back online.',
  },
  photoFailed: {
    ar: 'أُرسل الطلب، لكن الصورة لم تُرفع.',
    en: 'The request is out, but its photo did not upload.',
  },
} as const satisfies Section;

export const offer = {
  nearest: { ar: 'الأقرب', en: 'Nearest' },
  cheapest: { ar: 'الأقل سعرًا', en: 'Lowest price' },
  others: { ar: 'العروض الأخرى', en: 'Other offers' },
  make: { ar: 'قدّم عرضك', en: 'Make an offer' },
  change: { ar: 'عدّل عرضك', en: 'Change offer' },
  withdraw: { ar: 'اسحب العرض', en: 'Withdraw' },
  withdrawQuestion: { ar: 'سحب عرضك؟', en: 'Withdraw your offer?' },
  withdrawHint: {
    ar: 'يمكنك تقديم عرض جديد ما دام الطلب مفتوحًا.',
    en: 'You can make a new one while the request is open.',
  },
  awaitingAnswer: { ar: 'بانتظار رد صاحب الطلب.', en: "Waiting for the customer's answer." },
  notChosen: { ar: 'اختار صاحب الطلب عرضًا آخر.', en: 'The customer went with someone else.' },
  send: { ar: 'أرسل وافتح المحادثة', en: 'Send and open the chat' },
  yours: { ar: 'عرضك', en: 'Your offer' },
  arrival: { ar: 'أصل خلال', en: 'I can arrive in' },
  arrivesIn: { ar: 'يصل خلال {{duration}}', en: 'Arrives in {{duration}}' },
  minutes: { ar: '{{minutes}} دقيقة', en: '{{minutes}} min' },
  hours: {
    ar: {
      zero: '{{count}} ساعة',
      one: 'ساعة',
      two: 'ساعتين',
      few: '{{count}} ساعات',
      many: '{{count}} ساعة',
      other: '{{count}} ساعة',
    },
    en: { one: '1 hour', other: '{{count}} hours' },
  },
  noPrice: { ar: 'السعر بالاتفاق', en: 'Price to be agreed' },
  chat: { ar: 'محادثة', en: 'Chat' },
  accept: { ar: 'اقبل', en: 'Accept' },
  returnsEmpty: { ar: 'راجع فاضي على طريقك', en: 'Returning empty your way' },
  accepted: { ar: 'مقبول', en: 'Accepted' },
  acceptQuestion: { ar: 'قبول عرض {{name}}؟', en: "Accept {{name}}'s offer?" },
  acceptHint: {
    ar: '{{price}}\nنبلغ أصحاب العروض باختيارك، وإن حدّدت موقعك فسيظهر له بدقة.',
    en: '{{price}}\nEveryone who offered is told. If you set a pin, this provider will see it exactly.',
  },
  youWon: {
    ar: 'قُبل عرضك، نسّق التفاصيل في المحادثة',
    en: 'Your offer was accepted. Settle the details in chat',
  },
} as const satisfies Section;

export const board = {
  nearby: { ar: 'قريبة مني', en: 'Near me' },
  trips: { ar: 'راجع فاضي', en: 'Empty returns' },
  mine: { ar: 'طلباتي', en: 'My requests' },
  answered: { ar: 'عروضي', en: 'My offers' },
  ownRequest: { ar: 'طلبك: {{summary}}', en: 'Yours: {{summary}}' },
  track: { ar: 'تابعه', en: 'Track' },
  myArea: { ar: 'منطقتي', en: 'My area' },
  nearbyEmpty: { ar: 'لا طلبات مفتوحة هنا الآن', en: 'No open requests here just now' },
  nearbyHint: {
    ar: 'جرّب مدينة أخرى، أو نوعًا آخر من الطلبات.',
    en: 'Try another city, or another kind of request.',
  },
  mineEmpty: { ar: 'لم ترسل أي طلب', en: 'You have sent no requests' },
  mineHint: {
    ar: 'اطلب شاحنة أو ورشة أو قطعة، وتأتيك العروض.',
    en: 'Ask for a truck, a workshop or a part, and the offers come to you.',
  },
  answeredEmpty: { ar: 'لم تقدّم أي عرض', en: 'You have made no offers' },
  answeredHint: {
    ar: 'تظهر هنا الطلبات التي ترد عليها.',
    en: 'The requests that you answer appear here.',
  },
  guestHint: {
    ar: 'سجّل الدخول لترى طلبات النقل والصيانة القريبة منك.',
    en: 'Sign in to see transport and repair jobs near you.',
  },
} as const satisfies Section;

export const provider = {
  title: { ar: 'استقبال الطلبات', en: 'Request settings' },
  onDuty: { ar: 'متاح للعمل', en: 'On duty' },
  onDutyHint: { ar: 'تصلك إشعارات الطلبات الجديدة.', en: 'You are told of new requests.' },
  offDutyHint: { ar: 'لن تصلك إشعارات الطلبات.', en: 'You are not told of new requests.' },
  invitation: { ar: 'عندك شاحنة أو ورشة؟', en: 'Have a truck or a workshop?' },
  noKinds: {
    ar: 'اختر نوع عملك لتصلك الطلبات.',
    en: 'Choose your kinds of work to be told of requests.',
  },
  chooseKinds: { ar: 'اختر', en: 'Choose' },
  kinds: { ar: 'نوع العمل', en: 'Kinds of work' },
  transportHint: { ar: 'حمولات تنطلق من مدينتك.', en: 'Loads that leave from your city.' },
  repairHint: {
    ar: 'أعطال في مدينتك وعلى الطرق حولها.',
    en: 'Breakdowns in and around your city.',
  },
  partHint: { ar: 'قطع مطلوبة في مدينتك.', en: 'Parts needed in your city.' },
  fromListings: {
    ar: 'مفعّل دائمًا لأنك أعلنت في هذا المجال.',
    en: 'Always on, because of your listings.',
  },
  basePoint: { ar: 'نقطة انطلاقك', en: 'Base point' },
  basePointHint: {
    ar: 'نحسب منها المسافات ولا يراها أحد. من دونها نعتمد وسط مدينتك.',
    en: "Distances start here, and nobody sees it. Without one, your city's centre is used.",
  },
  sms: { ar: 'رسالة نصية للطلب الجديد', en: 'SMS for new requests' },
  smsHint: {
    ar: 'تصلك والتطبيق مغلق، خمس رسائل يوميًا على الأكثر.',
    en: 'Reaches you with the app closed. Five a day at most.',
  },
  smsNeedsPhone: {
    ar: 'أضف رقم جوالك من «حسابي» أولًا.',
    en: 'Add your mobile number under Account first.',
  },
} as const satisfies Section;
