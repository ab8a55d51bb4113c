import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useUserId } from '@/entities/session';
import { OwnTrips } from '@/features/trips';
import { useRefetchOnReturn } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Choices, IconButton, Screen } from '@/shared/ui';
import { RequestBoard } from '@/widgets/RequestBoard';
import { SignInPrompt } from '@/widgets/SignInPrompt';

const TABS = ['nearby', 'trips', 'mine', 'answered'] as const;

export function RequestsPage(): ReactNode {
  const t = useT();
  const userId = useUserId();
  const [tab, setTab] = useState<(typeof TABS)[number]>('nearby');
  useRefetchOnReturn('requests');
  if (!userId)
    return (
      <Screen isTab title={t('tabs.requests')}>
        <SignInPrompt icon="flash-outline" hint={t('board.guestHint')} />
      </Screen>
    );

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
          options={TABS}
          nameOf={(option) => t(`board.${option}`)}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'trips' ? <OwnTrips /> : <RequestBoard key={tab} list={tab} />}
    </Screen>
  );
}
