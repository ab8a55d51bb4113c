import type { QuickRequest } from '@qaris/contract';
import { REQUEST_KINDS } from '@qaris/market';
import type { ReactNode } from 'react';
import { nameOf, useT } from '@/shared/i18n';
import { Pill, Row } from '@/shared/ui';
import { REQUEST_LOOKS } from '../model/wording';

export function RequestPills({
  request: { type, status, tempClass, isLoaded, isHidden },
}: {
  request: QuickRequest;
}): ReactNode {
  const t = useT();
  return (
    <Row gap="xs" wraps style={{ flexShrink: 1 }}>
      <Pill {...REQUEST_LOOKS[type]} label={nameOf(REQUEST_KINDS[type])} />
      {tempClass && (
        <Pill
          tone="cold"
          icon={tempClass === 'frozen' ? 'snow' : 'thermometer'}
          label={t(`tempClass.${tempClass}`)}
        />
      )}
      {isLoaded && <Pill tone="warning" icon="alert-circle" label={t('request.isLoaded')} />}
      {status !== 'open' && (
        <Pill
          tone={status === 'matched' ? 'success' : 'neutral'}
          label={t(`requestStatus.${status}`)}
        />
      )}
      {isHidden && <Pill tone="danger" icon="eye-off" label={t('listing.hidden')} />}
    </Row>
  );
}
