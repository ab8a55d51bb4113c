import { distance } from 'fastest-levenshtein';
import { COOLING_BRANDS, TRADE_WORDS, TRUCK_MAKES, type Term } from './vocabulary';
import { foldedWords, stems, withoutArticle } from './words';

/** A run of typed words, with the term that it spells, if any. */
export interface Phrase {
  words: string[];
  term?: Term;
}

const BRANDS = [...TRUCK_MAKES, ...COOLING_BRANDS];
const SHORTEST_WORD_WITH_A_SLIP = 5;

function spellingsOf(terms: Term[]): [string, Term][] {
  return terms.flatMap((term) =>
    term.spellings.map((spelling): [string, Term] => [stems(spelling).join(''), term]),
  );
}

const brandSpellings = spellingsOf(BRANDS);
const termsBySpelling = new Map([...brandSpellings, ...spellingsOf(TRADE_WORDS)]);

/** A brand typed with one slip. Its opening must be right: ميسان is a town, and not نيسان. */
function brandWithSlip(stem: string): Term | undefined {
  if (stem.length < SHORTEST_WORD_WITH_A_SLIP) return undefined;
  const opening = stem.slice(0, 2);
  return brandSpellings.find(
    ([spelling]) => spelling.startsWith(opening) && distance(spelling, stem) === 1,
  )?.[1];
}

export function phrasesOf(text: string): Phrase[] {
  const phrases: Phrase[] = [];
  const remaining = foldedWords(text);
  for (let word = remaining.shift(); word !== undefined; word = remaining.shift()) {
    const stem = withoutArticle(word);
    const twoWordTerm = remaining[0] && termsBySpelling.get(stem + remaining[0]);
    phrases.push(
      twoWordTerm
        ? { words: [word, ...remaining.splice(0, 1)], term: twoWordTerm }
        : { words: [word], term: termsBySpelling.get(stem) ?? brandWithSlip(stem) },
    );
  }
  return phrases;
}

/** The brand that this text names, when it says nothing else. */
export function brandNamed(text: string): Term | undefined {
  const [first, ...rest] = phrasesOf(text);
  return rest.length === 0 ? BRANDS.find((brand) => brand === first?.term) : undefined;
}

/** What the make filter compares: one key for every spelling of a make, known or not. */
export function makeKey(make: string): string {
  const brand = phrasesOf(make).find(({ term }) => term && BRANDS.includes(term))?.term;
  return brand?.id ?? stems(make).join('');
}
