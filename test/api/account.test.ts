import { expect, test } from 'vitest';
import { freshMarket } from '../support/api-test';
import { ask, emptyReturn, REPAIR } from '../support/requests';

const market = freshMarket();
const MARK = 'Zzleaver';

async function tablesHolding(...traces) {
  const tables = await market.sql(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')",
  );
  const holding = [];
  for (const { name } of tables) {
    const rows = await market.sql(
      `select from ${name} as row where row::text ilike any($1)`,
      traces.map((trace) => `%${trace}%`),
    );
    if (rows.length > 0) holding.push(name);
  }
  return holding.sort();
}

/** Someone who has used every feature, with a mark in all that they wrote. */
async function busyUser(other, moderator) {
  const user = await market.connect(await market.member({ displayName: MARK }));
  await user.updateMe({ body: { avatarUrl: await user.upload() } });
  await user.upload();
  await user.updateProvider({
    body: { kinds: ['repair'], basePoint: { lat: 24.1234, lng: 46.5 } },
  });
  await Promise.all([
    other.follow({ userId: user.id }),
    user.follow({ userId: other.id }),
    user.block({ userId: moderator.id }),
  ]);

  const [listing, sold] = [
    await user.post({ title: MARK }),
    await user.post({ title: MARK, priceSar: 500 }),
  ];
  await user.closeListing({ id: sold.id, body: {} });
  await other.saveListing({ listingId: listing.id });
  const chat = await other.openConversation({ body: { listingId: listing.id } });
  const { message } = await other.send(chat.id, 'كم السعر؟');
  await user.send(chat.id, MARK, { imageUrl: await user.upload() });

  const request = await ask(market, user, { ...REPAIR, note: MARK, photoUrl: await user.upload() });
  await other.makeOffer({ id: request.id, body: {} });
  const { id } = await ask(market, other, REPAIR);
  await other.acceptOffer({
    id,
    responseId: (await user.makeOffer({ id, body: { note: MARK } })).id,
  });

  await user.rate({ id: other.id, body: { stars: 5, comment: MARK } });
  await other.rate({ id: user.id, body: { stars: 4 } });
  await user.postTrip({ body: emptyReturn(market) });
  await Promise.all([
    user.saveSearch({ body: { q: MARK } }),
    other.saveSearch({ body: { sellerId: user.id } }),
  ]);

  await user.report({
    body: { targetType: 'message', targetId: message.id, reason: 'spam', note: MARK },
  });
  await other.report({ body: { targetType: 'user', targetId: user.id, reason: 'spam' } });
  for (const targetId of [message.id, user.id]) await moderator.decide(targetId, 'dismiss');
  return {
    user,
    chat,
    traces: [MARK, user.id, user.phone.slice(4), listing.id, sold.id, request.id, '24.1234'],
  };
}

test('a deleted account leaves nothing in any table or file but its line in the ledger', async () => {
  const other = await market.connect(await market.member());
  const { user, chat, traces } = await busyUser(other, await market.moderator());
  expect((await tablesHolding(...traces)).length).toBeGreaterThan(15);

  await user.deleteAccount();
  await market.jobsDone();
  expect([await tablesHolding(...traces), await market.storedFiles()]).toEqual([[], []]);
  expect(await market.sql('select amount_sar, seller_id from commissions')).toEqual([
    { amount_sar: '5.00', seller_id: null },
  ]);
  await expect.poll(() => user.socket.connected).toBe(false);

  expect(await other.getConversation(chat)).toMatchObject({
    other: null,
    listing: null,
    lastMessage: { text: 'كم السعر؟' },
  });
  expect(await other.send(chat.id, 'وينك؟')).toMatchObject({ ok: false });
  expect([await other.getBadges(), (await other.listCategories()).items[0]]).toMatchObject([
    { chats: 0 },
    { activeCount: 0 },
  ]);
});

test("the copy of one's data has one's own, and nobody else's", async () => {
  const other = await market.connect(await market.member());
  const { user } = await busyUser(other, await market.moderator());
  const copy = await user.exportAccount();
  expect(copy).toMatchObject({
    profile: { phone: user.phone },
    messages: [{ text: MARK }],
    requests: [{ note: MARK }],
    commissions: [{ amountSar: '5.00' }],
  });
  expect((await fetch(copy.photos[0].url)).status).toBe(200);
  expect(JSON.stringify(copy)).not.toMatch(new RegExp(`كم السعر|${other.phone.slice(4)}`));
});

test('evidence on an open report stays until it is decided, and then goes too', async () => {
  const user = await market.member({ displayName: MARK });
  const listing = await user.post({ title: MARK });
  await market.reportBy(1, 'listing', listing.id);
  await user.deleteAccount();
  await market.jobsDone();
  expect(await tablesHolding(MARK)).toEqual(['public.cases', 'public.reports']);
  expect(await market.storedFiles()).toHaveLength(2);

  await (await market.moderator()).decide(listing.id, 'hide');
  await market.jobsDone();
  expect([await tablesHolding(MARK, user.id, listing.id), await market.storedFiles()]).toEqual([
    [],
    [],
  ]);
});

test('a debt and a suspension return on signing up again', async () => {
  const { seller, id } = await market.deal();
  await market.reportBy(1, 'user', seller.id);
  await (await market.moderator()).decide(seller.id, 'suspend', 'احتيال');
  await seller.deleteAccount();

  const again = await market.signIn({ phone: seller.phone });
  expect(await again.getMe()).toMatchObject({ status: 'suspended', suspensionReason: 'احتيال' });
  await again.updateMe({ body: { displayName: 'اسم جديد', city: 'abha', acceptTerms: true } });
  expect(await again.payCommission({ id })).toMatchObject({ amountSar: '1200.00' });
});
