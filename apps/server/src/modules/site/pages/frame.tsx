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
  /** Makes the store links the page's main action, instead of links in the footer. */
  showsStoreButtons?: true;
}

const FOOTER = {
  '/terms': TERMS_OF_USE.title,
  '/privacy': PRIVACY_POLICY.title,
  '/support': WORDS.support,
  '/delete-account': ACCOUNT_DELETION.title,
};

function renderStoreLinks(
  settings: Settings,
  language: Language,
  asButtons = false,
): ComponentChildren {
  const storeUrls = {
    'App Store': settings.IOS_STORE_URL,
    'Google Play': settings.ANDROID_STORE_URL,
  };
  return Object.entries(storeUrls)
    .filter(([, url]) => url)
    .map(([store, url]) => (
      <a key={store} href={url} class={asButtons ? 'button' : undefined}>
        {asButtons ? `${WORDS.getApp[language]} ${store}` : store}
      </a>
    ));
}

export function renderPage(
  { title, head, body, showsStoreButtons }: SitePage,
  language: Language,
  settings: Settings,
): string {
  const query = language === 'en' ? '?lang=en' : '';
  const storeLinks = renderStoreLinks(settings, language, showsStoreButtons);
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
        <main>
          {body}
          {showsStoreButtons && storeLinks}
        </main>
        <footer>
          {!showsStoreButtons && storeLinks}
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
