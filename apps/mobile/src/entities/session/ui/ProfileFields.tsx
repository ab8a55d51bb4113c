import { NAME_LENGTH } from '@qaris/contract';
import type { ReactNode } from 'react';
import { FormCity, FormText } from '@/shared/form';
import { useT } from '@/shared/i18n';

export function ProfileFields(): ReactNode {
  const t = useT();
  return (
    <>
      <FormText
        name="displayName"
        label={t('account.name')}
        placeholder={t('account.namePlaceholder')}
        bounds={NAME_LENGTH}
        autoComplete="name"
      />
      <FormCity name="city" />
    </>
  );
}
