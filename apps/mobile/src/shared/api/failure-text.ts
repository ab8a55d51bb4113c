import { openSettings } from 'expo-linking';
import { t } from 'i18next';
import type { Action } from '../ui/Button';
import { showToast } from '../ui/toast';
import { Failure, isFailure } from './failure';

export function failureText(error: unknown): string {
  if (!(error instanceof Failure)) return t('failure.server_error');
  const { reason } = error.details;
  const text = t(`failure.${error.code}`);
  return reason ? `${text} ${t('common.reason', { reason })}` : text;
}

/** The OS stops prompting after a denial, so only its Settings app can grant the permission. */
export function getRecoveryAction(error: unknown): Action | undefined {
  if (!isFailure(error, 'camera_denied', 'location_denied')) return undefined;
  return {
    label: t('recovery.openSettings'),
    onPress: () => void openSettings().catch(showFailure),
  };
}

export function showFailure(error: unknown): void {
  showToast(failureText(error), 'danger', getRecoveryAction(error));
}
