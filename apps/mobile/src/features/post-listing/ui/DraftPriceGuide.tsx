import { Amount, PriceGuideQuery, type Listing, type TypedDetails } from '@qaris/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PriceGuide } from '@/entities/listing';
import { visibleValues } from '../model/use-draft-form';

export function DraftPriceGuide({ listing }: { listing?: Listing }): ReactNode {
  const values = visibleValues(useWatch() as TypedDetails, listing);
  // A year that is still being typed counts as none.
  const year = PriceGuideQuery.shape.year.safeParse(values.specs?.year).data;
  return (
    <PriceGuide
      like={PriceGuideQuery.parse({ ...values, year, exceptId: listing?.id })}
      price={Amount.safeParse(values.priceSar).data}
    />
  );
}
