import type { Bilingual } from '../language';

export interface Policy {
  title: Bilingual;
  clauses: { heading: Bilingual; text: Bilingual }[];
}
