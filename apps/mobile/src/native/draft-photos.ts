import { File, Paths } from 'expo-file-system';
import type { DraftPhotoStore } from '@/shared/device';

function fileNamed(name: string): File {
  return new File(Paths.document, `draft-${name}`);
}

export const draftPhotos: DraftPhotoStore = {
  keep: (name, uri) => new File(uri).copy(fileNamed(name)),
  uriOf: (name) => Promise.resolve(fileNamed(name).uri),
  discard(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
