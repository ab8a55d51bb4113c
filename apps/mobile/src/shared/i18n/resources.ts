import type { Language } from '@qaris/market';
import * as sections from './texts';
import type { Section } from './texts/section';

type Sections = typeof sections;

type EnglishOf<S extends Section> = {
  [
    Key in keyof S & string as S[Key]['en'] extends string ? Key : `${Key}_other`
  ]: S[Key]['en'] extends { other: infer Text } ? Text : S[Key]['en'];
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof Sections]: EnglishOf<Sections[Name]> } };
  }
}

/** One language's texts, laid out as i18next reads them. */
export function resourcesIn(language: Language): { translation: object } {
  const flatten = (section: Section): object =>
    Object.fromEntries(
      Object.entries(section).flatMap(([key, { [language]: text }]): [string, string][] =>
        typeof text === 'string'
          ? [[key, text]]
          : Object.entries(text).map(([form, plural]) => [`${key}_${form}`, plural]),
      ),
    );
  return {
    translation: Object.fromEntries(
      Object.entries(sections).map(([name, section]) => [name, flatten(section)]),
    ),
  };
}
