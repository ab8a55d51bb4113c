import { ListingInput, type ReportInput } from '@qaris/contract';
import { HOUR } from '@qaris/market';
import type { DevApp } from '../dev-app';
import type { SampleAccountKey } from './accounts';
import { SAMPLE_LISTINGS } from './listings';
import { drawPicture } from './pictures';
import type { UserIds } from './sample-ids';

/** A seller who copies another's photo and asks for deposits, so that the console has work to show. */
export async function addReports({ services, clock }: DevApp, userIds: UserIds): Promise<void> {
  const { suspect, haulier } = userIds;
  clock.shift = -3 * HOUR;
  const photo = await services.media.upload(
    suspect,
    await drawPicture(SAMPLE_LISTINGS.at(-1)!.pictures[0]!),
  );
  const listingId = await services.listings.publish(
    suspect,
    ListingInput.parse({
      categoryId: 'sale',
      title: 'دينا 2023 بنص السعر لدواعي السفر',
      description: 'البيع لأول من يحوّل العربون. لا توجد معاينة.',
      priceSar: 39_000,
      city: 'jeddah',
      photos: [photo.url],
    }),
  );

  const { id: conversationId } = await services.inbox.openAboutListing(haulier, listingId);
  await services.chat.send(haulier, { conversationId, text: 'أبغى أشوفها قبل. وين موقعك؟' });
  const demand = await services.chat.send(suspect, {
    conversationId,
    text: 'حوّل 2000 عربون أول وبعدها أرسل الموقع.',
  });

  const reports: [SampleAccountKey, ReportInput][] = [
    [
      'haulier',
      {
        targetType: 'message',
        targetId: demand.id,
        reason: 'fraud',
        note: 'يطلب عربون قبل المعاينة.',
      },
    ],
    ['dealer', { targetType: 'user', targetId: suspect, reason: 'spam' }],
    [
      'fleet',
      { targetType: 'listing', targetId: listingId, reason: 'fraud', note: 'هذه صورة شاحنتنا.' },
    ],
    ['haulier', { targetType: 'listing', targetId: listingId, reason: 'fraud' }],
    [
      'driver',
      { targetType: 'listing', targetId: listingId, reason: 'other', note: 'السعر غير منطقي.' },
    ],
  ];
  for (const [reporter, report] of reports) await services.reports.file(userIds[reporter], report);
}
