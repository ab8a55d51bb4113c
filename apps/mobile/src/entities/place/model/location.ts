import { isOnMap, nearestCity, SECOND, type Point } from '@qaris/market';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { t } from 'i18next';
import { Failure, showFailure } from '@/shared/api';
import type { Device } from '@/shared/device';
import { nameOf } from '@/shared/i18n';

const POSITION_TIMEOUT = 15 * SECOND;

export async function locateDevice(): Promise<Point> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Failure('location_denied');

  // getCurrentPositionAsync has no timeout option, and never settles without a GPS fix.
  const position = await Promise.race([
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).catch(() => null),
    new Promise<null>((resolve) => setTimeout(resolve, POSITION_TIMEOUT, null)),
  ]);
  const point = position && { lat: position.coords.latitude, lng: position.coords.longitude };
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
