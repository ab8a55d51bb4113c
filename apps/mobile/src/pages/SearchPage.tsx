import { space } from '@qaris/tokens';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  ActiveFilters,
  FilterBar,
  KeywordBox,
  NO_FILTERS,
  useFilters,
} from '@/features/filter-listings';
import { useT } from '@/shared/i18n';
import { Column, Notice, Screen } from '@/shared/ui';
import { ListingList } from '@/widgets/ListingList';

export function SearchPage(): ReactNode {
  const t = useT();
  const { start } = useLocalSearchParams<{ start?: 'words' | 'city' }>();
  const [filters, change] = useFilters();
  const [resets, setResets] = useState(0);

  function reset(): void {
    change(NO_FILTERS);
    setResets(resets + 1);
  }

  const keywords = (
    <Column style={{ paddingEnd: space.sm, paddingVertical: space.sm }}>
      <KeywordBox
        key={resets}
        initial={filters.q ?? ''}
        autoFocus={start === 'words' && resets === 0}
        onChange={change}
      />
    </Column>
  );
  const header = (
    <Column gap="xs" style={{ marginTop: -space.sm, marginBottom: -space.xs }}>
      <ActiveFilters filters={filters} onChange={change} />
      {(filters.minPrice ?? filters.maxPrice) && <Notice text={t('search.unpricedLeftOut')} />}
    </Column>
  );
  return (
    <Screen
      title={keywords}
      pinned={<FilterBar filters={filters} onChange={change} startsWithCity={start === 'city'} />}
    >
      <ListingList
        key={JSON.stringify(filters)}
        filters={filters}
        header={header}
        empty={{
          icon: 'search',
          title: t('search.empty'),
          hint: t('search.emptyHint'),
          action: { label: t('search.reset'), onPress: reset },
        }}
      />
    </Screen>
  );
}
