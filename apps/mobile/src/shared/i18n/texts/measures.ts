import type { Section } from './section';

export const time = {
  justNow: { ar: 'الآن', en: 'Just now' },
  yesterday: { ar: 'أمس', en: 'Yesterday' },
  today: { ar: 'اليوم', en: 'Today' },
  tomorrow: { ar: 'غدًا', en: 'Tomorrow' },
  minutesAgo: {
    ar: {
      zero: 'الآن',
      one: 'قبل دقيقة',
      two: 'قبل دقيقتين',
      few: 'قبل {{count}} دقائق',
      many: 'قبل {{count}} دقيقة',
      other: 'قبل {{count}} دقيقة',
    },
    en: { one: '1 min ago', other: '{{count}} min ago' },
  },
  hoursAgo: {
    ar: {
      zero: 'الآن',
      one: 'قبل ساعة',
      two: 'قبل ساعتين',
      few: 'قبل {{count}} ساعات',
      many: 'قبل {{count}} ساعة',
      other: 'قبل {{count}} ساعة',
    },
    en: { one: '1 hour ago', other: '{{count}} hours ago' },
  },
  daysAgo: {
    ar: {
      zero: 'اليوم',
      one: 'قبل يوم',
      two: 'قبل يومين',
      few: 'قبل {{count}} أيام',
      many: 'قبل {{count}} يومًا',
      other: 'قبل {{count}} يوم',
    },
    en: { one: '1 day ago', other: '{{count}} days ago' },
  },
} as const satisfies Section;
