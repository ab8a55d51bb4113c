import type { Section } from './section';

export const saved = {
  title: { ar: 'المفضلة والمتابَعون', en: 'Favourites and following' },
  favorites: { ar: 'المفضلة', en: 'Favourites' },
  follows: { ar: 'المتابَعون', en: 'Following' },
  save: { ar: 'أضف إلى المفضلة', en: 'Add to favourites' },
  unsave: { ar: 'أزل من المفضلة', en: 'Remove from favourites' },
  follow: { ar: 'تابِع', en: 'Follow' },
  following: { ar: 'تتابعه', en: 'Following' },
  favoritesEmpty: { ar: 'مفضلتك فارغة', en: 'No favourites yet' },
  favoritesHint: {
    ar: 'اضغط على القلب في أي إعلان لتجده هنا.',
    en: 'Tap the heart on any listing to keep it here.',
  },
  followsEmpty: { ar: 'لم تتابع أحدًا بعد', en: 'You follow nobody yet' },
  followsHint: {
    ar: 'تابِع معلنًا ليصلك جديده أولًا بأول.',
    en: 'Follow a seller to hear of each new listing.',
  },
  interest: { ar: 'يهمّك', en: 'Of interest' },
  sellerListings: { ar: 'الإعلانات', en: 'Listings' },
  sellerEmpty: { ar: 'لا توجد إعلانات نشطة الآن', en: 'No active listings just now' },
} as const satisfies Section;

export const block = {
  block: { ar: 'حظر', en: 'Block' },
  unblock: { ar: 'إلغاء الحظر', en: 'Unblock' },
  question: { ar: 'حظر {{name}}؟', en: 'Block {{name}}?' },
  hint: {
    ar: 'لن يرى أحدكما إعلانات الآخر أو طلباته، وتتوقف المراسلة بينكما.',
    en: "You will not see each other's listings or requests, and cannot message each other.",
  },
  blocked: { ar: 'تم الحظر', en: 'Blocked' },
  unblocked: { ar: 'أُلغي الحظر', en: 'Unblocked' },
  title: { ar: 'المحظورون', en: 'Blocked users' },
  empty: { ar: 'لم تحظر أحدًا', en: 'You have blocked nobody' },
  emptyHint: {
    ar: 'يمكنك حظر أي شخص من محادثته أو إعلانه أو صفحته.',
    en: 'You can block someone from their chat, listing or page.',
  },
} as const satisfies Section;
