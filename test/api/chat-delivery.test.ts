import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { sendMessage } from '@/features/chat/api/send-message';
import { mergeMessages } from '@/features/chat/model/merge-messages';
import { Outbox } from '@/features/chat/model/outbox';
import { openSocket } from '@/shared/realtime/socket';
import { sharedMarket } from '../support/api-test';

const market = sharedMarket();
const EACH_WAY = 500;

/** The app's own outbox, socket and merging, wired as the app wires them, on a link that loses things. */
function flakyPhone(person, conversationId) {
  const socket = openSocket(market.url, person.token);
  onTestFinished(() => void socket.disconnect().off());
  const store = createStore(() => ({ pending: [] }));
  const phone = { socket, store, live: [], fetched: [], lostAcks: 0 };

  let acks = 0;
  const lossy = Object.create(socket);
  lossy.timeout = (wait) => ({
    async emitWithAck(...args) {
      const reply = await socket.timeout(wait).emitWithAck(...args);
      if (++acks % 7 !== 0) return reply;
      phone.lostAcks++;
      throw new Error('The acknowledgement was lost.');
    },
  });

  const outbox = new Outbox(
    store,
    (pending) => sendMessage(lossy, pending),
    (message) => phone.live.push(message),
  );
  socket.on('message:new', (message) => outbox.settle(message));
  let latestFetch;
  socket.on('connect', () => {
    outbox.resume();
    const fetching = (latestFetch = wholeHistory(person, conversationId));
    fetching.then(
      (messages) => fetching === latestFetch && (phone.fetched = messages),
      () => undefined,
    );
  });

  phone.write = (text) => outbox.add({ conversationId, clientId: randomUUID(), text });
  phone.shown = () =>
    mergeMessages(phone.fetched, phone.live)
      .map(({ text }) => text)
      .reverse();
  return phone;
}

async function wholeHistory(person, id, cursor?) {
  const { items, nextCursor } = await person.listMessages({ id, query: { limit: 50, cursor } });
  return nextCursor ? [...items, ...(await wholeHistory(person, id, nextCursor))] : items;
}

test(
  '1,000 messages show once, in one order, through lost acknowledgements, cuts and restarts',
  { timeout: 180_000 },
  async () => {
    const { id, buyer, seller } = await market.chat();
    const phones = { buyer: flakyPhone(buyer, id), seller: flakyPhone(seller, id) };
    const numbered = (side) => Array.from({ length: EACH_WAY }, (_, n) => `${side} ${n}`);
    for (const [side, phone] of Object.entries(phones)) numbered(side).forEach(phone.write);

    const unsent = () =>
      Object.values(phones).reduce((sum, { store }) => sum + store.getState().pending.length, 0);
    for (let fault = 1; fault <= 9; fault++) {
      while (unsent() > 2 * EACH_WAY - fault * 100) await sleep(2);
      if (fault % 4 === 0) await market.stop().then(() => market.start());
      else phones[fault % 2 ? 'buyer' : 'seller'].socket.io.engine.transport.ws?.terminate();
    }

    await expect.poll(unsent, { timeout: 60_000 }).toBe(0);
    const stored = (await wholeHistory(buyer, id)).map(({ text }) => text).reverse();
    for (const [side, phone] of Object.entries(phones)) {
      expect(stored.filter((text) => text.startsWith(side))).toEqual(numbered(side));
      await expect.poll(phone.shown, { timeout: 30_000 }).toEqual(stored);
      expect(phone.lostAcks).toBeGreaterThan(50);
    }
  },
);
