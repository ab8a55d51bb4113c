import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { Notice, Toggle } from '@/shared/ui';
import { useProvider } from '../api/provider';

/** With `invitesNewcomers`, someone whom no request would reach is asked to choose their work instead. */
export function DutySwitch({ invitesNewcomers }: { invitesNewcomers?: boolean }): ReactNode {
  const t = useT();
  const { settings: provider, change } = useProvider();
  if (!provider) return null;
  const hasKinds = provider.kinds.length + provider.listedKinds.length > 0;
  const onDutyHint = hasKinds ? 'provider.onDutyHint' : 'provider.noKinds';
  if (invitesNewcomers && !hasKinds) {
    return (
      <Notice
        tone="cold"
        icon="notifications-outline"
        text={`${t('provider.invitation')} ${t('provider.noKinds')}`}
        action={{ label: t('provider.chooseKinds'), onPress: () => router.push('/provider') }}
      />
    );
  }
  return (
    <Toggle
      label={t('provider.onDuty')}
      hint={t(provider.isOnDuty ? onDutyHint : 'provider.offDutyHint')}
      isOn={provider.isOnDuty}
      onChange={(isOnDuty) => change({ isOnDuty })}
    />
  );
}
