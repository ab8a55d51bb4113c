const RIGHT_TO_LEFT_MARK = '\u200F';
const NEGATIVE_TEMPERATURE = /(^|[\s(])([-−][\d٠-٩]{1,2}(?![\d٠-٩])(?: ?°C?)?)/g;
const ARABIC_LETTER = /[ء-ي]/;
const LATIN_LETTER = /[a-z]/i;
/** Below one half, because Arabic listings quote makes and models of several Latin words. */
const MIN_ARABIC_WORD_RATIO = 1 / 3;

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Keeps "-18 °C" or a phone number in order and on one line inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u202A${preventLineBreaks(text)}\u202C`;
}

function embedNegativeTemperatures(text: string): string {
  return text.replace(
    NEGATIVE_TEMPERATURE,
    (_, prefix: string, temperature: string) => prefix + leftToRight(temperature),
  );
}

/**
 * Prepares what a user wrote for display. Platforms take a paragraph's direction from its first
 * letter, so an Arabic paragraph that starts with a Latin word gets a right-to-left mark.
 */
export function formatUserText(text: string): string {
  return embedNegativeTemperatures(text)
    .split('\n')
    .map((paragraph) => (needsRightToLeftMark(paragraph) ? RIGHT_TO_LEFT_MARK : '') + paragraph)
    .join('\n');
}

function needsRightToLeftMark(paragraph: string): boolean {
  const words = paragraph.split(/\s+/);
  const arabicWordCount = words.filter((word) => ARABIC_LETTER.test(word)).length;
  const latinWordCount = words.filter((word) => LATIN_LETTER.test(word)).length;
  if (arabicWordCount === 0 || latinWordCount === 0) return false;

  const startsWithLatin = paragraph.search(LATIN_LETTER) < paragraph.search(ARABIC_LETTER);
  const arabicWordRatio = arabicWordCount / (arabicWordCount + latinWordCount);
  return startsWithLatin && arabicWordRatio >= MIN_ARABIC_WORD_RATIO;
}
