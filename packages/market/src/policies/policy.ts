import type { Language } from '../language';

type Bilingual = Record<Language, string>;

export interface Policy {
  title: Bilingual;
  clauses: { heading: Bilingual; text: Bilingual }[];
}
