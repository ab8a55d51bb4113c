import { REQUEST_KINDS, REQUEST_TYPES } from '@qaris/market';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  REQUEST_LISTS,
  RequestCard,
  useRequests,
  type BoardFilters,
  type RequestList,
} from '@/entities/request';
import { useUserId } from '@/entities/session';
import { QuickRequestButtons } from '@/features/post-request';
import { DutySwitch } from '@/features/provider-settings';
import { useRefetchOnReturn } from '@/shared/api';
import { cityName, nameOf, useT } from '@/shared/i18n';
import {
  Chip,
  ChipRow,
  Choices,
  CitySheet,
  Column,
  IconButton,
  PagedList,
  Screen,
} from '@/shared/ui';
import { SignInPrompt } from '@/widgets/SignInPrompt';

export function RequestsPage(): ReactNode {
  const t = useT();
  const userId = useUserId();
  if (userId) return <RequestLists userId={userId} />;
  return (
    <Screen isTab title={t('tabs.requests')}>
      <SignInPrompt icon="flash-outline" hint={t('board.guestHint')} />
    </Screen>
  );
}

function RequestLists({ userId }: { userId: string }): ReactNode {
  const t = useT();
  const [list, setList] = useState<RequestList>('nearby');
  const [filters, setFilters] = useState<BoardFilters>({});
  useRefetchOnReturn('requests');
  useRefetchOnReturn('provider');

  const headers = {
    nearby: <BoardControls filters={filters} onChange={setFilters} />,
    mine: <QuickRequestButtons />,
    answered: null,
  };
  return (
    <Screen
      isTab
      title={t('tabs.requests')}
      tools={
        <IconButton
          icon="settings-outline"
          label={t('provider.title')}
          onPress={() => router.push('/provider')}
        />
      }
      pinned={
        <Choices
          scrolls
          label={t('tabs.requests')}
          options={REQUEST_LISTS}
          nameOf={(option) => t(`board.${option}`)}
          value={list}
          onChange={setList}
        />
      }
    >
      <PagedList
        key={list}
        query={useRequests(list, filters)}
        header={headers[list]}
        renderItem={(request) => (
          <RequestCard request={request} isOwn={request.ownerId === userId} />
        )}
        empty={{
          icon: 'flash-outline',
          title: t(`board.${list}Empty`),
          hint: t(`board.${list}Hint`),
        }}
      />
    </Screen>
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
