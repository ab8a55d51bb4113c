import { space } from '@qaris/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { failureText, isFailure, useIsOnline } from '../api';
import { useT } from '../i18n';
import { goHome } from '../lib/navigation';
import { useInk } from '../theme';
import { EmptyState } from './EmptyState';

export function Spinner(): ReactNode {
  return (
    <ActivityIndicator
      aria-label={useT()('common.loading')}
      size="large"
      color={useInk('brand')}
      style={{ flexGrow: 1, padding: space.xxl }}
    />
  );
}

export function Gone(): ReactNode {
  const t = useT();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('common.gone')}
      hint={t('common.goneHint')}
      action={{ label: t('common.goHome'), onPress: goHome }}
    />
  );
}

type Unanswered = Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };

/** Stands where a query's data would, and says why it is not there. */
export function Awaiting({
  query: { error, isFetching, refetch },
}: {
  query: Unanswered;
}): ReactNode {
  const t = useT();
  const isOnline = useIsOnline();
  if (isFailure(error, 'not_found')) return <Gone />;
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        hint={t('common.offlineHint')}
      />
    );
  if (!error || isFetching) return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      hint={failureText(error)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
