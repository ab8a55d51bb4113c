import type { Snapshot } from '@qaris/contract';
import { CATEGORIES, nameIn, PER_PERIOD, REQUEST_KINDS } from '@qaris/market';
import { MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { cityName, currentLanguage, sar, useT } from '@/shared/i18n';
import { UserText } from '@/shared/ui';
import { Thumbnail } from './Thumbnail';

interface Props {
  snapshot: Snapshot;
  onEnlarge: (index: number) => void;
}

/** The snapshot of a listing, a request or a profile. */
export function Posting({ snapshot, onEnlarge }: Props): ReactNode {
  const t = useT();
  const language = currentLanguage();
  const { title, text, details, photos } = snapshot;
  const { categoryId, requestType, city, destination, priceSar, ratePeriod } = snapshot;
  return (
    <div className="flex flex-col gap-2 rounded-control bg-page p-3">
      {title && <UserText className="text-body font-semibold">{title}</UserText>}
      <p className="flex flex-wrap items-center gap-x-4 empty:hidden">
        {priceSar && (
          <span className="font-bold text-brand-ink">
            {sar(priceSar)} {ratePeriod && PER_PERIOD[ratePeriod][language]}
          </span>
        )}
        {categoryId && <span>{nameIn(language, CATEGORIES[categoryId])}</span>}
        {requestType && (
          <span className="font-semibold">{nameIn(language, REQUEST_KINDS[requestType])}</span>
        )}
        {city && (
          <span className="flex items-center gap-1 text-text-soft">
            <MapPin className="size-4" />
            {destination
              ? t('caseFile.route', { origin: cityName(city), destination: cityName(destination) })
              : cityName(city)}
          </span>
        )}
      </p>
      <div className="flex flex-wrap gap-2 empty:hidden">
        {photos.map((photo, index) => (
          <Thumbnail key={photo.url} photo={photo} index={index} onEnlarge={onEnlarge} />
        ))}
      </div>
      {text && <UserText>{text}</UserText>}
      <div className="flex flex-wrap gap-1.5 text-caption text-text-soft empty:hidden">
        {details.map((detail, index) => (
          <UserText key={index} className="rounded-tile border bg-card px-2">
            {detail}
          </UserText>
        ))}
      </div>
    </div>
  );
}
