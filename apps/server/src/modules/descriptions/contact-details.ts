import { tidyText, toLatinDigits } from '@qaris/market';

const GAP = String.raw`[ \u00A0.()\-‐–]{0,3}`;
const digits = (count: string): string => `(?:${GAP}\\d){${count}}`;
/** With no leading zero, only a phone's own groupings count: "50000 2019" is a mileage and a year. */
const grouped = (opening: string, ...sizes: number[]): string =>
  opening + sizes.map((size) => `[ .-]\\d{${size}}`).join('');

const PHONES = [
  `(?:\\+|00)?${GAP}966${GAP}0?${GAP}(?:[159]${digits('8')}|8${digits('9')})\\+?`,
  `\\+${digits('10,13')}`,
  `\\(?0${GAP}[15]${digits('8')}`,
  String.raw`5\d{8}|920\d{6}|800\d{6,7}`,
  grouped('5\\d', 3, 4),
  grouped('5\\d', 7),
  grouped('5\\d\\d', 3, 3),
  grouped('5\\d\\d', 2, 2, 2),
  grouped('5', 4, 4),
  grouped('9200', 5),
  grouped('9200', 2, 3),
  grouped('920', 3, 3),
  grouped('800', 3, 4),
  grouped('800', 7),
];

const LINKS_AND_HANDLES = [
  String.raw`[\w.+-]+@[\w-]+(?:\.[\w-]+)+`,
  String.raw`(?:https?://|www\.)\S+`,
  String.raw`\b(?:[a-z\d-]+\.)+(?:com|net|org|info|biz|app|dev|shop|store|site|online|link|xyz|[a-z]{2})\b(?:/\S*)?`,
  String.raw`@[\p{L}_][\p{L}\d_.]*`,
  String.raw`(?:[وبل]?(?:ال)?سناب(?:ي|نا)?(?: ?شات)?|\bsnap(?:chat)?\b)[ :：/-]+@?[\p{L}\d_.-]+`,
];

const CONTACT = new RegExp(
  [...LINKS_AND_HANDLES, `(?<!\\d)(?:${PHONES.join('|')})(?!\\d|,\\d{3}\\b)`].join('|'),
  'giu',
);

/** Removes phones, links and handles, and leaves years, prices, mileages and part codes alone. */
export function withoutContactDetails(text: string): string {
  const tidy = tidyText(text);
  let kept = '';
  let from = 0;
  // Converting digits keeps every position, so matches in the copy cut the original.
  for (const { 0: contact, index } of toLatinDigits(tidy).matchAll(CONTACT)) {
    kept += `${tidy.slice(from, index)} `;
    from = index + contact.length;
  }
  return (kept + tidy.slice(from))
    .replace(/ {2,}/g, ' ')
    .replace(/ (?=[.,،\n])/g, '')
    .trim();
}
