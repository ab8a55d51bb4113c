import { cityById, type Point } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { failureText, getRecoveryAction } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { ActionBar, Button, Column, Notice, Row, Sheet } from '@/shared/ui';
import { locateDevice, pinText } from '../model/location';
import { MapView } from './MapView';

const WHOLE_COUNTRY = { centre: { lat: 24, lng: 43.5 }, zoom: 5 };

interface Props {
  pin: Point | null;
  /** Where the map opens when there is no pin yet. */
  city?: string | null;
  onChange: (pin: Point | null) => void;
}

/** A point from the device, or set by hand on the map. */
export function PinPicker(props: Props): ReactNode {
  const { pin, onChange } = props;
  const t = useT();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const locate = useMutation({
    mutationFn: locateDevice,
    onSuccess: (point) => onChange(point),
    onError: () => undefined,
  });
  return (
    <Column gap="sm">
      <Row>
        <Button
          flex={1}
          isSmall
          look="outlined"
          icon="locate"
          label={t('place.useMine')}
          isBusy={locate.isPending}
          onPress={locate.mutate}
        />
        <Button
          flex={1}
          isSmall
          look="outlined"
          icon="map-outline"
          label={t('place.setOnMap')}
          onPress={() => setIsMapOpen(true)}
        />
      </Row>
      {pin && (
        <Notice
          tone="success"
          icon="location"
          text={pinText(pin)}
          action={{ label: t('common.clear'), onPress: () => onChange(null) }}
        />
      )}
      {!pin && locate.error && (
        <Notice
          tone="warning"
          text={failureText(locate.error)}
          action={getRecoveryAction(locate.error)}
        />
      )}
      {isMapOpen && <PinSheet {...props} onClose={() => setIsMapOpen(false)} />}
    </Column>
  );
}

function PinSheet({ pin, city, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const t = useT();
  const [placed, setPlaced] = useState(pin);
  const opening = pin
    ? { centre: pin, zoom: 12 }
    : city
      ? { centre: cityById(city), zoom: 10 }
      : WHOLE_COUNTRY;
  return (
    <Sheet title={t('place.title')} onClose={onClose} isTall>
      <MapView {...opening} pin={placed} onPin={setPlaced} />
      <ActionBar
        notice={
          <Notice icon="location-outline" text={placed ? pinText(placed) : t('place.tapHint')} />
        }
      >
        <Button
          flex={1}
          label={t('place.confirm')}
          isDisabled={!placed}
          onPress={() => {
            onChange(placed);
            onClose();
          }}
        />
      </ActionBar>
    </Sheet>
  );
}
