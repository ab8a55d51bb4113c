import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useWaitingPhotos } from '@/entities/request';
import { api, queryClient, useIsOnline } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { useT } from '@/shared/i18n';
import { uploadPhoto } from '@/shared/lib/photos';
import { Notice, PhotoButton } from '@/shared/ui';

/** Sends a request's photo after the request itself, whenever the connection allows. */
export function LatePhoto({ requestId: id }: { requestId: string }): ReactNode {
  const t = useT();
  const device = useDevice();
  const isOnline = useIsOnline();
  const uri = useWaitingPhotos((waiting) => waiting[id]);
  const isUploading = useIsMutating({ mutationKey: ['request-photo', id] }) > 0;
  const { mutate } = useMutation({
    mutationKey: ['request-photo', id],
    mutationFn: async (photo: string) =>
      api.setRequestPhoto({ id, body: { photoUrl: (await uploadPhoto(device, photo)).url } }),
    onSuccess(request) {
      queryClient.setQueryData(['requests', id], request);
      useWaitingPhotos.setState({ [id]: undefined });
    },
    onError: () => undefined,
  });
  useEffect(() => {
    // An upload outlives this screen, and a connection check that timed out behind it.
    const isInFlight = queryClient.isMutating({ mutationKey: ['request-photo', id] }) > 0;
    if (uri && isOnline && !isInFlight) mutate(uri);
  }, [id, uri, isOnline, mutate]);

  if (isUploading)
    return <Notice icon="cloud-upload-outline" text={t('ownRequest.photoUploading')} />;
  if (uri && !isOnline)
    return <Notice icon="cloud-offline-outline" text={t('ownRequest.photoQueued')} />;
  return (
    <>
      {uri && (
        <Notice
          tone="warning"
          text={t('ownRequest.photoFailed')}
          action={{ label: t('common.retry'), onPress: () => mutate(uri) }}
        />
      )}
      <PhotoButton uri={uri} onChange={(chosen) => useWaitingPhotos.setState({ [id]: chosen })} />
    </>
  );
}
