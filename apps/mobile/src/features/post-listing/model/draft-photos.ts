import { LISTING_LIMITS } from '@qaris/contract';
import { t } from 'i18next';
import { showFailure } from '@/shared/api';
import { newId } from '@/shared/lib/new-id';
import { shrinkPhoto, type PickedPhoto } from '@/shared/lib/photos';
import { showToast } from '@/shared/ui';
import type { DraftHandle, DraftPhoto } from './drafts';

export function roomForPhotos(draft: DraftHandle): number {
  return LISTING_LIMITS.photos - draft.read().photos.length;
}

/** One at a time, to spare memory. A file that is no photo does not stop the others. */
export async function addPhotos(draft: DraftHandle, picked: PickedPhoto[]): Promise<void> {
  for (const photo of picked) {
    if (roomForPhotos(draft) === 0) return showToast(t('post.tooManyPhotos'), 'danger');
    try {
      const id = newId();
      await draft.device.draftPhotos.keep(id, await shrinkPhoto(photo));
      draft.change({ photos: [...draft.read().photos, { id, hasCopy: true }] });
    } catch (error) {
      showFailure(error);
    }
  }
}

export function removePhoto(draft: DraftHandle, { id, hasCopy }: DraftPhoto): void {
  draft.change({ photos: draft.read().photos.filter((photo) => photo.id !== id) });
  if (hasCopy) void draft.device.draftPhotos.discard(id);
}

export function movePhoto(draft: DraftHandle, from: number, to: number): void {
  const photos = [...draft.read().photos];
  photos.splice(to, 0, ...photos.splice(from, 1));
  draft.change({ photos });
}
