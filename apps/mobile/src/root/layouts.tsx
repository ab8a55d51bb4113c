import {
  DarkTheme,
  DefaultTheme,
  LocaleProvider,
  Stack,
  ThemeProvider,
  type ErrorBoundaryProps,
} from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSession } from '@/entities/session';
import { useLanguageSync } from '@/features/edit-profile';
import { ReportHost } from '@/features/report';
import { MembersOnly } from '@/features/sign-in';
import { UpdatePrompt } from '@/features/update-prompt';
import { useDirection, useT } from '@/shared/i18n';
import { useColors, useScheme } from '@/shared/theme';
import { ConfirmHost, Directed, EmptyState, Screen, ToastHost } from '@/shared/ui';
import { TabBar } from '@/widgets/TabBar';
import { LiveUpdates } from './LiveUpdates';

// Each page draws its own top bar.
const NO_HEADER = { headerShown: false };

export function RootLayout(): ReactNode {
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  const { session } = useSession();
  useLanguageSync();
  return (
    <LocaleProvider direction={useDirection()}>
      <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: page } }}>
        <Directed>
          <StatusBar style="auto" />
          <Stack screenOptions={NO_HEADER} />
          {session && <LiveUpdates key={session.token} {...session} />}
          <ReportHost />
          <ConfirmHost />
          <UpdatePrompt />
          <ToastHost />
        </Directed>
      </ThemeProvider>
    </LocaleProvider>
  );
}

export function TabsLayout(): ReactNode {
  return <Tabs screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />} />;
}

export function MemberLayout(): ReactNode {
  return (
    <MembersOnly>
      <Stack screenOptions={NO_HEADER} />
    </MembersOnly>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useT();
  return (
    <Directed>
      <Screen isTab title={t('common.appName')}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.crashed')}
          action={{ label: t('common.retry'), onPress: () => void retry() }}
        />
      </Screen>
    </Directed>
  );
}
