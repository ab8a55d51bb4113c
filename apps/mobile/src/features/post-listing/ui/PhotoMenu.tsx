import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { Menu, MenuRow, Sheet } from '@/shared/ui';
import { movePhoto, removePhoto } from '../model/draft-photos';
import type { DraftHandle } from '../model/drafts';
import { queueUpload, useTransfers } from '../model/uploads';

interface Props {
  draft: DraftHandle;
  index: number;
  onClose: () => void;
}

/** Everything that can be done to a photo, with no dragging needed. */
export function PhotoMenu({ draft, index, onClose }: Props): ReactNode {
  const t = useT();
  const { photos } = draft.read();
  const photo = photos[index]!;
  const hasFailed = useTransfers((transfers) => transfers[photo.id] === 'failed');
  const andClose = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const moveTo = (place: number): (() => void) => andClose(() => movePhoto(draft, index, place));

  return (
    <Sheet
      title={t('photo.numbered', { number: index + 1, total: photos.length })}
      onClose={onClose}
    >
      <Menu>
        {hasFailed && (
          <MenuRow
            kind="acts"
            icon="refresh"
            label={t('post.retryUpload')}
            onPress={andClose(() => queueUpload(draft, photo))}
          />
        )}
        {index > 0 && (
          <MenuRow
            kind="acts"
            icon="star-outline"
            label={t('post.makeCover')}
            onPress={moveTo(0)}
          />
        )}
        {index > 0 && (
          <MenuRow
            kind="acts"
            icon="arrow-back"
            label={t('post.moveEarlier')}
            onPress={moveTo(index - 1)}
          />
        )}
        {index < photos.length - 1 && (
          <MenuRow
            kind="acts"
            icon="arrow-forward"
            label={t('post.moveLater')}
            onPress={moveTo(index + 1)}
          />
        )}
        <MenuRow
          kind="destroys"
          icon="trash-outline"
          label={t('photo.remove')}
          onPress={andClose(() => removePhoto(draft, photo))}
        />
      </Menu>
    </Sheet>
  );
}
