import type { TempClass } from '@qaris/market';
import type { Section } from './section';

export const request = {
  title: { ar: 'الطلب', en: 'Request' },
  needTruck: { ar: 'أحتاج شاحنة', en: 'Need a truck' },
  needTruckHint: { ar: 'لأقرب ناقل', en: 'Nearest carrier' },
  brokeDown: { ar: 'عندي عطل', en: 'Broke down' },
  brokeDownHint: { ar: 'ورشة أو قطعة', en: 'Repair or part' },
  transportLine: { ar: 'نقل من {{from}} إلى {{to}}', en: 'Transport from {{from}} to {{to}}' },
  otherLine: { ar: '{{kind}} في {{city}}', en: '{{kind}} in {{city}}' },
  gone: { ar: 'هذا الطلب لم يعد متاحًا', en: 'This request is no longer available' },
  details: { ar: 'التفاصيل', en: 'Details' },
  tempClass: { ar: 'حرارة الحمولة', en: 'Temperature' },
  from: { ar: 'من', en: 'From' },
  to: { ar: 'إلى', en: 'To' },
  pickupDate: { ar: 'موعد التحميل', en: 'Pickup date' },
  tons: { ar: 'الوزن', en: 'Weight' },
  cargo: { ar: 'الحمولة', en: 'Cargo' },
  isLoaded: { ar: 'الشاحنة محمّلة', en: 'Load aboard' },
  alarmCode: { ar: 'رمز الإنذار', en: 'Alarm code' },
  away: { ar: 'يبعد {{distance}}', en: '{{distance}} away' },
  nearby: { ar: 'في نفس المدينة', en: 'Same city' },
  offers: {
    ar: {
      zero: 'لا عروض بعد',
      one: 'عرض واحد',
      two: 'عرضان',
      few: '{{count}} عروض',
      many: '{{count}} عرضًا',
      other: '{{count}} عرض',
    },
    en: { zero: 'No offers yet', one: '1 offer', other: '{{count}} offers' },
  },
  youOffered: { ar: 'قدّمت عرضًا', en: 'You offered' },
  youWereChosen: { ar: 'قُبل عرضك', en: 'You got the job' },
  otherWasChosen: { ar: 'قُبل عرض آخر', en: 'Went to someone else' },
  directDeal: {
    ar: 'لا عمولة على الطلبات. الاتفاق والدفع يتمّان مباشرة بين الطرفين.',
    en: 'Requests carry no commission. You agree and pay each other directly.',
  },
} as const satisfies Section;

export const requestStatus = {
  matched: { ar: 'تم الاتفاق', en: 'Matched' },
  closed: { ar: 'مغلق', en: 'Closed' },
  expired: { ar: 'منتهي', en: 'Expired' },
} as const satisfies Section;

export const tempClass = {
  chilled: { ar: 'مبرّد', en: 'Chilled' },
  frozen: { ar: 'مجمّد', en: 'Frozen' },
} as const satisfies Section<TempClass>;

export const newRequest = {
  title: { ar: 'طلب سريع', en: 'Quick request' },
  otherDay: { ar: 'يوم آخر', en: 'Another day' },
  transportNote: { ar: 'ملاحظات', en: 'Notes' },
  repairNote: { ar: 'ما العطل؟', en: 'What is wrong?' },
  partNote: { ar: 'ما القطعة المطلوبة؟', en: 'Which part do you need?' },
  notePlaceholder: { ar: 'اكتب، أو اختر من تحت', en: 'Type, or pick below' },
  cargoPlaceholder: { ar: 'دواجن، ألبان…', en: 'Poultry, dairy…' },
  repairChoices: {
    ar: 'ما يبرّد|التبريد ضعيف|تهريب فريون|يفصل|ما يشتغل|بنشر',
    en: "Not cooling|Weak cooling|Gas leak|Cuts out|Won't start|Flat tyre",
  },
  partChoices: {
    ar: 'كمبروسر|مروحة|سير|حسّاس|لوحة تحكم|فريون',
    en: 'Compressor|Fan|Belt|Sensor|Control board|Refrigerant',
  },
  comma: { ar: '، ', en: ', ' },
  send: { ar: 'أرسل الطلب', en: 'Send the request' },
  offline: {
    ar: 'النشر يحتاج اتصالًا. طلبك محفوظ، أرسله أول ما ترجع الشبكة.',
    en: 'Posting needs a connection. Your request is saved, so send it once you are back online.',
  },
  unconfirmed: {
    ar: 'لم نتأكد من وصول طلبك. أرسله مرة أخرى، ولن يتكرر.',
    en: 'Your request may not have arrived. Send it again; it will not be posted twice.',
  },
} as const satisfies Section;

export const place = {
  title: { ar: 'الموقع', en: 'Location' },
  useMine: { ar: 'موقعي الحالي', en: 'My location' },
  setOnMap: { ar: 'من الخريطة', en: 'Set on the map' },
  tapHint: { ar: 'اضغط على الخريطة لتحديد الموقع.', en: 'Tap the map to set the pin.' },
  confirm: { ar: 'اعتمد الموقع', en: 'Use this spot' },
  near: { ar: 'الموقع قرب {{city}}', en: 'Pinned near {{city}}' },
  cityOnly: {
    ar: 'على الطريق؟ حدّد موقعك، وإلا وصل طلبك لورش {{city}} فقط.',
    en: 'On the road? Set your location, or only workshops in {{city}} are told.',
  },
  privacy: {
    ar: 'موقعك الدقيق لا يراه إلا من تقبل عرضه.',
    en: 'Only the provider you accept sees the exact spot.',
  },
  show: { ar: 'اعرض على الخريطة', en: 'Show on the map' },
  rough: {
    ar: 'الموقع تقريبي حتى يُقبل عرضك.',
    en: 'The spot is approximate until your offer is accepted.',
  },
  navigate: { ar: 'الاتجاهات', en: 'Directions' },
} as const satisfies Section;
