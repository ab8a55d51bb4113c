/** Direction marks, joiners and other characters that keyboards and pasting leave behind unseen. */
const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const DIRECTION_CONTROLS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
/** Control characters other than tab and line breaks, and halves of broken emoji. */
const UNPRINTABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/gu;
const EASTERN_DIGITS = /[٠-٩۰-۹]/g;
const MARKS_AND_TATWEEL = /[\p{M}ـ]/gu;

const LETTER_TWINS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
  گ: 'ك',
  پ: 'ب',
  چ: 'ج',
  ژ: 'ز',
  ڤ: 'ف',
  ٹ: 'ت',
  ڈ: 'د',
  ڑ: 'ر',
  ں: 'ن',
};
const TWINNED_LETTERS = new RegExp(`[${Object.keys(LETTER_TWINS).join('')}]`, 'g');

export function toLatinDigits(text: string): string {
  // Both eastern digit blocks start at a multiple of sixteen.
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** A typed number, phone, code or address, with Latin digits and nothing invisible. */
export function plainTyped(text: string): string {
  return toLatinDigits(text.normalize('NFKC')).replace(INVISIBLE, '').trim();
}

/** One spelling for all the ways a word is typed. It is for comparing, never for showing. */
export function fold(text: string): string {
  // Decomposing turns أ إ آ ؤ ئ and accented Latin letters into a base letter and a mark.
  return plainTyped(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS_AND_TATWEEL, '')
    .replace(TWINNED_LETTERS, (letter) => LETTER_TWINS[letter] ?? letter);
}

/** Free text as it is stored: line breaks stay, and nothing in it can reorder the text around it. */
export function tidyText(text: string): string {
  return text
    .replace(DIRECTION_CONTROLS, '')
    .replace(UNPRINTABLE, '')
    .replace(/\r\n?/g, '\n')
    .trim();
}

export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s+/g, ' ');
}
