import type { ReactNode } from 'react';
import { SavedSearchList } from '@/features/filter-listings';
import { useT } from '@/shared/i18n';
import { Screen } from '@/shared/ui';

export function SavedSearchesPage(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('savedSearch.title')}>
      <SavedSearchList />
    </Screen>
  );
}
