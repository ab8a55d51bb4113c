export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Named {
  nameAr: string;
  nameEn: string;
}

export function nameIn(language: Language, named: Named): string {
  return language === 'ar' ? named.nameAr : named.nameEn;
}

export type Bilingual = Record<Language, string>;
