import { isOnMap, nearestCity, SECOND, type Point } from '@qaris/market';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { t } from 'i18next';
import { Failure, showFailure } from '@/shared/api';
import type { Device } from '@/shared/device';
import { nameOf } from '@/shared/i18n';

const LONGEST_WAIT = 15 * SECOND;

export async function locateDevice(): Promise<Point> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  // With no fix, the position's promise would never settle.
  const givingUp = new Promise<null>(
    (resolve) => granted && setTimeout(resolve, LONGEST_WAIT, null),
  );
  const fix =
    granted &&
    (await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).catch(() => null),
      givingUp,
    ]));
  const point = fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  if (!point || !isOnMap(point)) throw new Failure('no_location');
  return point;
}

export function pinText(pin: Point): string {
  return t('place.near', { city: nameOf(nearestCity(pin)) });
}

export function openInMapApp({ platform }: Device, { lat, lng }: Point): void {
  Linking.openURL(
    platform === 'ios' ? `maps:?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`,
  ).catch(showFailure);
}
