import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ids, sharedMarket } from '../support/api-test';

const market = sharedMarket();
const texts = (messages) => messages.map(({ text }) => text);

test('a pair has one conversation about a listing, which reaches the inbox with its first message', async () => {
  const [seller, buyer] = [await market.member(), await market.member()];
  const body = { listingId: (await seller.post()).id };
  const opened = await Promise.all([1, 2, 3].map(() => buyer.openConversation({ body })));
  expect(new Set(ids({ items: opened })).size).toBe(1);
  expect(opened[0].memberIds.sort()).toEqual([buyer.id, seller.id].sort());
  expect(ids(await seller.listConversations())).toEqual([]);
  await expect(seller.openConversation({ body })).rejects.toMatchObject({ code: 'own_content' });

  await (await market.connect(buyer)).send(opened[0].id, 'موجودة؟');
  expect((await seller.listConversations()).items).toMatchObject([
    {
      other: { id: buyer.id },
      listing: { id: body.listingId },
      lastMessage: { text: 'موجودة؟' },
      unreadCount: 1,
    },
  ]);
});

test('messages sent in a burst arrive in order, with one unread notification, until they are read', async () => {
  const { id, buyer, seller } = await market.chat();
  const sent = Array.from({ length: 25 }, (_, n) => `رسالة ${n}`);
  await Promise.all(sent.map((text) => buyer.send(id, text)));
  await expect.poll(() => texts(seller.heard('message:new'))).toEqual(sent);

  const first = await seller.listMessages({ id });
  const rest = await seller.listMessages({ id, query: { cursor: first.nextCursor } });
  expect(texts([...first.items, ...rest.items])).toEqual(sent.toReversed());
  expect((await seller.listNotifications()).items).toEqual([
    seller.heard('notification:new').at(-1),
  ]);
  expect(await seller.getBadges()).toEqual({ notifications: 1, chats: 1 });

  await seller.markRead({ id, body: { seq: 20 } });
  expect(await seller.getConversation({ id })).toMatchObject({ unreadCount: 5 });
  await seller.markRead({ id, body: { seq: 999 } });
  await seller.markRead({ id, body: { seq: 3 } });
  expect(await seller.getBadges()).toEqual({ notifications: 0, chats: 0 });
  expect(await buyer.getConversation({ id })).toMatchObject({ otherReadSeq: 25, unreadCount: 0 });
  await expect
    .poll(() => buyer.heard('conversation:read').map(({ seq }) => seq))
    .toEqual([20, 25, 25]);
});

test('a resend is stored once, even from several sockets at the same moment', async () => {
  const { id, buyer } = await market.chat();
  const sockets = await Promise.all([1, 2, 3, 4].map(() => market.connect(buyer)));
  const clientId = randomUUID();
  const replies = await Promise.all(sockets.map(({ send }) => send(id, 'مرة واحدة', { clientId })));
  expect(new Set(replies.map(({ message }) => message.id)).size).toBe(1);
  expect((await buyer.send(id, 'التالية')).message.seq).toBe(2);
});

test('a bad message is refused by field, and the socket goes on', async () => {
  const { id, buyer, seller } = await market.chat();
  expect(await buyer.send(id, '  ')).toMatchObject({ ok: false, fields: { text: 'required' } });
  expect(await buyer.send(id, 'x'.repeat(2001))).toMatchObject({ fields: { text: 'too_long' } });
  expect(await buyer.send(id, null, { imageUrl: await seller.upload() })).toMatchObject({
    fields: { imageUrl: 'unknown_upload' },
  });
  expect(await buyer.socket.emitWithAck('message:send')).toMatchObject({ code: 'invalid_input' });
  expect(await buyer.send(id, 'ع'.repeat(2000))).toMatchObject({ ok: true, message: { seq: 1 } });
});

test('a non-member can neither join, read nor send, nor open an image', async () => {
  const { id, buyer, seller } = await market.chat();
  const stranger = await market.connect(await market.member());
  expect(await stranger.join(id)).toMatchObject({ ok: false, code: 'not_found' });
  expect(await stranger.send(id, 'مرحبا')).toMatchObject({ ok: false, code: 'not_found' });
  for (const call of [stranger.getConversation, stranger.listMessages])
    await expect(call({ id })).rejects.toMatchObject({ status: 404 });
  await expect(stranger.markRead({ id, body: { seq: 1 } })).rejects.toMatchObject({ status: 404 });

  await buyer.send(id, null, { imageUrl: await buyer.upload() });
  const [{ imageUrl }] = (await seller.listMessages({ id })).items;
  expect((await fetch(imageUrl)).status).toBe(200);
  expect(
    (
      await fetch(imageUrl.split('?')[0], {
        headers: { authorization: `Bearer ${stranger.token}` },
      })
    ).status,
  ).toBe(404);
  expect(await seller.join(id)).toEqual({ ok: true, lastSeq: 1 });
  expect(stranger.heard('message:new')).toEqual([]);
});

test('a socket needs a live token, and signing out drops it', async () => {
  await expect(market.connect({ token: 'made-up' })).rejects.toThrow('signed_out');
  const user = await market.connect(await market.member());
  await user.signOut();
  await expect.poll(() => user.socket.connected).toBe(false);
});

test('a deleted listing leaves a placeholder, and its chat goes on', async () => {
  const { id, listing, buyer, seller } = await market.chat();
  await seller.deleteListing({ id: listing.id });
  expect(await buyer.getConversation({ id })).toMatchObject({ listing: null });
  expect(await buyer.send(id, 'انباعت؟')).toMatchObject({ ok: true });
});
