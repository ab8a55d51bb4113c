import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useT } from '../i18n';
import { askToConfirm } from '../ui';

/** Guards unsaved input against every way back. Call the returned function once it is saved. */
export function useAskBeforeLeaving(hasUnsavedInput: boolean): () => void {
  const t = useT();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isSaved.current) return leave();
    askToConfirm({
      icon: 'create-outline',
      title: t('common.leaveQuestion'),
      text: t('common.leaveHint'),
      confirmLabel: t('common.leave'),
      onConfirm: leave,
    });
  });
  return () => {
    isSaved.current = true;
  };
}
