import { expect, test } from 'vitest';
import { freshMarket, ids } from '../support/api-test';

const market = freshMarket();

test('a block hides each from the other and stops their chat, on open sockets too', async () => {
  const { id, listing, buyer, seller } = await market.chat();
  const sides = [
    [buyer, seller, listing],
    [seller, buyer, await buyer.post()],
  ];
  await market.jobsDone();
  for (const [me, other, theirs] of sides) {
    await me.follow({ userId: other.id });
    await me.saveListing({ listingId: theirs.id });
    await me.send(id, 'قبل الحظر');
  }

  await buyer.block({ userId: seller.id });
  for (const [me, other, theirs] of sides) {
    await expect
      .poll(() => me.heard('block:changed'))
      .toEqual([{ userId: other.id, isBlocked: true }]);
    expect(await me.send(id, 'بعد الحظر')).toMatchObject({ ok: false, code: 'blocked' });
    expect(await me.getConversation({ id })).toMatchObject({
      isBlocked: true,
      isBlockedByMe: me === buyer,
    });
    expect((await me.listMessages({ id })).items).toHaveLength(2);
    for (const query of [{}, { q: 'شاحنة' }])
      expect((await me.searchListings({ query })).items).toMatchObject([{ ownerId: me.id }]);
    for (const list of [me.listFavorites, me.listFollows, me.listNotifications])
      expect(ids(await list())).toEqual([]);
    expect(await me.getBadges()).toMatchObject({ notifications: 0 });
    await expect(me.getListing({ id: theirs.id })).rejects.toMatchObject({ status: 404 });
    await expect(me.follow({ userId: other.id })).rejects.toMatchObject({ status: 404 });
    expect((await me.listCategories()).items[0].activeCount).toBe(2);
  }
  expect([ids(await buyer.listBlocks()), ids(await seller.listBlocks())]).toEqual([
    [seller.id],
    [],
  ]);

  await buyer.unblock({ userId: seller.id });
  expect(await seller.send(id, 'رجعنا')).toMatchObject({ ok: true });
  expect(await buyer.getMarks()).toEqual({ favorites: [listing.id], follows: [] });
});

test("lifting one block leaves the other's standing", async () => {
  const { id, buyer, seller } = await market.chat();
  await Promise.all([buyer.block({ userId: seller.id }), seller.block({ userId: buyer.id })]);
  await buyer.unblock({ userId: seller.id });
  expect(await buyer.send(id, 'مرحبا')).toMatchObject({ code: 'blocked' });
  expect(buyer.heard('block:changed').at(-1)).toMatchObject({ isBlocked: true });
});
