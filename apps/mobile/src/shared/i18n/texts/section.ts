type Text =
  | { ar: string; en: string }
  | { ar: Record<Intl.LDMLPluralRule, string>; en: { one: string; other: string; zero?: string } };

/** Each text stands in both languages, with every plural form, or it does not compile. */
export type Section<Key extends string = string> = Record<Key, Text>;
