import { CATEGORY_IDS } from '@qaris/market';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { refusalsAmong } from '../support/api-client';
import { freshMarket, ids } from '../support/api-test';

const market = freshMarket();
const find = (query) => market.guest.searchListings({ query });
const prices = async (query) =>
  (await find(query)).items.map(({ priceSar }) => priceSar && Number(priceSar));

test('prices filter and sort, and "no price" is last both ways or left out', async () => {
  const owner = await market.member();
  for (const priceSar of [500, null, 900, 300]) await owner.post({ priceSar });
  await owner.post({ priceSar: 600, city: 'jeddah' });

  expect(await prices({ sort: 'price_asc' })).toEqual([300, 500, 600, 900, null]);
  expect(await prices({ sort: 'price_desc' })).toEqual([900, 600, 500, 300, null]);
  expect(await prices({ city: 'riyadh', minPrice: '٤٠٠', maxPrice: 800 })).toEqual([500]);
  expect(await prices({ maxPrice: 500 })).toEqual([300, 500]);
  expect(await prices({ minPrice: 0, sort: 'price_asc' })).toEqual([300, 500, 600, 900]);
  expect(await prices({ minPrice: 500, maxPrice: 600, sort: 'price_asc' })).toEqual([500, 600]);
  await expect(find({ minPrice: 900, maxPrice: 100 })).rejects.toMatchObject({
    fields: { minPrice: 'min_above_max' },
  });
});

test('each filter narrows the list', async () => {
  const [owner, other] = [await market.member(), await market.member()];
  const dyna = await owner.post({
    categoryId: 'rent',
    type: 'dyna',
    ratePeriod: 'month',
    specs: { make: 'ايزوزو', year: 2021, capacityTons: 4.5, unitTempMinC: -18 },
  });
  const van = await owner.post({
    type: 'van',
    specs: { make: 'Toyota', year: 2015, capacityTons: 1, unitTempMinC: 0 },
  });
  const unit = await other.post({ categoryId: 'equipment', dealKind: 'rent' });

  for (const [query, expected] of [
    [{ category: 'rent' }, [dyna]],
    [{ type: 'van' }, [van]],
    [{ make: 'ISUZU' }, [dyna]],
    [{ make: 'تيوتا' }, [van]],
    [{ minYear: 2021 }, [dyna]],
    [{ maxYear: 2020 }, [van]],
    [{ minTons: '4.5' }, [dyna]],
    [{ maxTons: 4 }, [van]],
    [{ reachesFrozen: true }, [dyna]],
    [{ reachesFrozen: false, q: '', city: '' }, [unit, van, dyna]],
    [{ ratePeriod: 'month' }, [dyna]],
    [{ category: 'equipment', dealKind: 'rent' }, [unit]],
    [{ category: 'equipment', dealKind: 'sale' }, []],
    [{ sellerId: other.id }, [unit]],
  ]) {
    expect(ids(await find(query)), JSON.stringify(query)).toEqual(ids({ items: expected }));
  }
});

test.each([{ sort: 'newest' }, { sort: 'price_asc' }, { sort: 'price_desc', q: 'شاحنة' }])(
  'scrolling %j never repeats or skips while others post and delete',
  async (query) => {
    const owner = await market.member();
    const photos = [await owner.upload()];
    for (let n = 0; n < 23; n++)
      await owner.post({ photos, priceSar: [null, 100, 100, 250][n % 4] });
    const before = ids(await find({ ...query, limit: 50 }));
    expect([...ids(await find(query)), ...ids(await find({ ...query, page: 2 }))]).toEqual(before);

    const seen = [];
    let cursor;
    do {
      const page = await find({ ...query, limit: 5, cursor });
      seen.push(...ids(page));
      cursor = page.nextCursor;
      await owner.post({ photos, priceSar: 100 });
      await owner.deleteListing({ id: seen.at(-1) });
    } while (cursor);
    expect(seen.filter((id) => before.includes(id))).toEqual(before);
  },
);

test('bad paging is refused by name', async () => {
  for (const [name, value] of [
    ['cursor', 'abc'],
    ['cursor', '1_2'],
    ['cursor', '9'.repeat(30)],
    ['limit', 51],
    ['page', 0],
    ['page', 1001],
  ]) {
    await expect(find({ [name]: value })).rejects.toMatchObject({
      status: 400,
      fields: { [name]: expect.any(String) },
    });
  }
});

test('every count equals what a guest finds, after any mix of simultaneous changes', async () => {
  const owners = [await market.member(), await market.member()];
  const listings = [];
  for (let n = 0; n < 8; n++)
    listings.push({ owner: owners[n % 2], id: (await owners[n % 2].post()).id });
  const changes = [
    ({ owner }, categoryId) => owner.post({ categoryId }),
    ({ owner, id }, categoryId) => owner.editListing({ id, body: { categoryId } }),
    ({ owner, id }) => owner.deleteListing({ id }),
    ...['hidden', 'closed', 'active'].map(
      (status) =>
        ({ id }) =>
          market.sql(
            "update listings set status = $2 where id = $1 and status <> 'deleted'",
            id,
            status,
          ),
    ),
    ...['suspended', 'active', 'active'].map(
      (status) =>
        ({ owner }) =>
          market.sql('update users set status = $2 where id = $1', owner.id, status),
    ),
  ];
  const step = fc.tuple(
    fc.constantFrom(...changes),
    fc.constantFrom(...listings),
    fc.constantFrom('sale', 'rent', 'parts'),
  );

  for (const round of fc.sample(fc.array(step, { minLength: 4, maxLength: 4 }), {
    seed: 7,
    numRuns: 15,
  })) {
    const refusals = await refusalsAmong(
      round.map(([change, listing, categoryId]) => change(listing, categoryId)),
    );
    expect(refusals.filter((code) => code !== 'suspended' && code !== 'not_found')).toEqual([]);
    const found = await Promise.all(
      CATEGORY_IDS.map(async (category) => (await find({ category, limit: 50 })).items.length),
    );
    expect(
      (await market.guest.listCategories()).items.map(({ activeCount }) => activeCount),
    ).toEqual(found);
  }
});
