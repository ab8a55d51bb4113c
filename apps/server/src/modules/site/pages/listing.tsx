import type { Listing } from '@qaris/contract';
import {
  cityById,
  CLOSED_AS,
  formatUserText,
  LISTING_WORDS,
  listingFacts,
  measureIn,
  nameIn,
  PER_PERIOD,
  typedAmount,
  type Language,
} from '@qaris/market';
import type { SitePage } from './frame';
import { WORDS } from './words';

function priceLine(
  { status, dealKind, priceSar, ratePeriod }: Listing,
  language: Language,
): string {
  if (status === 'closed') return CLOSED_AS[dealKind][language];
  if (!priceSar) return LISTING_WORDS.openToOffers[language];
  return [
    measureIn(language, typedAmount(priceSar), 'sar'),
    ratePeriod && PER_PERIOD[ratePeriod][language],
  ]
    .join(' ')
    .trim();
}

export function listingPage(listing: Listing, language: Language, publicUrl: string): SitePage {
  const { id, title, photos, route, description, seller } = listing;
  const price = priceLine(listing, language);
  const city = nameIn(language, cityById(listing.city));
  const facts = [
    ...(route ? [{ key: 'route', label: LISTING_WORDS.route[language], value: route }] : []),
    ...listingFacts(language, listing),
  ];
  const preview = {
    title,
    description: `${price} · ${city}`,
    image: photos[0],
    url: `${publicUrl}/listing/${id}`,
    type: 'website',
    site_name: WORDS.name[language],
  };

  const head = (
    <>
      {Object.entries(preview).map(([name, content]) => (
        <meta key={name} property={`og:${name}`} content={content} />
      ))}
      <meta name="description" content={preview.description} />
      <meta name="twitter:card" content="summary_large_image" />
    </>
  );
  const body = (
    <>
      <div class="photos" tabIndex={0}>
        {photos.map((url, index) => (
          <img key={url} src={url} alt={title} loading={index === 0 ? 'eager' : 'lazy'} />
        ))}
      </div>
      <div>
        <h1>
          <bdi>{formatUserText(title)}</bdi>
        </h1>
        <strong class="price">{price}</strong>
        <p>
          {city} · <bdi>{seller.displayName}</bdi>
        </p>
      </div>
      <dl>
        {facts.map(({ key, label, value }) => (
          <div key={key}>
            <dt>{label}</dt>
            <dd>
              <bdi>{value}</bdi>
            </dd>
          </div>
        ))}
      </dl>
      {description && <section dir="auto">{formatUserText(description)}</section>}
      <p class="note">{LISTING_WORDS.directDeal[language]}</p>
      <a class="button pinned" href={`qaris://listing/${id}`}>
        {WORDS.openInApp[language]}
      </a>
    </>
  );
  return { title, head, body };
}
