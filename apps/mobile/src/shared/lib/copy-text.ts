import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { showToast } from '../ui/toast';

export function copyText(text: string): void {
  void setStringAsync(text).then(() => showToast(t('chat.copied')));
}
