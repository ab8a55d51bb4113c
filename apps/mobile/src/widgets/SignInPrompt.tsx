import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { EmptyState, type EmptyStateProps } from '@/shared/ui';

/** What a guest sees on a tab that needs an account. */
export function SignInPrompt(props: Pick<EmptyStateProps, 'icon' | 'hint'>): ReactNode {
  const t = useT();
  return (
    <EmptyState
      {...props}
      title={t('signIn.headline')}
      action={{ label: t('signIn.title'), onPress: () => router.push('/sign-in') }}
    />
  );
}
