import { DAY } from '@qaris/market';
import { useEffect } from 'react';
import { create } from 'zustand';
import { isFailure, showFailure, useIsOnline } from '@/shared/api';
import { uploadPhoto } from '@/shared/lib/photos';
import { removePhoto } from './draft-photos';
import { useDraft, type DraftHandle, type DraftPhoto } from './drafts';

/** The server removes an unattached upload after seven days. */
const UPLOAD_TRUSTED_FOR = 6 * DAY;

/** By photo: how much of it has gone up, from 0 to 1. */
export const useTransfers = create<Record<string, number | 'failed' | undefined>>(() => ({}));

// On a weak signal, one photo after another finishes where ten at once all time out.
let queue = Promise.resolve();

function isUploaded({ url, uploadedAt = Infinity }: DraftPhoto): boolean {
  return url !== undefined && Date.now() - uploadedAt < UPLOAD_TRUSTED_FOR;
}

export function queueUpload(draft: DraftHandle, photo: DraftPhoto): void {
  useTransfers.setState({ [photo.id]: 0 });
  queue = queue.then(() => upload(draft, photo));
}

async function upload(draft: DraftHandle, photo: DraftPhoto): Promise<void> {
  const { id } = photo;
  const isStillWanted = (): boolean => draft.read().photos.some((other) => other.id === id);
  if (!isStillWanted()) return;
  try {
    const uri = await draft.device.draftPhotos.uriOf(id);
    const { url } = await uploadPhoto(draft.device, uri, (sent) =>
      useTransfers.setState({ [id]: sent }),
    );
    draft.change({
      photos: draft
        .read()
        .photos.map((other) =>
          other.id === id ? { ...photo, url, uploadedAt: Date.now() } : other,
        ),
    });
    useTransfers.setState({ [id]: undefined });
  } catch (error) {
    useTransfers.setState({ [id]: 'failed' });
    if (isStillWanted() && !isFailure(error, 'offline')) showFailure(error);
    if (isFailure(error, 'not_an_image', 'damaged_image', 'image_too_large'))
      removePhoto(draft, photo);
  }
}

export function retryFailedUploads(draft: DraftHandle): void {
  for (const photo of draft.read().photos)
    if (useTransfers.getState()[photo.id] === 'failed') queueUpload(draft, photo);
}

/** For when the server no longer has the uploads. The phone's copies then go up again. */
export function forgetUploads(draft: DraftHandle): void {
  draft.change({
    photos: draft
      .read()
      .photos.map((photo) => (photo.hasCopy ? { id: photo.id, hasCopy: true } : photo)),
  });
}

/** Keeps the draft's photos going up, and says how far they are. */
export function useUploads(draft: DraftHandle): 'done' | 'running' | 'failed' {
  const { photos } = useDraft(draft);
  const isOnline = useIsOnline();
  const hasFailed = useTransfers((transfers) =>
    photos.some(({ id }) => transfers[id] === 'failed'),
  );

  useEffect(() => {
    for (const photo of photos)
      if (!isUploaded(photo) && useTransfers.getState()[photo.id] === undefined)
        queueUpload(draft, photo);
  }, [draft, photos]);
  useEffect(() => {
    if (isOnline) retryFailedUploads(draft);
  }, [draft, isOnline]);

  if (hasFailed) return 'failed';
  return photos.every(isUploaded) ? 'done' : 'running';
}
