import { savedStore } from '@/shared/lib/saved-store';

/** By request: a photo that is chosen and not yet up. The request never waits for it. */
export const useWaitingPhotos = savedStore<Record<string, string | undefined>>(
  'request-photos',
  {},
  { isPrivate: true },
);
