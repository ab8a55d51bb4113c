import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useT } from '../i18n';
import { pickPhotos, shrinkPhoto, type PhotoSource } from '../lib/photos';
import { Spinner } from './Awaiting';
import { Menu, MenuRow } from './Menu';
import { Sheet } from './Sheet';

interface Props {
  /** Receives the local address of a photo that is ready to upload. */
  onPicked: (uri: string) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** Takes one photo from the camera or the library. */
export function PhotoSourceSheet({ onPicked, onRemove, onClose }: Props): ReactNode {
  const t = useT();
  // The sheet stays up meanwhile, since iOS cannot open a picker from a modal that is closing.
  const pick = useMutation({
    async mutationFn(source: PhotoSource) {
      const [photo] = await pickPhotos(source, 1);
      if (photo) onPicked(await shrinkPhoto(photo));
    },
    onSettled: onClose,
  });

  return (
    <Sheet title={t('photo.add')} onClose={onClose}>
      {pick.isPending ? (
        <Spinner />
      ) : (
        <Menu>
          <MenuRow
            icon="camera-outline"
            label={t('photo.camera')}
            onPress={() => pick.mutate('camera')}
          />
          <MenuRow
            icon="images-outline"
            label={t('photo.library')}
            onPress={() => pick.mutate('library')}
          />
          {onRemove && (
            <MenuRow
              icon="trash-outline"
              kind="destroys"
              label={t('photo.remove')}
              onPress={() => {
                onClose();
                onRemove();
              }}
            />
          )}
        </Menu>
      )}
    </Sheet>
  );
}
