import type { Listing } from '@qaris/contract';
import { SPEC_FIELDS, TYPE_NAMES, type SpecKey } from '@qaris/market';
import type { ReactNode } from 'react';
import { nameOf, useT } from '@/shared/i18n';
import { Card, RouteLine, Section, Text, Tiles, type Tile } from '@/shared/ui';
import { routeStops, specText } from '../model/wording';

export function ListingFacts({
  listing: { type, cargoType, specs, route, description },
}: {
  listing: Listing;
}): ReactNode {
  const t = useT();
  const tiles = [
    { label: t('listing.cargoType'), value: cargoType },
    { label: t('listing.type'), value: type && nameOf(TYPE_NAMES[type]) },
    ...(Object.keys(SPEC_FIELDS) as SpecKey[]).map((key): Tile => ({
      label: nameOf(SPEC_FIELDS[key]),
      value: specText(specs, key),
      ink: key === 'unitTempMinC' ? 'cold' : 'text',
    })),
  ];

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
