import type { QuickRequest, RequestBrief } from '@qaris/contract';
import { REQUEST_KINDS, type RequestType } from '@qaris/market';
import type { ToneName } from '@qaris/tokens';
import { t } from 'i18next';
import { cityName, measure, nameOf } from '@/shared/i18n';
import type { IconName } from '@/shared/ui';

export const REQUEST_LOOKS: Record<RequestType, { icon: IconName; tone: ToneName }> = {
  transport: { icon: 'cube', tone: 'cold' },
  repair: { icon: 'construct', tone: 'danger' },
  part: { icon: 'cog', tone: 'warning' },
};

export function requestLine({ type, originCity, destination }: RequestBrief): string {
  const city = cityName(originCity);
  return destination
    ? t('request.transportLine', { from: city, to: cityName(destination) })
    : t('request.otherLine', { kind: nameOf(REQUEST_KINDS[type]), city });
}

export function getOfferOutcomeText({ isOwnOfferAccepted, status }: QuickRequest): string {
  if (isOwnOfferAccepted) return t('request.youWereChosen');
  return t(status === 'matched' ? 'request.otherWasChosen' : 'request.youOffered');
}

export function distanceText(km: number): string {
  return km === 0 ? t('request.nearby') : t('request.away', { distance: measure(km, 'km') });
}

export function durationText(minutes: number): string {
  return minutes % 60 === 0
    ? t('offer.hours', { count: minutes / 60 })
    : t('offer.minutes', { minutes });
}
