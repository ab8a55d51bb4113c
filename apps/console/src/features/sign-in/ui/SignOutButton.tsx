import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, endSession, isFailure } from '@/shared/api';
import { failureText, useT } from '@/shared/i18n';
import { cn } from '@/shared/lib/cn';
import { Button, showToast, type ButtonProps } from '@/shared/ui';

export function SignOutButton({
  look,
  className,
}: Pick<ButtonProps, 'look' | 'className'>): ReactNode {
  const t = useT();
  // The token is kept until the server has revoked it, so that a failed try can be repeated.
  const signOut = useMutation({
    mutationFn: () => api.signOut(),
    onSettled(_, error) {
      if (!error || isFailure(error, 'signed_out')) endSession({ hasExpired: false });
      else
        showToast({
          tone: 'warning',
          text: t('signIn.signOutFailed', { why: failureText(error) }),
        });
    },
  });
  return (
    <Button
      look={look}
      icon={LogOut}
      className={cn('rtl:*:-scale-x-100', className)}
      isBusy={signOut.isPending}
      onClick={() => signOut.mutate()}
    >
      {t('signIn.signOut')}
    </Button>
  );
}
