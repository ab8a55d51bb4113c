import {
  ACCOUNT_DELETION,
  PRIVACY_POLICY,
  TERMS_OF_USE,
  type Bilingual,
  type Language,
  type Policy,
} from '@qaris/market';
import type { SitePage } from './frame';
import { WORDS } from './words';

interface SiteDocument extends Partial<Policy> {
  title: Bilingual;
  opening?: Bilingual;
  showsContact?: true;
  showsStoreButtons?: true;
}

export const DOCUMENTS: Record<string, SiteDocument> = {
  '/': { title: WORDS.tagline, opening: WORDS.pitch, showsStoreButtons: true },
  '/terms': TERMS_OF_USE,
  '/privacy': PRIVACY_POLICY,
  '/support': { title: WORDS.support, opening: WORDS.supportText, showsContact: true },
  '/delete-account': { ...ACCOUNT_DELETION, opening: WORDS.howToDelete, showsContact: true },
  '/payments/return': { title: WORDS.checking },
};

export const MISSING_LISTING: SiteDocument = {
  title: WORDS.gone,
  opening: WORDS.goneHint,
  showsStoreButtons: true,
};

export function documentPage(
  { title, opening, showsContact, showsStoreButtons, clauses = [] }: SiteDocument,
  language: Language,
  supportEmail: string,
): SitePage {
  const body = (
    <>
      <h1>{title[language]}</h1>
      {opening && <p>{opening[language]}</p>}
      {showsContact && <a href={`mailto:${supportEmail}`}>{supportEmail}</a>}
      {clauses.map(({ heading, text }) => (
        <section key={heading.en}>
          <h2>{heading[language]}</h2>
          <p>{text[language]}</p>
        </section>
      ))}
    </>
  );
  return { title: title[language], body, showsStoreButtons };
}
