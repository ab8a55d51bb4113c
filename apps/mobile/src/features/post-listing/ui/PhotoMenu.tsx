import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { ActionSheet, MenuAction } from '@/shared/ui';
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
  const moveTo = (place: number) => (): void => movePhoto(draft, index, place);

  return (
    <ActionSheet
      title={t('photo.numbered', { number: index + 1, total: photos.length })}
      onClose={onClose}
    >
      {hasFailed && (
        <MenuAction
          icon="refresh"
          label={t('post.retryUpload')}
          onPress={() => queueUpload(draft, photo)}
        />
      )}
      {index > 0 && (
        <MenuAction icon="star-outline" label={t('post.makeCover')} onPress={moveTo(0)} />
      )}
      {index > 0 && (
        <MenuAction icon="arrow-back" label={t('post.moveEarlier')} onPress={moveTo(index - 1)} />
      )}
      {index < photos.length - 1 && (
        <MenuAction icon="arrow-forward" label={t('post.moveLater')} onPress={moveTo(index + 1)} />
      )}
      <MenuAction
        kind="destroys"
        icon="trash-outline"
        label={t('photo.remove')}
        onPress={() => removePhoto(draft, photo)}
      />
    </ActionSheet>
  );
}
