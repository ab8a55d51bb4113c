import type { DraftPhotoStore } from '@/shared/device';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

const shelf = caches.open('draft-photos');

export const draftPhotos: DraftPhotoStore = {
  keep: async (name, uri) => (await shelf).put(`/${name}`, new Response(await readBlob(uri))),
  async uriOf(name) {
    const kept = await (await shelf).match(`/${name}`);
    return URL.createObjectURL(await kept!.blob());
  },
  async discard(name) {
    await (await shelf).delete(`/${name}`);
  },
};
