import type { User } from '@qaris/contract';
import { router } from 'expo-router';
import { queryClient } from '@/shared/api';
import { useSession } from './session';

let waitingAction: (() => void) | undefined;

/** Runs an action that needs an account. A guest signs in first, and the action then carries on. */
export function asMember(action: () => void): void {
  const me = queryClient.getQueryData<User>(['me', useSession.getState().session?.userId]);
  if (me?.isProfileComplete) return action();
  waitingAction = action;
  router.push('/sign-in');
}

export function takeWaitingAction(): (() => void) | undefined {
  const action = waitingAction;
  waitingAction = undefined;
  return action;
}
