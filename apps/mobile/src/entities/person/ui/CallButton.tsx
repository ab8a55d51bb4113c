import type { Trader } from '@qaris/contract';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { copyText } from '@/shared/lib/copy-text';
import { Button } from '@/shared/ui';

export function CallButton({
  trader: { shownPhone },
  isSmall,
}: {
  trader: Trader;
  isSmall?: boolean;
}): ReactNode {
  const t = useT();
  if (!shownPhone) return null;
  // A tablet may have no way to dial.
  const call = (): void => void openURL(`tel:${shownPhone}`).catch(() => copyText(shownPhone));
  return (
    <Button
      isSmall={isSmall}
      look="outlined"
      icon="call-outline"
      label={t('account.call')}
      onPress={call}
    />
  );
}
