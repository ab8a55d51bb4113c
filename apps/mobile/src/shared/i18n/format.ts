import {
  cityById,
  DAY,
  HOUR,
  measureIn,
  MINUTE,
  riyadhDay,
  riyadhWallClock,
  typedAmount,
  type Instant,
  type Money,
  type Unit,
} from '@qaris/market';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { t } from 'i18next';
import { currentLanguage, nameOf } from './language';

const DATE_LOCALES = { ar, en: enGB };

export { leftToRight } from '@qaris/market';

export function cityName(id: string): string {
  return nameOf(cityById(id));
}

export function sar(money: Money): string {
  return measure(typedAmount(money), 'sar');
}

/** An amount that is owed or paid, which always shows its halalas. */
export function exactSar(money: Money): string {
  return measure(money, 'sar');
}

export function measure(value: number | string, unit: Unit): string {
  return measureIn(currentLanguage(), value, unit);
}

/** Gregorian, by Riyadh's clock, with a date-fns pattern. */
export function formatMoment(instant: Instant, pattern: string): string {
  return format(riyadhWallClock(instant), pattern, { locale: DATE_LOCALES[currentLanguage()] });
}

/** A day, given as YYYY-MM-DD, in words. */
export function dayName(day: string): string {
  const today = riyadhDay(new Date().toISOString());
  const nearby = (['yesterday', 'today', 'tomorrow'] as const)[
    (Date.parse(day) - Date.parse(today)) / DAY + 1
  ];
  if (nearby) return t(`time.${nearby}`);
  return formatMoment(day, day.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

/** A control's name for screen readers, with the count that its badge shows. */
export function withUnread(label: string, unread = 0): string {
  return unread > 0 ? t('common.withUnread', { label, unread }) : label;
}

export function timeAgo(instant: Instant): string {
  const age = Date.now() - Date.parse(instant);
  if (age < MINUTE) return t('time.justNow');
  if (age < HOUR) return t('time.minutesAgo', { count: Math.floor(age / MINUTE) });
  if (age < DAY) return t('time.hoursAgo', { count: Math.floor(age / HOUR) });
  if (age < 30 * DAY) return t('time.daysAgo', { count: Math.floor(age / DAY) });
  return formatMoment(instant, age < 330 * DAY ? 'd MMM' : 'MMM yyyy');
}

/** Joins short facts into one line, leaving out those that are missing. */
export function factLine(...facts: (string | false | null | undefined)[]): string {
  // The marks stop a number from joining the Latin or Arabic word beside it.
  const mark = currentLanguage() === 'ar' ? '\u200F' : '\u200E';
  return facts.filter(Boolean).join(`${mark}\u00A0· `);
}
