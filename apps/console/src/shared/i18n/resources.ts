import type { Language } from '@qaris/market';
import * as sections from './texts';
import type { Section } from './texts/section';

type Sections = typeof sections;
type EnglishOf<S extends Section> = { [Key in keyof S]: S[Key]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof Sections]: EnglishOf<Sections[Name]> } };
  }
}

/** One language's texts, under the dotted keys that i18next reads. */
export function resourcesIn(language: Language): { translation: Record<string, string> } {
  const texts = Object.entries<Section>(sections).flatMap(([name, section]) =>
    Object.entries(section).map(([key, text]) => [`${name}.${key}`, text[language]] as const),
  );
  return { translation: Object.fromEntries(texts) };
}
