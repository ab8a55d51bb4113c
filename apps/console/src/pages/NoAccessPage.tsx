import type { User } from '@qaris/contract';
import type { ReactNode } from 'react';
import { signInAddress, SignOutButton } from '@/features/sign-in';
import { useT } from '@/shared/i18n';
import { Doorway } from './Doorway';

export function NoAccessPage({ user }: { user: User }): ReactNode {
  const t = useT();
  return (
    <Doorway title={t(user.role === 'moderator' ? 'noAccess.suspended' : 'noAccess.notModerator')}>
      <div className="space-y-4 text-center">
        <p dir="ltr" className="font-semibold wrap-anywhere">
          {signInAddress(user)}
        </p>
        <p className="text-text-soft">{t('noAccess.hint')}</p>
        <SignOutButton className="w-full" />
      </div>
    </Doorway>
  );
}
