import { LISTING_SORTS, type ListingFilters } from '@qaris/contract';
import { useState, type ReactNode } from 'react';
import { cityName, useT } from '@/shared/i18n';
import { Chip, ChipRow, Choices, CitySheet, Sheet } from '@/shared/ui';
import { filterLabels } from '../model/filter-labels';
import type { ChangeFilters } from '../model/use-filters';
import { FilterSheet } from './FilterSheet';
import { AlertChip } from './saved-searches';

interface Props {
  filters: ListingFilters;
  onChange: ChangeFilters;
}

export function FilterBar({
  filters,
  onChange,
  startsWithCity,
}: Props & { startsWithCity: boolean }): ReactNode {
  const t = useT();
  const [open, setOpen] = useState<'all' | 'city' | 'sort' | null>(startsWithCity ? 'city' : null);
  const close = (): void => setOpen(null);
  const sort = filters.sort ?? 'newest';
  return (
    <>
      <ChipRow scrolls>
        <Chip
          icon="options-outline"
          label={t('search.filters')}
          isChosen={filterLabels(filters).length > 0}
          onPress={() => setOpen('all')}
        />
        <Chip
          icon="location-outline"
          label={filters.city ? cityName(filters.city) : t('city.all')}
          isChosen={Boolean(filters.city)}
          onPress={() => setOpen('city')}
        />
        <Chip
          icon="swap-vertical"
          label={t(`sort.${sort}`)}
          isChosen={sort !== 'newest'}
          onPress={() => setOpen('sort')}
        />
      </ChipRow>
      {open === 'all' && <FilterSheet filters={filters} onChange={onChange} onClose={close} />}
      {open === 'city' && (
        <CitySheet
          noneLabel={t('city.all')}
          value={filters.city ?? ''}
          onChange={(city) => onChange({ city })}
          onClose={close}
        />
      )}
      {open === 'sort' && (
        <Sheet title={t('search.sort')} onClose={close}>
          <Choices
            label={t('search.sort')}
            options={LISTING_SORTS}
            nameOf={(option) => t(`sort.${option}`)}
            value={sort}
            onChange={(chosen) => {
              onChange({ sort: chosen });
              close();
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** The filters that are set, each of which a tap removes, and the alert for them. */
export function ActiveFilters({ filters, onChange }: Props): ReactNode {
  const t = useT();
  return (
    <ChipRow>
      {Object.keys(filters).length > 0 && <AlertChip filters={filters} />}
      {filterLabels(filters).map(([name, label]) => (
        <Chip
          key={name}
          label={label}
          spokenLabel={t('search.remove', { filter: label })}
          endIcon="close"
          onPress={() => onChange({ [name]: null })}
        />
      ))}
    </ChipRow>
  );
}
