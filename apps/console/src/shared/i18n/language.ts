import { LANGUAGES, type Bilingual, type Language } from '@qaris/market';
import i18next, { type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { resourcesIn } from './resources';

const LANGUAGE_KEY = 'qaris.console.language';

/** Each language's name in itself, so that a reader of either can find the switch. */
export const LANGUAGE_NAMES: Bilingual = { ar: 'العربية', en: 'English' };

i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
  document.documentElement.dir = i18next.dir(language);
  document.title = `${i18next.t('common.brand')} · ${i18next.t('common.console')}`;
});

void i18next.use(initReactI18next).init({
  lng: LANGUAGES.find((language) => language === localStorage.getItem(LANGUAGE_KEY)) ?? 'ar',
  resources: { ar: resourcesIn('ar'), en: resourcesIn('en') },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return i18next.language as Language;
}

export function setLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_KEY, language);
  void i18next.changeLanguage(language);
}

/** The translator. Calling this also redraws the component when the language changes. */
export function useT(): TFunction {
  return useTranslation().t;
}
