import type { FieldErrorCode } from '@qaris/contract';
import type { FailureCode } from '../../api/failure';
import type { Section } from './section';

export const failure = {
  offline: {
    ar: 'لا يوجد اتصال. تحقق من الشبكة وحاول مرة أخرى.',
    en: 'No connection. Check the network and try again.',
  },
  timeout: { ar: 'تأخر الرد كثيرًا. حاول مرة أخرى.', en: 'That took too long. Try again.' },
  camera_denied: {
    ar: 'الكاميرا غير متاحة. اسمح بها من إعدادات الجوال، أو اختر من الصور.',
    en: 'The camera is not available. Allow it in Settings, or choose from your photos.',
  },
  invalid_input: { ar: 'راجع البيانات وحاول مرة أخرى.', en: 'Check the details and try again.' },
  wrong_code: {
    ar: 'الرمز غير صحيح. تأكد منه وأعد كتابته.',
    en: 'That code is wrong. Check it and type it again.',
  },
  code_expired: {
    ar: 'انتهت صلاحية الرمز. اطلب رمزًا جديدًا.',
    en: 'That code has expired. Ask for a new one.',
  },
  damaged_image: {
    ar: 'الصورة تالفة. اختر صورة أخرى.',
    en: 'That photo is damaged. Choose another.',
  },
  signed_out: { ar: 'انتهت جلستك. سجّل الدخول من جديد.', en: 'You were signed out. Sign in again.' },
  forbidden: { ar: 'لا تملك صلاحية هذا الإجراء.', en: 'You are not allowed to do that.' },
  profile_incomplete: { ar: 'أكمل بيانات حسابك أولًا.', en: 'Finish your profile first.' },
  suspended: { ar: 'حسابك موقوف.', en: 'Your account is suspended.' },
  not_found: { ar: 'هذا لم يعد متاحًا.', en: 'That is no longer available.' },
  blocked: {
    ar: 'لا يمكن إرسال رسائل في هذه المحادثة.',
    en: 'Messages can no longer be sent in this chat.',
  },
  own_content: { ar: 'هذا يخصّك أنت.', en: 'That one is your own.' },
  listing_closed: { ar: 'أُغلق هذا الإعلان.', en: 'This listing has been closed.' },
  list_full: {
    ar: 'القائمة ممتلئة. احذف منها أولًا.',
    en: 'That list is full. Remove something from it first.',
  },
  too_fast: {
    ar: 'على مهلك. انتظر قليلًا ثم حاول.',
    en: 'That is too much at once. Wait a moment.',
  },
  phone_taken: { ar: 'هذا الرقم مسجّل في حساب آخر.', en: 'That number belongs to another account.' },
  wrong_state: {
    ar: 'تغيّرت الحالة ولم يعد هذا ممكنًا.',
    en: 'Things have changed, and that is no longer possible.',
  },
  too_large: { ar: 'حجم البيانات أكبر من المسموح.', en: 'That is too much to send at once.' },
  image_too_large: {
    ar: 'الصورة أكبر من الحد: 15 ميجابايت و50 ميجابكسل.',
    en: 'A photo can be at most 15 MB and 50 megapixels.',
  },
  not_an_image: {
    ar: 'هذا الملف ليس صورة. اختر صورة بصيغة JPEG أو PNG.',
    en: 'That file is not a photo. Choose a JPEG or PNG.',
  },
  wrong_content_type: {
    ar: 'تعذّر إرسال الطلب. حدّث التطبيق.',
    en: 'That could not be sent. Update the app.',
  },
  resend_too_soon: {
    ar: 'انتظر دقيقة قبل طلب رمز جديد.',
    en: 'Wait a minute before asking for a new code.',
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
  daily_limit: {
    ar: 'وصلت إلى الحد اليومي. حاول غدًا.',
    en: "You have reached today's limit. Try tomorrow.",
  },
  server_error: {
    ar: 'حدث خطأ من جهتنا. حاول مرة أخرى.',
    en: 'Something went wrong on our side. Try again.',
  },
  code_not_sent: {
    ar: 'تعذّر إرسال الرمز. حاول مرة أخرى.',
    en: 'The code could not be sent. Try again.',
  },
  unavailable: {
    ar: 'الخدمة متوقفة مؤقتًا. حاول بعد قليل.',
    en: 'Qaris is briefly unavailable. Try again shortly.',
  },
  request_not_open: { ar: 'هذا الطلب لم يعد مفتوحًا.', en: 'This request is no longer open.' },
  too_many_open: {
    ar: 'عندك خمسة طلبات مفتوحة. أغلق واحدًا أولًا.',
    en: 'You have five open requests. Close one first.',
  },
  location_denied: {
    ar: 'إذن الموقع مغلق. فعّله من إعدادات الجوال، أو حدّد مكانك من الخريطة.',
    en: 'Location access is off. Allow it in Settings, or set a pin on the map.',
  },
  no_location: {
    ar: 'تعذّر تحديد موقعك. ضع دبوسًا على الخريطة أو اختر المدينة.',
    en: 'Your location is not available. Set a pin on the map, or choose the city.',
  },
  commission_unpaid: {
    ar: 'سدّد العمولة المستحقة أولًا.',
    en: 'Pay the commission that is due first.',
  },
  already_paid: { ar: 'هذه العمولة مدفوعة.', en: 'This commission is already paid.' },
  payment_under_way: {
    ar: 'هناك عملية دفع جارية. انتظر نتيجتها.',
    en: 'A payment is under way. Wait for its result.',
  },
  gateway_failed: {
    ar: 'بوابة الدفع لا ترد. حاول مرة أخرى.',
    en: 'The payment gateway did not answer. Try again.',
  },
  writer_failed: {
    ar: 'تعذّرت كتابة الوصف. حاول مرة أخرى أو اكتبه بنفسك.',
    en: 'The description could not be written. Try again, or write your own.',
  },
  not_offered: { ar: 'هذه الخدمة غير متاحة حاليًا.', en: 'This service is not available yet.' },
  writer_timeout: {
    ar: 'تأخرت كتابة الوصف. حاول مرة أخرى أو اكتبه بنفسك.',
    en: 'Writing the description took too long. Try again, or write your own.',
  },
  already_reviewed: {
    ar: 'راجعنا بلاغك السابق، ولم يتغيّر الإعلان بعده.',
    en: 'Your report on this was reviewed, and it has not changed since.',
  },
  no_deal: {
    ar: 'التقييم متاح مرة واحدة بعد كل صفقة بينكما.',
    en: 'You can rate someone once after each deal with them.',
  },
} as const satisfies Section<FailureCode>;

export const fieldError = {
  required: { ar: 'هذا الحقل مطلوب', en: 'This is required' },
  invalid: { ar: 'القيمة غير صحيحة', en: 'This is not valid' },
  too_short: { ar: 'قصير. أقل عدد للأحرف {{min}}', en: 'Use at least {{min}} characters' },
  too_long: { ar: 'طويل. أقصى عدد للأحرف {{max}}', en: 'Use at most {{max}} characters' },
  too_few: {
    ar: 'أضف معلومتين على الأقل في «التفاصيل» أولًا.',
    en: 'Fill in at least two details first.',
  },
  too_many: { ar: 'العدد أكبر من المسموح', en: 'That is too many' },
  out_of_range: {
    ar: 'اكتب رقمًا بين {{min}} و{{max}}',
    en: 'Enter a number from {{min}} to {{max}}',
  },
  not_a_number: { ar: 'اكتبه بالأرقام', en: 'Write it in digits' },
  ambiguous_number: {
    ar: 'يُقرأ بأكثر من طريقة. اكتبه بلا فواصل، مثل 45000',
    en: 'This can be read in two ways. Write plain digits, like 45000',
  },
  too_many_decimals: { ar: 'خانات كثيرة بعد الفاصلة', en: 'Too many digits after the point' },
  min_above_max: { ar: 'أكبر من الحد الأعلى', en: 'This is above the maximum' },
  invalid_phone: {
    ar: 'اكتب رقم جوال سعودي، مثل 0501234567',
    en: 'Enter a Saudi mobile, like 0501234567',
  },
  invalid_email: { ar: 'اكتب بريدًا إلكترونيًا صحيحًا', en: 'Enter a valid e-mail address' },
  unknown_city: { ar: 'اختر مدينة من القائمة', en: 'Choose a city from the list' },
  not_for_category: { ar: 'لا يناسب هذا القسم', en: 'This does not fit the category' },
  same_city: { ar: 'اختر مدينة غير مدينة الانطلاق', en: 'Choose a different city' },
  in_the_past: { ar: 'هذا التاريخ مضى', en: 'That date has passed' },
  off_map: { ar: 'الموقع خارج المملكة', en: 'That is outside Saudi Arabia' },
  unknown_upload: { ar: 'أعد رفع الصورة', en: 'Upload the photo again' },
} as const satisfies Section<FieldErrorCode>;

export const recovery = {
  openSettings: { ar: 'الإعدادات', en: 'Settings' },
} as const satisfies Section;
