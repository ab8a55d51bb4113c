import { phrasesOf } from './terms';
import { stems, withoutArticle } from './words';

/** One typed word or name. A listing meets it by holding the term, or a beginning of each word. */
export interface SearchClause {
  termId?: string;
  /** For each word, the forms that it may begin with. */
  beginnings: string[][];
}

/** The words under which a text is found: its own, and the usual names of the terms in it. */
export function indexWords(texts: string[]): string[] {
  const found = texts
    .flatMap(phrasesOf)
    .flatMap(({ words, term }) => [
      ...words.map(withoutArticle),
      ...(term ? [term.id, ...stems(`${term.nameAr} ${term.nameEn}`)] : []),
    ]);
  return [...new Set(found)];
}

export function searchClauses(query: string): SearchClause[] {
  return phrasesOf(query).map(({ words, term }) => ({
    termId: term?.id,
    beginnings: words.map((word) => [...new Set([withoutArticle(word), word])]),
  }));
}
