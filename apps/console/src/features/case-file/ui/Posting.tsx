import type { Snapshot } from '@qaris/contract';
import { MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { cityName, sar } from '@/shared/i18n';
import { UserText } from '@/shared/ui';
import { Thumbnail } from './Thumbnail';

interface Props {
  snapshot: Snapshot;
  onEnlarge: (index: number) => void;
}

/** The snapshot of a listing, a request or a profile. */
export function Posting({ snapshot, onEnlarge }: Props): ReactNode {
  const { title, text, city, priceSar, photos } = snapshot;
  return (
    <div className="space-y-2 rounded-control bg-page p-3">
      {title && <UserText className="text-body font-semibold">{title}</UserText>}
      <p className="flex flex-wrap items-center gap-x-4 empty:hidden">
        {priceSar && <span className="font-bold text-brand-ink">{sar(priceSar)}</span>}
        {city && (
          <span className="flex items-center gap-1 text-text-soft">
            <MapPin className="size-4" />
            {cityName(city)}
          </span>
        )}
      </p>
      <div className="flex flex-wrap gap-2 empty:hidden">
        {photos.map((photo, index) => (
          <Thumbnail key={photo.url} photo={photo} index={index} onEnlarge={onEnlarge} />
        ))}
      </div>
      {text && <UserText>{text}</UserText>}
    </div>
  );
}
