import { t } from 'i18next';
import { askToConfirm } from '../ui';

export function confirmDiscardDraft(onConfirm: () => void): void {
  askToConfirm({
    icon: 'trash-outline',
    tone: 'danger',
    title: t('post.startOverQuestion'),
    text: t('post.startOverHint'),
    confirmLabel: t('post.startOver'),
    onConfirm,
  });
}
