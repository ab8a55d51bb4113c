import { PageQuery } from '@qaris/contract';
import { MINUTE } from '@qaris/market';
import type { DevApp } from '../dev-app';
import type { SampleAccountKey } from './accounts';
import type { UserIds } from './sample-ids';

interface SampleChat {
  buyer: SampleAccountKey;
  seller: SampleAccountKey;
  /** Which of the seller's listings, counting back from the newest. */
  listing: number;
  /** The buyer and the seller take turns. */
  lines: string[];
}

const SAMPLE_CHATS: SampleChat[] = [
  {
    buyer: 'distributor',
    seller: 'fleet',
    listing: 1,
    lines: [
      'السلام عليكم، الفان متاح من بداية الشهر؟',
      'وعليكم السلام، متاح. كم المدة اللي تحتاجها؟',
      'ستة شهور. السعر شامل الصيانة والتأمين؟',
      'شامل الاثنين، ولو تعطل نرسل لك بديل في نفس اليوم.',
    ],
  },
  {
    buyer: 'fleet',
    seller: 'partsShop',
    listing: 0,
    lines: ['عندكم تركيب في الرياض؟', 'نعم، الفني يوصلكم الأحد والأربعاء.'],
  },
  {
    buyer: 'fishTrader',
    seller: 'fleet',
    listing: 0,
    lines: ['الدينا عليها فحص جديد؟', 'إيه، الفحص قبل شهرين.', 'تمام. أقدر أشوفها بكرة العصر؟'],
  },
];

const FOLLOWS: [follower: SampleAccountKey, seller: SampleAccountKey][] = [
  ['distributor', 'fleet'],
  ['distributor', 'driver'],
  ['fleet', 'dealer'],
  ['driver', 'workshop'],
];

export async function addChats({ services, clock }: DevApp, userIds: UserIds): Promise<void> {
  const { catalogue, chat, favorites, follows, inbox } = services;
  for (const [follower, seller] of FOLLOWS) await follows.add(userIds[follower], userIds[seller]);

  for (const { buyer, seller, listing, lines } of SAMPLE_CHATS) {
    const listingId = (await catalogue.own(userIds[seller], PageQuery.parse({}))).items[listing]!
      .id;
    await favorites.add(userIds[buyer], listingId);
    const { id: conversationId } = await inbox.openAboutListing(userIds[buyer], listingId);
    for (const [index, text] of lines.entries()) {
      const senderId = userIds[index % 2 === 0 ? buyer : seller];
      clock.shift = (index - lines.length) * MINUTE;
      await chat.markRead(senderId, conversationId, index);
      await chat.send(senderId, { conversationId, text });
    }
  }
}
