import type { Photo } from '@qaris/contract';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { currentLanguage, useT } from '@/shared/i18n';
import { Button, Dialog } from '@/shared/ui';

interface Props {
  photos: Photo[];
  index: number;
  onShow: (index: number | null) => void;
}

export function PhotoViewer({ photos, index, onShow }: Props): ReactNode {
  const t = useT();
  const title = t('photos.position', { number: index + 1, total: photos.length });
  const step = (by: number): void => onShow((index + by + photos.length) % photos.length);
  const rightward = currentLanguage() === 'ar' ? -1 : 1;
  useHotkeys('right', () => step(rightward));
  useHotkeys('left', () => step(-rightward));

  return (
    <Dialog title={title} className="max-w-5xl" onClose={() => onShow(null)}>
      <img
        src={photos[index]!.url}
        alt={title}
        className="h-[68dvh] w-full rounded-control bg-page object-contain"
      />
      {photos.length > 1 && (
        <div className="flex justify-between">
          <Button onClick={() => step(-1)}>
            <ChevronLeft className="rtl:-scale-x-100" />
            {t('photos.previous')}
          </Button>
          <Button onClick={() => step(1)}>
            {t('photos.next')}
            <ChevronRight className="rtl:-scale-x-100" />
          </Button>
        </div>
      )}
    </Dialog>
  );
}
