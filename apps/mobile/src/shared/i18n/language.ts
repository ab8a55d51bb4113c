import 'intl-pluralrules';
import { nameIn, type Language, type Named } from '@qaris/market';
import i18next, { type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { savedStore } from '../lib/saved-store';
import { resourcesIn } from './resources';

/** Each language's name in itself, so that a reader of either can find the switch. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

// Many Arabic readers keep their phones in English, so the system's language is no guide.
const choice = savedStore<{ language: Language }>('language', { language: 'ar' });

void i18next.use(initReactI18next).init({
  lng: choice.getState().language,
  resources: { ar: resourcesIn('ar'), en: resourcesIn('en') },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});
choice.subscribe(({ language }) => void i18next.changeLanguage(language));

export function currentLanguage(): Language {
  return choice.getState().language;
}

export function otherLanguage(): Language {
  return currentLanguage() === 'ar' ? 'en' : 'ar';
}

export function setLanguage(language: Language): void {
  choice.setState({ language });
}

export function nameOf(named: Named): string {
  return nameIn(currentLanguage(), named);
}

export function useDirection(): 'rtl' | 'ltr' {
  return choice(({ language }) => (language === 'ar' ? 'rtl' : 'ltr'));
}

/** The translator. Calling this also redraws the component when the language changes. */
export function useT(): TFunction {
  return useTranslation().t;
}
