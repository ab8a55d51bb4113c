import { useEffect, type ReactNode } from 'react';
import { takeWaitingAction } from '@/entities/session';
import { MembersOnly } from '@/features/sign-in';
import { goBack } from '@/shared/lib/navigation';

export function SignInPage(): ReactNode {
  // Someone who turns back has given up the action too.
  useEffect(() => () => void takeWaitingAction(), []);
  return (
    <MembersOnly>
      <CarryOn />
    </MembersOnly>
  );
}

function CarryOn(): ReactNode {
  useEffect(() => {
    const action = takeWaitingAction();
    goBack();
    action?.();
  }, []);
  return null;
}
