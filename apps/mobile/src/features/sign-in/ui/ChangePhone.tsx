import type { ReactNode } from 'react';
import { rememberMe } from '@/entities/session';
import { api } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { goBack } from '@/shared/lib/navigation';
import { Headline, showToast } from '@/shared/ui';
import { ProveAddress } from './ProveAddress';

export function ChangePhone(): ReactNode {
  const t = useT();
  return (
    <ProveAddress
      kind="phone"
      request={({ address }) => api.requestPhoneCode({ body: { phone: address } })}
      verify={async ({ address }, code) => {
        rememberMe(await api.changePhone({ body: { phone: address, code } }));
        showToast(t('account.saved'));
        goBack();
      }}
    >
      <Headline title={t('account.newPhoneHeadline')} hint={t('account.newPhoneIntro')} />
    </ProveAddress>
  );
}
