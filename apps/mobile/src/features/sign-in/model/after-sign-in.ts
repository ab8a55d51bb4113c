import { router } from 'expo-router';
import { useMe } from '@/entities/session';

let waitingAction: (() => void) | undefined;

/** Runs an action that needs an account. A guest signs in first, and the action then carries on. */
export function useAsMember(): (action: () => void) => void {
  const isMember = useMe().data?.isProfileComplete;
  return (action) => {
    if (isMember) return action();
    waitingAction = action;
    router.push('/sign-in');
  };
}

export function takeWaitingAction(): (() => void) | undefined {
  const action = waitingAction;
  waitingAction = undefined;
  return action;
}
