import type { Photo } from '@qaris/contract';
import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';

interface Props {
  photo: Photo;
  index: number;
  onEnlarge: (index: number) => void;
}

export function Thumbnail({ photo, index, onEnlarge }: Props): ReactNode {
  const t = useT();
  return (
    <button
      type="button"
      className="block cursor-zoom-in overflow-hidden rounded-tile border bg-sunken hover:opacity-85"
      onClick={() => onEnlarge(index)}
    >
      <img
        src={photo.thumbnailUrl}
        alt={t('photos.enlarge', { number: index + 1 })}
        className="h-18 w-24 object-cover"
      />
    </button>
  );
}
