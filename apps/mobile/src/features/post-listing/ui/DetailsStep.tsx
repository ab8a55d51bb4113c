import { LISTING_LIMITS, type Listing, type TypedDetails } from '@qaris/contract';
import { CATEGORIES, dealKindOf } from '@qaris/market';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DealKindChoice, PeriodChoice, TypeChoice } from '@/entities/listing';
import { FormAmount, FormCity, FormText } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { Section } from '@/shared/ui';
import { specsAskedFor } from '../model/use-draft-form';
import { DraftPriceGuide } from './DraftPriceGuide';
import { SpecFields } from './SpecFields';

export function DetailsStep({ listing }: { listing?: Listing }): ReactNode {
  const t = useT();
  const [categoryId, chosenKind] = useWatch<TypedDetails, ['categoryId', 'dealKind']>({
    name: ['categoryId', 'dealKind'],
  });
  const dealKind = dealKindOf({ categoryId, dealKind: chosenKind });
  return (
    <>
      <FormText
        multiline
        isGrowing
        submitBehavior="blurAndSubmit"
        name="title"
        label={t('post.titleLabel')}
        placeholder={t(`titleExample.${categoryId}`)}
        bounds={LISTING_LIMITS.title}
      />
      {CATEGORIES[categoryId].hasRoute && (
        <>
          <FormText
            name="cargoType"
            label={t('listing.cargoType')}
            placeholder={t('post.cargoPlaceholder')}
            bounds={LISTING_LIMITS.cargoType}
          />
          <FormText
            name="route"
            label={t('listing.route')}
            placeholder={t('post.routePlaceholder')}
            bounds={LISTING_LIMITS.route}
          />
        </>
      )}
      <TypeChoice categoryId={categoryId} />
      <DealKindChoice categoryId={categoryId} />
      <FormAmount name="priceSar" label={t('post.price')} hint={t('post.priceHint')} isOptional />
      <PeriodChoice
        categoryId={categoryId}
        dealKind={dealKind}
        isClearable={dealKind === 'service'}
      />
      <DraftPriceGuide listing={listing} />
      <FormCity name="city" />
      <Section title={t('listing.specs')} hint={t('post.specsHint')}>
        <SpecFields categoryId={categoryId} keys={specsAskedFor(categoryId, listing)} />
      </Section>
    </>
  );
}
