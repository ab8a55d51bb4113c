import type { Trip } from '@qaris/contract';
import type { ReactNode } from 'react';
import { cityName, dayName, factLine, measure, useT } from '@/shared/i18n';
import { Pill, RouteLine, Row, Text } from '@/shared/ui';

export function TripLine({
  trip: { originCity, destination, day, tons, tempClass },
  children,
}: {
  trip: Trip;
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  return (
    <>
      <RouteLine stops={[cityName(originCity), cityName(destination)]} />
      <Row spreads wraps>
        <Text size="small" ink="textSoft">
          {factLine(dayName(day), measure(tons, 'tons'), t(`tempClass.${tempClass}`))}
        </Text>
        {children}
      </Row>
    </>
  );
}

export function DetourPill({ extraKm }: { extraKm: number }): ReactNode {
  const t = useT();
  return (
    <Row>
      <Pill
        tone="success"
        icon="git-branch"
        label={
          extraKm > 0 ? t('trip.extra', { distance: measure(extraKm, 'km') }) : t('trip.noExtra')
        }
      />
    </Row>
  );
}
