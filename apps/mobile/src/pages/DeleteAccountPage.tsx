import type { ReactNode } from 'react';
import { useUserId } from '@/entities/session';
import { DeleteAccount } from '@/features/delete-account';
import { discardDraftsOf } from '@/features/post-listing';
import { useDevice } from '@/shared/device';
import { useT } from '@/shared/i18n';
import { Screen } from '@/shared/ui';
import { SignInPrompt } from '@/widgets/SignInPrompt';

export function DeleteAccountPage(): ReactNode {
  const t = useT();
  const device = useDevice();
  // Not behind the members' guard, so that an account with no profile yet can leave too.
  const userId = useUserId();
  return (
    <Screen title={t('leaving.title')}>
      {userId ? (
        <DeleteAccount onDeleted={() => discardDraftsOf(device, userId)} />
      ) : (
        <SignInPrompt icon="person-outline" />
      )}
    </Screen>
  );
}
