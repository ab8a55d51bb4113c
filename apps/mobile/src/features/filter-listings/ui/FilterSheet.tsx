import type { ListingFilters } from '@qaris/contract';
import {
  CATEGORIES,
  CATEGORY_IDS,
  dealKindOf,
  SPEC_FIELDS,
  TRUCK_MAKES,
  type NumberField,
} from '@qaris/market';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { BrandField, DealKindChoice, PeriodChoice, TypeChoice } from '@/entities/listing';
import {
  FormAmount,
  FormChoice,
  FormCity,
  FormNumber,
  FormToggle,
  useSchemaForm,
} from '@/shared/form';
import { nameOf, useT } from '@/shared/i18n';
import { Button, Row, Sheet } from '@/shared/ui';
import { asTyped, FilterForm, filtersBy, USUAL_CATEGORY } from '../model/filter-form';
import { reachesFrozenLabel } from '../model/filter-labels';
import { NO_FILTERS, type ChangeFilters } from '../model/use-filters';

interface Props {
  filters: ListingFilters;
  onChange: ChangeFilters;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: Props): ReactNode {
  const t = useT();
  const form = useSchemaForm(FilterForm, asTyped(filters));
  const [category, dealKind] = useWatch({ control: form.control, name: ['category', 'dealKind'] });
  const categoryId = category ?? USUAL_CATEGORY;

  function apply(chosen: ListingFilters): void {
    onChange({ ...NO_FILTERS, ...chosen, q: filters.q });
    onClose();
  }

  const range = (name: 'Year' | 'Tons', field: NumberField): ReactNode => (
    <Row gap="md" align="flex-start">
      <FormNumber fills name={`min${name}`} label={t(`search.min${name}`)} field={field} />
      <FormNumber fills name={`max${name}`} label={t(`search.max${name}`)} field={field} />
    </Row>
  );
  const actions = (
    <>
      <Button flex={1} look="outlined" label={t('search.reset')} onPress={() => apply({})} />
      <Button
        flex={1.6}
        label={t('search.showResults')}
        onPress={() => void form.handleSubmit(apply)()}
      />
    </>
  );

  return (
    <Sheet title={t('search.filters')} actions={actions} onClose={onClose}>
      <FormProvider {...form}>
        <FormChoice
          name="category"
          label={t('search.category')}
          isClearable
          options={CATEGORY_IDS}
          nameOf={(id) => nameOf(CATEGORIES[id])}
        />
        <TypeChoice categoryId={categoryId} />
        <DealKindChoice categoryId={categoryId} isClearable />
        <PeriodChoice
          categoryId={categoryId}
          dealKind={dealKindOf({ categoryId, dealKind })}
          isClearable
        />
        <FormCity name="city" noneLabel={t('city.all')} />
        <Row gap="md" align="flex-start">
          <FormAmount fills name="minPrice" label={t('search.minPrice')} />
          <FormAmount fills name="maxPrice" label={t('search.maxPrice')} />
        </Row>
        {filtersBy(category, 'unitTempMinC') && (
          <FormToggle name="reachesFrozen" label={reachesFrozenLabel()} />
        )}
        {filtersBy(category, 'make') && (
          <BrandField
            name="make"
            label={nameOf(SPEC_FIELDS.make)}
            brands={category ? CATEGORIES[category].makes : TRUCK_MAKES}
          />
        )}
        {filtersBy(category, 'year') && range('Year', SPEC_FIELDS.year)}
        {filtersBy(category, 'capacityTons') && range('Tons', SPEC_FIELDS.capacityTons)}
      </FormProvider>
    </Sheet>
  );
}
