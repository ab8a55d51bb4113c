import { RequestInput, TripInput } from '@qaris/contract';
import { DAY, later, riyadhDay } from '@qaris/market';
import type { DevApp } from '../dev-app';
import { SAMPLE_ACCOUNTS, type SampleAccountKey } from './accounts';
import type { UserIds } from './sample-ids';

const PAST_JOBS: [
  customer: SampleAccountKey,
  provider: SampleAccountKey,
  stars: number,
  comment: string,
][] = [
  ['distributor', 'fleet', 5, 'وصلت الحمولة في وقتها والحرارة ثابتة.'],
  ['dateFarm', 'fleet', 4, 'تعامل ممتاز، وتأخر التحميل قليلًا.'],
  ['distributor', 'driver', 5, 'أمين وملتزم بالمواعيد.'],
  ['driver', 'workshop', 5, 'وصلني على طريق الهدا خلال نص ساعة.'],
];

/** Ratings, earned as any are: through a request and an accepted offer. */
export async function addPastJobs({ services, clock }: DevApp, userIds: UserIds): Promise<void> {
  clock.shift = -40 * DAY;
  for (const [customer, provider, stars, comment] of PAST_JOBS) {
    clock.shift += 2 * DAY;
    const [ownerId, providerId] = [userIds[customer], userIds[provider]];
    const job = {
      type: provider === 'workshop' ? 'repair' : 'transport',
      note: 'مستعجل',
      tempClass: 'frozen',
      destination: 'jeddah',
      pickupDate: riyadhDay(clock.now()),
    };
    const id = await services.requests.post(
      ownerId,
      RequestInput.parse({ ...job, originCity: SAMPLE_ACCOUNTS[provider].city }),
    );
    await services.offers.accept(ownerId, id, (await services.offers.make(providerId, id, {})).id);
    await services.ratings.rate(ownerId, providerId, { stars, comment });
    await Promise.all(
      [ownerId, providerId].map((userId) => services.notifications.markRead(userId, {})),
    );
  }
}

export async function addTrade({ services, clock }: DevApp, userIds: UserIds): Promise<void> {
  clock.shift = 0;
  const day = riyadhDay(later(clock.now(), DAY));
  await services.trips.post(
    userIds.haulier,
    TripInput.parse({
      originCity: 'al-muzahimiyah',
      destination: 'dammam',
      day,
      tons: 12,
      tempClass: 'frozen',
    }),
  );
  await services.savedSearches.save(userIds.distributor, {
    category: 'rent',
    city: 'riyadh',
    reachesFrozen: true,
  });
  for (const seller of [userIds.fleet, userIds.workshop])
    await services.users.updateProfile(seller, { showsPhone: true });
}
