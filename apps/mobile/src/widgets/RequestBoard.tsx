import { REQUEST_KINDS, REQUEST_TYPES } from '@qaris/market';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  RequestCard,
  requestLine,
  useRequests,
  type BoardFilters,
  type RequestList,
} from '@/entities/request';
import { QuickRequestButtons } from '@/features/post-request';
import { DutySwitch } from '@/features/provider-settings';
import { cityName, factLine, nameOf, useT } from '@/shared/i18n';
import { Chip, ChipRow, CitySheet, Column, Notice, PagedList } from '@/shared/ui';

export function RequestBoard({ list }: { list: RequestList }): ReactNode {
  const t = useT();
  const [filters, setFilters] = useState<BoardFilters>({});
  const headers = {
    nearby: <BoardControls filters={filters} onChange={setFilters} />,
    mine: <QuickRequestButtons />,
    answered: null,
  };
  return (
    <PagedList
      query={useRequests(list, filters)}
      header={headers[list]}
      renderItem={(request) => <RequestCard request={request} isOwn={list === 'mine'} />}
      empty={{
        icon: 'flash-outline',
        title: t(`board.${list}Empty`),
        hint: t(`board.${list}Hint`),
      }}
    />
  );
}

/** Links to the viewer's latest open request, since the tab opens on other people's. */
function OpenRequestNotice(): ReactNode {
  const t = useT();
  const request = useRequests('mine', {}).result.data?.find(({ status }) => status === 'open');
  if (!request) return null;
  const summary = factLine(
    requestLine(request),
    t('request.offers', { count: request.responseCount }),
  );
  return (
    <Notice
      tone="brand"
      icon="flash"
      text={t('board.ownRequest', { summary })}
      action={{ label: t('board.track'), onPress: () => router.push(`/request/${request.id}`) }}
    />
  );
}

function BoardControls({
  filters: { city, type },
  onChange,
}: {
  filters: BoardFilters;
  onChange: (filters: BoardFilters) => void;
}): ReactNode {
  const t = useT();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  return (
    <Column gap="sm">
      <OpenRequestNotice />
      <DutySwitch invitesNewcomers />
      <ChipRow scrolls>
        <Chip
          icon="location-outline"
          endIcon="chevron-down"
          label={city ? cityName(city) : t('board.myArea')}
          isChosen={Boolean(city)}
          onPress={() => setIsChoosingCity(true)}
        />
        {REQUEST_TYPES.map((option) => (
          <Chip
            key={option}
            label={nameOf(REQUEST_KINDS[option])}
            isChosen={option === type}
            onPress={() => onChange({ city, type: option === type ? null : option })}
          />
        ))}
      </ChipRow>
      {isChoosingCity && (
        <CitySheet
          noneLabel={t('board.myArea')}
          value={city ?? ''}
          onChange={(chosen) => onChange({ type, city: chosen })}
          onClose={() => setIsChoosingCity(false)}
        />
      )}
    </Column>
  );
}
