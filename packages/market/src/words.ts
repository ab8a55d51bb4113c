import { fold } from './text';

const WORD = /[a-z]+|\d+|[^\P{L}a-z]+/gu;
const ARTICLE = /^(?:[بو]?ال|و?لل)(?=.)/;
/** Words that only look as if they began with the article: ألماني is not ال and ماني. */
const OWN_AL = /^(?:الماني|البان|الكترو|الو?منيوم|الواح|(?:الف|الاف|اله|الات)$)/;
const LONGEST_WORD = 40;

/** Folded words. Letters and digits part, so that "V-500", "V500" and "v 500" are the same two. */
export function foldedWords(text: string): string[] {
  const folded = fold(text)
    .replace(/['’]/g, '')
    .replace(/(\d)[,،٬](?=\d{3}(?!\d))/g, '$1');
  return (folded.match(WORD) ?? []).map((word) => word.slice(0, LONGEST_WORD));
}

export function withoutArticle(word: string): string {
  return OWN_AL.test(word) ? word : word.replace(ARTICLE, '');
}

export function stems(text: string): string[] {
  return foldedWords(text).map(withoutArticle);
}
