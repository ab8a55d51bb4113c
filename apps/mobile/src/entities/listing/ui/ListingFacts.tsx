import type { Listing } from '@qaris/contract';
import { listingFacts } from '@qaris/market';
import type { ReactNode } from 'react';
import { currentLanguage, useT } from '@/shared/i18n';
import { Card, RouteLine, Section, Text, Tiles, type Tile } from '@/shared/ui';
import { routeStops } from '../model/wording';

export function ListingFacts({ listing }: { listing: Listing }): ReactNode {
  const t = useT();
  const { route, description } = listing;
  const tiles = listingFacts(currentLanguage(), listing).map((fact): Tile => ({
    ...fact,
    ink: fact.key === 'unitTempMinC' ? 'cold' : 'text',
  }));

  return (
    <>
      {route && (
        <Section title={t('listing.route')}>
          <Card>
            <RouteLine stops={routeStops(route)} />
          </Card>
        </Section>
      )}
      <Tiles title={t('listing.specs')} tiles={tiles} />
      {description !== '' && (
        <Section title={t('listing.description')}>
          <Card>
            <Text selectable isQuoted ink="textSoft">
              {description}
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}
