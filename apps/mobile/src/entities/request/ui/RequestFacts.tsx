import type { QuickRequest } from '@qaris/contract';
import { SPEC_FIELDS } from '@qaris/market';
import { radius } from '@qaris/tokens';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { cityName, dayName, measure, nameOf, useT } from '@/shared/i18n';
import { useColors } from '@/shared/theme';
import { Card, PhotoViewer, RouteLine, Text, Tiles, Touchable } from '@/shared/ui';

/** Everything that a request says. Its children stand under the place. */
export function RequestFacts({
  request,
  children,
}: {
  request: QuickRequest;
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  const colors = useColors();
  const [isViewing, setIsViewing] = useState(false);
  const { originCity, destination, pickupDate, tons, cargo, unitBrand, alarmCode, note, photoUrl } =
    request;
  const tiles = [
    { label: t('request.pickupDate'), value: pickupDate && dayName(pickupDate) },
    { label: t('request.tons'), value: tons ? measure(tons, 'tons') : null },
    { label: t('request.cargo'), value: cargo },
    { label: nameOf(SPEC_FIELDS.unitBrand), value: unitBrand },
    { label: t('request.alarmCode'), value: alarmCode },
  ];
  return (
    <>
      <Card>
        <RouteLine stops={(destination ? [originCity, destination] : [originCity]).map(cityName)} />
        {note !== '' && (
          <Text isQuoted selectable ink="textSoft">
            {note}
          </Text>
        )}
        {photoUrl && (
          <Touchable aria-label={t('chat.photo')} onPress={() => setIsViewing(true)}>
            <Image
              source={photoUrl}
              accessibilityLabel=""
              style={{
                aspectRatio: 16 / 9,
                borderRadius: radius.control,
                backgroundColor: colors.hairline,
              }}
            />
          </Touchable>
        )}
        {children}
      </Card>
      <Tiles title={t('request.details')} tiles={tiles} />
      {isViewing && photoUrl && (
        <PhotoViewer urls={[photoUrl]} onClose={() => setIsViewing(false)} />
      )}
    </>
  );
}
