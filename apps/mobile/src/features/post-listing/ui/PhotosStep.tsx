import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { showFailure } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { pickPhotos, type PhotoSource, type PickedPhoto } from '@/shared/lib/photos';
import { Button, Headline, Notice, Row, SortableGrid, Spinner } from '@/shared/ui';
import { addPhotos, movePhoto, roomForPhotos } from '../model/draft-photos';
import { useDraft, type DraftHandle } from '../model/drafts';
import { useTransfers } from '../model/uploads';
import { PhotoMenu } from './PhotoMenu';
import { PhotoTile } from './PhotoTile';

export function PhotosStep({ draft }: { draft: DraftHandle }): ReactNode {
  const t = useT();
  const { photos } = useDraft(draft);
  const [openId, setOpenId] = useState<string>();
  const openIndex = photos.findIndex(({ id }) => id === openId);
  const add = useMutation({
    mutationKey: ['add-photos'],
    mutationFn: (picked: PickedPhoto[]) => addPhotos(draft, picked),
  });
  const pickFrom = (source: PhotoSource): void =>
    void pickPhotos(source, roomForPhotos(draft)).then(add.mutate, showFailure);
  const cannotAdd = add.isPending || roomForPhotos(draft) === 0;
  const failedIds = useTransfers(
    useShallow((transfers) => Object.keys(transfers).filter((id) => transfers[id] === 'failed')),
  );

  function labelOf(index: number): string {
    const place = t('photo.numbered', { number: index + 1, total: photos.length });
    return failedIds.includes(photos[index]!.id) ? `${place}: ${t('post.uploadFailed')}` : place;
  }

  return (
    <>
      <Headline title={t('post.photosHeadline')} hint={t('post.photosHint')} />
      <Row>
        <Button
          flex={1}
          look="outlined"
          isSmall
          icon="camera-outline"
          label={t('photo.camera')}
          isDisabled={cannotAdd}
          onPress={() => pickFrom('camera')}
        />
        <Button
          flex={1}
          look="outlined"
          isSmall
          icon="images-outline"
          label={t('photo.library')}
          isDisabled={cannotAdd}
          onPress={() => pickFrom('library')}
        />
      </Row>
      {photos.length > 0 && (
        <SortableGrid
          labelOf={labelOf}
          onPress={(index) => setOpenId(photos[index]?.id)}
          onMove={(from, to) => movePhoto(draft, from, to)}
        >
          {photos.map((photo, index) => (
            <PhotoTile key={photo.id} photo={photo} isCover={index === 0} />
          ))}
        </SortableGrid>
      )}
      {add.isPending && <Spinner />}
      <Notice tone="cold" icon="bulb-outline" text={t('post.photosTip')} />
      {openIndex >= 0 && (
        <PhotoMenu draft={draft} index={openIndex} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
