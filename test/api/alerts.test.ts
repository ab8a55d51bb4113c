import { expect, test } from 'vitest';
import { refusalsAmong } from '../support/api-client';
import { freshMarket, ids } from '../support/api-test';

const market = freshMarket();

async function told(person) {
  await market.jobsDone();
  return (await person.listNotifications()).items.map(({ type }) => type);
}

test('a saved search hears of exactly the listings that it finds', async () => {
  const searches = [
    {},
    { q: 'isuzu براد' },
    { category: 'rent', ratePeriod: 'month' },
    { city: 'jeddah' },
    { make: 'ايزوزو', minYear: 2020 },
    { maxPrice: 9000 },
    { reachesFrozen: true, minTons: 4 },
    { type: 'van' },
    { category: 'equipment', dealKind: 'rent' },
    { q: 'غواصة' },
  ];
  const watchers = await Promise.all(searches.map(() => market.member()));
  await Promise.all(
    watchers.map((watcher, index) => watcher.saveSearch({ body: searches[index] })),
  );

  const seller = await market.member();
  await seller.post({
    categoryId: 'rent',
    title: 'دينا ثلاجة',
    priceSar: 9000,
    ratePeriod: 'month',
    specs: { make: 'اسوزو', year: 2021, capacityTons: 4, unitTempMinC: -20 },
  });
  await seller.post({ type: 'van', city: 'jeddah', specs: { make: 'Isuzu', year: 2015 } });
  await seller.post({ categoryId: 'equipment', priceSar: 12_000 });
  await market.jobsDone();

  for (const watcher of watchers) {
    const [{ filters }] = (await watcher.listSavedSearches()).items;
    const heardOf = (await watcher.listNotifications()).items.map(({ refId }) => refId);
    expect(heardOf.sort(), JSON.stringify(filters)).toEqual(
      ids(await watcher.searchListings({ query: filters })).sort(),
    );
  }
});

test('a listing notifies once, and never its owner, a blocker or someone who turned it off', async () => {
  const [seller, eager, follower, blocker, quiet] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => market.member()),
  );
  for (const person of [seller, eager, follower, blocker, quiet])
    await person.saveSearch({ body: { city: 'riyadh' } });
  await eager.saveSearch({ body: { category: 'sale' } });
  await follower.follow({ userId: seller.id });
  await blocker.block({ userId: seller.id });
  await quiet.setMuted({ body: { types: ['saved_search'] } });

  await seller.post();
  expect(await Promise.all([seller, eager, follower, blocker, quiet].map(told))).toEqual([
    [],
    ['saved_search'],
    ['followed_post'],
    [],
    [],
  ]);
});

test('twenty searches can be saved, and the same one counts once', async () => {
  const user = await market.member();
  const save = (n) => user.saveSearch({ body: { minPrice: n + 1, q: '' } });
  expect((await save(0)).id).toBe((await save(0)).id);
  expect(await refusalsAmong(Array.from({ length: 21 }, (_, n) => save(n)))).toEqual(['list_full']);
});

test("only a real drop in a favourite's price notifies, and not again until that is read", async () => {
  const [seller, buyer] = [await market.member(), await market.member()];
  const { id } = await seller.post({ categoryId: 'rent', priceSar: 9000, ratePeriod: 'month' });
  await buyer.saveListing({ listingId: id });
  const after = (body) => seller.editListing({ id, body }).then(() => told(buyer));

  for (const body of [
    { priceSar: 9500 },
    { priceSar: 400, ratePeriod: 'day' },
    { title: 'عنوان آخر' },
  ])
    expect(await after(body)).toEqual([]);
  for (const priceSar of [380, 350]) expect(await after({ priceSar })).toEqual(['price_drop']);
  await buyer.readAllNotifications();
  expect(await after({ priceSar: 300 })).toHaveLength(2);
});

test('a muted message still arrives, with no notification', async () => {
  const { id, buyer, seller } = await market.chat();
  await seller.setMuted({ body: { types: ['message'] } });
  await buyer.send(id, 'مرحبا');
  expect([await seller.getBadges(), seller.heard('notification:new')]).toEqual([
    { notifications: 0, chats: 1 },
    [],
  ]);
});
