import type { ReactNode } from 'react';
import { useMember } from '@/entities/session';
import { ProfileForm } from '@/features/edit-profile';
import { useT } from '@/shared/i18n';
import { Screen } from '@/shared/ui';

export function EditProfilePage(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('account.editProfile')}>
      <ProfileForm me={useMember()} />
    </Screen>
  );
}
