import { OfferInput, RequestInput, type TypedRequest } from '@qaris/contract';
import { DAY, later, MINUTE, riyadhDay } from '@qaris/market';
import type * as z from 'zod';
import type { DevApp } from '../dev-app';
import type { SampleAccountKey } from './accounts';
import type { UserIds } from './sample-ids';

type SampleRequest = TypedRequest & {
  owner: SampleAccountKey;
  minutesAgo: number;
  offers?: Partial<Record<SampleAccountKey, z.input<typeof OfferInput>>>;
};

const inDays = (days: number): string => riyadhDay(later(new Date().toISOString(), days * DAY));

const SAMPLE_REQUESTS: SampleRequest[] = [
  {
    owner: 'fishTrader',
    minutesAgo: 600,
    type: 'transport',
    tempClass: 'chilled',
    originCity: 'jazan',
    destination: 'jeddah',
    pickupDate: inDays(2),
    tons: 3,
    cargo: 'سمك طازج',
  },
  {
    owner: 'coldStore',
    minutesAgo: 240,
    type: 'part',
    originCity: 'dammam',
    note: 'مروحة مكثّف 24 فولت',
    unitBrand: 'كارير',
    offers: { partsShop: { priceSar: 420, note: 'أصلية ومتوفرة في المحل.' } },
  },
  {
    owner: 'dateFarm',
    minutesAgo: 130,
    type: 'transport',
    tempClass: 'chilled',
    originCity: 'riyadh',
    destination: 'buraydah',
    pickupDate: inDays(2),
    tons: 8,
    cargo: 'تمور سكري',
    lat: 24.5603,
    lng: 46.8412,
  },
  {
    owner: 'distributor',
    minutesAgo: 45,
    type: 'transport',
    tempClass: 'frozen',
    originCity: 'riyadh',
    destination: 'dammam',
    pickupDate: inDays(1),
    tons: 4,
    cargo: 'دواجن مجمدة',
    note: 'التحميل من السلي الساعة 6 الصبح.',
    offers: {
      driver: { priceSar: 1400, note: 'دينا 5 طن، والحرارة مسجّلة طول الطريق.' },
      fleet: { priceSar: 1250, arrivalMinutes: 60 },
    },
  },
  {
    owner: 'haulier',
    minutesAgo: 18,
    type: 'repair',
    note: 'ما يبرّد، يفصل',
    lat: 21.4312,
    lng: 40.5127,
    isLoaded: true,
    unitBrand: 'ثيرمو كينج',
    alarmCode: '10',
    offers: {
      workshop: {
        priceSar: 350,
        arrivalMinutes: 30,
        note: 'السعر للكشف والوصول، والقطع على حسب العطل.',
      },
    },
  },
];

export async function addRequests({ services, clock }: DevApp, userIds: UserIds): Promise<void> {
  for (const request of SAMPLE_REQUESTS) {
    clock.shift = -request.minutesAgo * MINUTE;
    const id = await services.requests.post(userIds[request.owner], RequestInput.parse(request));
    await services.dispatch.tellProviders(id);
    for (const [provider, offer] of Object.entries(request.offers ?? {})) {
      clock.shift += 6 * MINUTE;
      await services.offers.make(
        userIds[provider as SampleAccountKey],
        id,
        OfferInput.parse(offer),
      );
    }
  }
}
