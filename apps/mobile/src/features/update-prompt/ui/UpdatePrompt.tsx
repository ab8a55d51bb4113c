import type { AppVersion } from '@qaris/contract';
import { isVersionAbove } from '@qaris/market';
import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { api } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { useT } from '@/shared/i18n';
import { savedStore } from '@/shared/lib/saved-store';
import { Button, Dialog } from '@/shared/ui';

/** If a check fails, the last answer stands. */
const useLastAnswer = savedStore<{ answer: AppVersion | null }>('app-version', { answer: null });

export function UpdatePrompt(): ReactNode {
  const t = useT();
  const { platform, version } = useDevice();
  const { answer } = useLastAnswer();
  const [isPutOff, setIsPutOff] = useState(false);
  useQuery({
    queryKey: ['app-version'],
    async queryFn() {
      const fresh = await api.getAppVersion({ query: { platform } });
      useLastAnswer.setState({ answer: fresh });
      return fresh;
    },
  });
  if (!answer) return null;

  const { latest, minimum, storeUrl } = answer;
  const isRequired = isVersionAbove(minimum, version);
  if (!isRequired && (isPutOff || !isVersionAbove(latest, version))) return null;

  const need = isRequired ? 'required' : 'available';
  const putOff = isRequired ? undefined : (): void => setIsPutOff(true);
  return (
    <Dialog
      icon="cloud-download-outline"
      title={t(`update.${need}`)}
      text={t(`update.${need}Hint`)}
      onClose={putOff}
    >
      {putOff && <Button flex={1} look="outlined" label={t('update.later')} onPress={putOff} />}
      {storeUrl && (
        <Button flex={1} label={t('update.update')} onPress={() => void openURL(storeUrl)} />
      )}
    </Dialog>
  );
}
