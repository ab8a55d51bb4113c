import type { CategoryId } from '@qaris/market';
import type { Section } from './section';

export const post = {
  title: { ar: 'أضف إعلانًا', en: 'Post a listing' },
  editTitle: { ar: 'تعديل الإعلان', en: 'Edit listing' },
  offline: {
    ar: 'النشر يحتاج اتصالًا، وأنت غير متصل الآن.',
    en: 'You are offline. Posting needs a connection.',
  },
  step: {
    ar: 'الخطوة {{number}} من {{total}}: {{name}}',
    en: 'Step {{number}} of {{total}}: {{name}}',
  },
  category: { ar: 'القسم', en: 'Category' },
  photos: { ar: 'الصور', en: 'Photos' },
  details: { ar: 'التفاصيل', en: 'Details' },
  description: { ar: 'الوصف', en: 'Description' },
  categoryHeadline: { ar: 'ماذا تعرض؟', en: 'What are you listing?' },
  photosHeadline: { ar: 'أضف صورًا واضحة', en: 'Add clear photos' },
  photosHint: {
    ar: 'حتى 10 صور، والأولى هي الغلاف. اسحب الصورة أو اضغط عليها لتغيير ترتيبها.',
    en: 'Up to 10. The first is the cover. Drag a photo, or tap it, to change the order.',
  },
  photosTip: {
    ar: 'صوّر في النهار ومن أكثر من جهة. للشاحنات، أضف داخل الصندوق وشاشة الحرارة.',
    en: 'Shoot in daylight, from several sides. For a truck, add the inside of the box and the temperature display.',
  },
  photosRequired: { ar: 'أضف صورة واحدة على الأقل.', en: 'Add at least one photo.' },
  tooManyPhotos: {
    ar: 'الحد 10 صور، ولم نضف الباقي.',
    en: 'A listing takes 10 photos. The rest were left out.',
  },
  cover: { ar: 'الغلاف', en: 'Cover' },
  makeCover: { ar: 'اجعلها الغلاف', en: 'Make it the cover' },
  moveEarlier: { ar: 'قدّمها', en: 'Move earlier' },
  moveLater: { ar: 'أخّرها', en: 'Move later' },
  uploading: { ar: 'جارٍ الرفع', en: 'Uploading' },
  uploadFailed: { ar: 'تعذّر الرفع', en: 'Not uploaded' },
  retryUpload: { ar: 'أعد الرفع', en: 'Retry upload' },
  waitForPhotos: {
    ar: 'يمكنك النشر بعد اكتمال رفع الصور.',
    en: 'You can publish once every photo is up.',
  },
  photosFailed: { ar: 'لم تُرفع بعض الصور.', en: 'Some photos did not upload.' },
  titleLabel: { ar: 'عنوان الإعلان', en: 'Title' },
  dealKind: { ar: 'نوع العرض', en: 'Offer' },
  price: { ar: 'السعر', en: 'Price' },
  priceHint: {
    ar: 'اتركه فارغًا ليظهر «على السوم».',
    en: 'Leave it empty to show "Open to offers".',
  },
  ratePeriod: { ar: 'طريقة التسعير', en: 'Rate period' },
  cargoPlaceholder: { ar: 'دواجن مجمدة، ألبان، أدوية…', en: 'Frozen poultry, dairy, medicine…' },
  routePlaceholder: { ar: 'الرياض - جدة', en: 'Riyadh - Jeddah' },
  specsHint: {
    ar: 'اختيارية، وتساعد على ظهور إعلانك في البحث.',
    en: 'All optional. They help people find your listing.',
  },
  switchSign: { ar: 'فوق الصفر أو تحته', en: 'Above or below zero' },
  descriptionPlaceholder: {
    ar: 'الحالة، الصيانة، وما يهم الطرف الآخر أن يعرفه.',
    en: 'Condition, service history, and whatever else people will ask.',
  },
  generate: { ar: 'اكتب الوصف لي', en: 'Generate' },
  generateHint: {
    ar: 'يكتبه الذكاء الاصطناعي من تفاصيل إعلانك. راجعه قبل النشر.',
    en: 'AI writes it from your details. Check it before you publish.',
  },
  undo: { ar: 'تراجع', en: 'Undo' },
  preview: { ar: 'هكذا يظهر إعلانك', en: 'How it will look' },
  commission: {
    ar: 'النشر مجاني. عمولة قارس 1% عند إتمام الصفقة فقط.',
    en: 'Posting is free. Qaris takes 1% only when you close a deal.',
  },
  publish: { ar: 'انشر', en: 'Publish' },
  published: { ar: 'نُشر إعلانك', en: 'Your listing is live' },
  fixFields: { ar: 'راجع الحقول المحددة بالأحمر.', en: 'Check the marked fields.' },
  startOver: { ar: 'ابدأ من جديد', en: 'Start over' },
  startOverQuestion: { ar: 'حذف المسودة؟', en: 'Discard this draft?' },
  copy: { ar: 'انسخه لإعلان جديد', en: 'Copy to a new listing' },
  copiedPhotos: {
    ar: 'الصور منسوخة من إعلانك السابق.',
    en: 'The photos are from the original listing.',
  },
  changePhotos: { ar: 'غيّرها', en: 'Change' },
  replace: { ar: 'استبدلها', en: 'Replace' },
  replaceDraft: { ar: 'استبدال مسودتك الحالية؟', en: 'Replace your current draft?' },
  startOverHint: {
    ar: 'يُحذف ما كتبته وما أضفته من صور.',
    en: 'What you typed and the photos you added will go.',
  },
} as const satisfies Section;

export const titleExample = {
  sale: { ar: 'دينا إيسوزو ثلاجة 2021', en: 'Isuzu NPR reefer, 2021' },
  rent: { ar: 'دينا ثلاجة للإيجار الشهري', en: 'Reefer dyna for monthly rent' },
  equipment: { ar: 'وحدة تبريد ثيرمو كينج', en: 'Thermo King cooling unit' },
  parts: { ar: 'كمبروسر كارير أصلي', en: 'Genuine Carrier compressor' },
  workshop: { ar: 'صيانة ثلاجات على مدار الساعة', en: '24-hour reefer repairs' },
  transport: { ar: 'نقل مجمدات من الرياض إلى جدة', en: 'Frozen loads, Riyadh to Jeddah' },
  other: { ar: 'مساحة في مستودع مبرّد', en: 'Space in a cold store' },
} as const satisfies Section<CategoryId>;
