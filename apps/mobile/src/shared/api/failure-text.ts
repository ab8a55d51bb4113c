import { t } from 'i18next';
import { showToast } from '../ui/toast';
import { Failure } from './failure';

export function failureText(error: unknown): string {
  if (!(error instanceof Failure)) return t('failure.server_error');
  const { reason } = error.details;
  const text = t(`failure.${error.code}`);
  return reason ? `${text} ${t('common.reason', { reason })}` : text;
}

export function showFailure(error: unknown): void {
  showToast(failureText(error), 'danger');
}
