import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { waitUntil } from './programs';

/** The load outruns the daily limits. Skipping locked rows rules out a deadlock with the servers. */
function resetDailyQuotas(market) {
  return market.sql(
    'delete from daily_quotas where key in (select key from daily_quotas for update skip locked)',
  );
}

/** A seller and a follower who post, chat and pay without pause, retrying as the app does. */
export async function startTrading(market) {
  const { id: conversationId, listing, buyer, seller } = await market.chat();
  await buyer.follow({ userId: seller.id });
  const socket = io(market.url, {
    auth: { token: buyer.token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const acknowledged = { listings: [], messages: [], payments: [] };

  async function postAndPay() {
    const draftId = randomUUID();
    const { id } = await waitUntil(() =>
      seller.post({ draftId, categoryId: 'parts', priceSar: 700 }),
    );
    if (acknowledged.listings.push(id) % 3 !== 0) return;

    await resetDailyQuotas(market);
    const commission = await waitUntil(async () => {
      const { items } = await seller.listCommissions();
      return (
        items.find(({ listingId }) => listingId === id) ?? seller.closeListing({ id, body: {} })
      );
    });
    market.gateway.pay((await waitUntil(() => seller.payCommission(commission))).checkoutUrl);
    acknowledged.payments.push(commission.id);
    // Sometimes the answer never comes, and then only the servers' own polling can find the payment.
    await seller.checkCommission(commission).catch(() => undefined);
  }

  async function chat() {
    const message = { conversationId, clientId: randomUUID(), text: 'كم آخر؟' };
    await waitUntil(async () => {
      const reply = await socket.connect().timeout(2000).emitWithAck('message:send', message);
      if (!reply.ok) throw new Error(reply.code);
      acknowledged.messages.push(reply.message.id);
    });
  }

  let isTrading = true;
  const loops = [postAndPay, chat].map(async (step) => {
    while (isTrading) await step();
  });
  return async function finish() {
    isTrading = false;
    await Promise.all(loops);
    socket.disconnect();
    return { ...acknowledged, buyer, seller, conversationId, firstListing: listing };
  };
}
