import { ROUGH_PIN_KM, type Point } from '@qaris/market';
import { useState, type ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { ActionBar, Button, Notice, Sheet } from '@/shared/ui';
import { pinText } from '../model/location';
import { MapView } from './MapView';

export function PinViewer({ pin, isExact }: { pin: Point; isExact: boolean }): ReactNode {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isSmall
        look="outlined"
        icon="map-outline"
        label={t('place.show')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('place.title')} onClose={() => setIsOpen(false)} isTall>
          <MapView centre={pin} zoom={11} pin={pin} radiusKm={isExact ? undefined : ROUGH_PIN_KM} />
          <ActionBar
            notice={
              <Notice icon="location-outline" text={isExact ? pinText(pin) : t('place.rough')} />
            }
          />
        </Sheet>
      )}
    </>
  );
}
