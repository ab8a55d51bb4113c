import { ACCOUNT_DELETION, PRIVACY_POLICY, TERMS_OF_USE, type Language } from '@qaris/market';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';
import type { Settings } from '../../../core/settings';
import { STYLES } from './styles';
import { WORDS } from './words';

export interface SitePage {
  title: string;
  head?: ComponentChildren;
  body: ComponentChildren;
}

const FOOTER = {
  '/terms': TERMS_OF_USE.title,
  '/privacy': PRIVACY_POLICY.title,
  '/support': WORDS.support,
  '/delete-account': ACCOUNT_DELETION.title,
};

export function renderPage(
  { title, head, body }: SitePage,
  language: Language,
  settings: Settings,
): string {
  const query = language === 'en' ? '?lang=en' : '';
  return `<!doctype html>${renderToString(
    <html lang={language} dir={language === 'ar' ? 'rtl' : 'ltr'}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} | ${WORDS.name[language]}`}</title>
        {head}
        <style>{STYLES}</style>
      </head>
      <body>
        <header>
          <a href={`/${query}`}>{WORDS.name[language]}</a>
          <a href={query ? '?lang=ar' : '?lang=en'}>{WORDS.otherLanguage[language]}</a>
        </header>
        <main>{body}</main>
        <footer>
          {settings.IOS_STORE_URL && <a href={settings.IOS_STORE_URL}>App Store</a>}
          {settings.ANDROID_STORE_URL && <a href={settings.ANDROID_STORE_URL}>Google Play</a>}
          {Object.entries(FOOTER).map(([path, name]) => (
            <a key={path} href={path + query}>
              {name[language]}
            </a>
          ))}
        </footer>
      </body>
    </html>,
  )}`;
}
