import { useQuery } from '@tanstack/react-query';
import { useDevice } from '@/shared/device';
import type { DraftPhoto } from './drafts';

/** Where to draw a draft's photo from. */
export function usePhotoUri({ id, hasCopy, url }: DraftPhoto): string | undefined {
  const { draftPhotos } = useDevice();
  const copy = useQuery({
    queryKey: ['draft-photo', id],
    queryFn: () => draftPhotos.uriOf(id),
    enabled: hasCopy,
    staleTime: Infinity,
    networkMode: 'always',
  });
  return hasCopy ? copy.data : url;
}
