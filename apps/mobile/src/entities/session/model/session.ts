import type { Session } from '@qaris/contract';
import { create } from 'zustand';
import {
  Failure,
  openOfflineCopy,
  queryClient,
  replaceOfflineCopy,
  setCredentials,
  showFailure,
} from '@/shared/api';
import type { Device } from '@/shared/device';
import { goHome } from '@/shared/lib/navigation';
import { clearPrivateStores } from '@/shared/lib/saved-store';

export interface SavedSession {
  token: string;
  userId: string;
}

export const SESSION_KEY = 'qaris.session';

export const useSession = create<{ session: SavedSession | null }>(() => ({ session: null }));

export function useUserId(): string | undefined {
  return useSession(({ session }) => session?.userId);
}

export async function restoreSession(device: Device): Promise<void> {
  // A keystore can lose its key, as after a restore to a new phone. The user then signs in again.
  const saved = await device.secureStore.get(SESSION_KEY).catch(() => null);
  const session = saved ? (JSON.parse(saved) as SavedSession) : null;
  adopt(device, session);
  await openOfflineCopy(cacheLabel(device, session));
}

export async function startSession(device: Device, { accessToken, user }: Session): Promise<void> {
  const session = { token: accessToken, userId: user.id };
  await device.secureStore.set(SESSION_KEY, JSON.stringify(session));
  adopt(device, session);
  replaceOfflineCopy(cacheLabel(device, session));
  queryClient.setQueryData(['me', user.id], user);
}

export async function endSession(device: Device): Promise<void> {
  adopt(device, null);
  replaceOfflineCopy(cacheLabel(device, null));
  clearPrivateStores();
  goHome();
  await device.secureStore.remove(SESSION_KEY);
}

function adopt(device: Device, session: SavedSession | null): void {
  const onRejected = (): void => {
    showFailure(new Failure('signed_out'));
    void endSession(device);
  };
  setCredentials(session && { token: session.token, onRejected });
  useSession.setState({ session });
}

/** Another version of the app may expect other fields, so it starts with an empty cache too. */
function cacheLabel({ version }: Device, session: SavedSession | null): string {
  return `${version} ${session?.userId ?? 'guest'}`;
}
