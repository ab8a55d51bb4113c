import {
  cityById,
  DAY,
  HOUR,
  measureIn,
  MINUTE,
  nameIn,
  typedAmount,
  type Instant,
  type Money,
} from '@qaris/market';
import { t } from 'i18next';
import { currentLanguage } from './language';

/** Left to itself, Saudi Arabic may give Hijri dates and Arabic-Indic digits. */
const LOCALES = { ar: 'ar-SA-u-ca-gregory-nu-latn', en: 'en-GB' };

function inRiyadh(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  return new Date(instant).toLocaleString(LOCALES[currentLanguage()], {
    timeZone: 'Asia/Riyadh',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    ...options,
  });
}

export function formatDay(instant: Instant): string {
  return inRiyadh(instant, {});
}

export function formatMoment(instant: Instant): string {
  return inRiyadh(instant, { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
}

export function timeAgo(instant: Instant, now: number): string {
  const age = now - Date.parse(instant);
  const words = new Intl.RelativeTimeFormat(LOCALES[currentLanguage()], { style: 'short' });
  if (age < MINUTE) return t('common.justNow');
  if (age < HOUR) return words.format(-Math.floor(age / MINUTE), 'minute');
  if (age < DAY) return words.format(-Math.floor(age / HOUR), 'hour');
  if (age < 30 * DAY) return words.format(-Math.floor(age / DAY), 'day');
  return formatDay(instant);
}

export function cityName(id: string): string {
  return nameIn(currentLanguage(), cityById(id));
}

export function sar(money: Money): string {
  return measureIn(currentLanguage(), typedAmount(money), 'sar');
}

/** A deleted account has no name, and one whose profile is unfinished has an empty one. */
export function personName(name: string | null): string {
  return name === null ? t('common.deletedAccount') : name || t('common.unnamed');
}

/** A photo sent alone, or a request without a note, has no words to go by. */
export function caseTitle(label: string): string {
  return label || t('common.noText');
}
