import { fold } from './text';

export type NumberProblem = 'not_a_number' | 'ambiguous_number' | 'too_many_decimals';
export type NumberReading = { scaled: bigint } | { problem: NumberProblem };

/** What people write beside a number of each kind, folded. */
const UNIT_WORDS = {
  sar: /ريالات|ريالا?( سعودي)?|ر ?\.? ?س\.?|\u20C1|sar|s\.?r\.?|riyals?/g,
  tons: /اطنان|طنا?|ton(ne)?s?|t$/g,
  km: /كيلو ?متر|كيلو|كلم|كم|kms?/g,
  hours: /ساعات|ساعه|hours?|hrs?|h$/g,
  celsius: /درجه|ميويه|°|c$|م$/g,
  year: /موديل|model|م$/g,
  none: /^$/g,
};
export type Unit = keyof typeof UNIT_WORDS;

const NUMBER = /^([+-]?) ?([\d., ]*\d)? ?(الف|الاف|k|مليون|ملايين|million|m)? ?(-?)$/;
const ZEROS_BY_WORD: Record<string, number> = { الف: 3, الاف: 3, k: 3 };
const MILLION_ZEROS = 6;
const LONGEST_NUMBER = 40;

/**
 * Reads a number as people type it, exactly, in units of 10^-decimals.
 * A spelling with two readings, such as 45.000, is refused and never guessed.
 */
export function readNumber(typed: string, unit: Unit, decimals: number): NumberReading {
  const text = fold(typed)
    .replace(/\s+/g, ' ')
    .replace(UNIT_WORDS[unit], '')
    .replace(/[،٬]/g, ',')
    .replace(/٫/g, '.')
    .replace(/[−–—‐]/g, '-')
    .trim();
  const match = text.length <= LONGEST_NUMBER ? NUMBER.exec(text) : null;
  const [, sign, figures, multiplier, trailingMinus] = match ?? [];
  if (!figures || (sign && trailingMinus)) return { problem: 'not_a_number' };

  const parts = splitFigures(figures);
  // "52000 آلاف" may mean 52 thousand or 52 million.
  if (!parts || (multiplier && parts.whole.length > 3)) return { problem: 'ambiguous_number' };

  const places = decimals + (multiplier ? (ZEROS_BY_WORD[multiplier] ?? MILLION_ZEROS) : 0);
  const fraction = parts.fraction.replace(/0+$/, '');
  if (fraction.length > places) return { problem: 'too_many_decimals' };

  const size = BigInt(parts.whole + fraction.padEnd(places, '0'));
  // In right-to-left text a minus typed after the digits is the one that looks right.
  return { scaled: sign === '-' || trailingMinus ? -size : size };
}

function splitFigures(figures: string): { whole: string; fraction: string } | null {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(figures)) return null;
  const match =
    /^([1-9]\d{0,2}(?:(?: ?, ?| )\d{3})+)(?:\.(\d+))?$/.exec(figures) ??
    /^(\d*)(?:\.(\d+))?$/.exec(figures) ??
    /^(\d+),(\d{1,2})$/.exec(figures);
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

/** The inverse of `readNumber`: 120050n with two decimals is "1200.50". */
export function writeNumber(scaled: bigint, decimals: number): string {
  if (scaled < 0n) return `-${writeNumber(-scaled, decimals)}`;
  const digits = scaled.toString().padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export function groupThousands(number: string | number): string {
  return String(number).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}
