import type { ListingFilters, SavedSearch } from '@qaris/contract';
import { space } from '@qaris/tokens';
import { hashKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { asMember } from '@/entities/session';
import { cityName, factLine, useT } from '@/shared/i18n';
import {
  Card,
  Chip,
  Column,
  IconButton,
  IconDisc,
  PagedList,
  Row,
  Text,
  Touchable,
} from '@/shared/ui';
import { useDeleteSearch, useSavedSearches, useSaveSearch } from '../api/saved-searches';
import { filterLabels } from '../model/filter-labels';

export function AlertChip({ filters }: { filters: ListingFilters }): ReactNode {
  const t = useT();
  const save = useSaveSearch();
  const remove = useDeleteSearch();
  const saved = useSavedSearches().result.data?.find(
    (search) => hashKey([search.filters]) === hashKey([filters]),
  );
  return (
    <Chip
      icon={saved ? 'notifications' : 'notifications-outline'}
      label={t(saved ? 'savedSearch.isSaved' : 'savedSearch.save')}
      isChosen={Boolean(saved)}
      onPress={() => (saved ? remove(saved.id) : asMember(() => save(filters)))}
    />
  );
}

export function SavedSearchList(): ReactNode {
  const t = useT();
  return (
    <PagedList
      query={useSavedSearches()}
      renderItem={(search) => <SavedSearchCard {...search} />}
      empty={{ icon: 'search', title: t('savedSearch.empty'), hint: t('savedSearch.emptyHint') }}
    />
  );
}

function SavedSearchCard({ id, filters }: SavedSearch): ReactNode {
  const t = useT();
  const remove = useDeleteSearch();
  return (
    <Card style={{ padding: space.md }}>
      <Row>
        <Touchable
          role="link"
          onPress={() =>
            router.push({ pathname: '/search', params: filters as Record<string, string> })
          }
          style={{ flex: 1 }}
        >
          <Row gap="md">
            <IconDisc name="search" tone="cold" />
            <Column fills>
              <Text weight="semibold">
                {factLine(filters.q, ...filterLabels(filters).map(([, label]) => label)) ||
                  t('savedSearch.everything')}
              </Text>
              <Text size="caption" ink="textFaint">
                {filters.city ? cityName(filters.city) : t('city.all')}
              </Text>
            </Column>
          </Row>
        </Touchable>
        <IconButton
          icon="trash-outline"
          ink="textFaint"
          label={t('common.delete')}
          onPress={() => remove(id)}
        />
      </Row>
    </Card>
  );
}
