import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ids, sharedMarket } from '../support/api-test';

const market = sharedMarket();

test('a listing is read as it was typed, and shows nothing private of its owner', async () => {
  const owner = await market.member();
  const { id } = await owner.post({
    categoryId: 'rent',
    title: ' دينا   ثلاجة <b>2021</b> ',
    type: 'dyna',
    priceSar: '٩ آلاف',
    ratePeriod: 'month',
    specs: {
      make: 'اسوزو',
      year: '٢٠٢١',
      capacityTons: '4،5',
      unitTempMinC: '-18',
      withDriver: true,
      model: '',
    },
  });

  const listing = await market.guest.getListing({ id });
  expect(listing).toMatchObject({
    title: 'دينا ثلاجة <b>2021</b>',
    priceSar: '9000.00',
    dealKind: 'rent',
    status: 'active',
    description: '',
  });
  expect(listing.specs).toEqual({
    make: 'اسوزو',
    year: 2021,
    capacityTons: 4.5,
    unitTempMinC: -18,
    withDriver: true,
  });
  expect(listing.seller).toEqual({
    id: owner.id,
    displayName: 'أبو فهد',
    city: 'riyadh',
    avatarUrl: null,
    rating: null,
    mayBeRated: false,
    shownPhone: null,
    createdAt: expect.any(String),
  });
  expect(JSON.stringify(listing)).not.toContain(owner.phone.slice(4));
});

test.each([
  [{ title: 'دينا' }, { title: 'too_short' }],
  [
    { title: 'x'.repeat(81), description: 'x'.repeat(2001) },
    { title: 'too_long', description: 'too_long' },
  ],
  [{ categoryId: 'boats' }, { categoryId: 'invalid' }],
  [{ photos: [] }, { photos: 'required' }],
  [{ photos: Array(11).fill('x') }, { photos: 'too_many' }],
  [{ priceSar: '45.000' }, { priceSar: 'ambiguous_number' }],
  [{ categoryId: 'rent', priceSar: 500 }, { ratePeriod: 'required' }],
  [
    { ratePeriod: 'day', type: 'compressor' },
    { ratePeriod: 'not_for_category', type: 'not_for_category' },
  ],
  [{ specs: { withDriver: true } }, { 'specs.withDriver': 'not_for_category' }],
  [{ specs: { year: 1800 } }, { 'specs.year': 'out_of_range' }],
  [
    { categoryId: 'transport', cargoType: 'دواجن', route: '  ', city: '' },
    { route: 'required', city: 'required' },
  ],
])('%j is refused', async (fields, errors) => {
  const owner = await market.member();
  const refusal = await owner.post(fields).catch((error) => error);
  expect([refusal.status, refusal.fields]).toEqual([400, errors]);
});

test('a draft makes one listing, with what it said last', async () => {
  const owner = await market.member();
  const draft = { draftId: randomUUID(), photos: [await owner.upload()] };
  await Promise.all([1, 2, 3, 4].map(() => owner.post(draft)));
  await owner.post({ ...draft, priceSar: 70_000 });
  expect((await owner.listOwnListings()).items).toMatchObject([{ priceSar: '70000.00' }]);
});

test('an edit changes only what it names, and does not lift the listing', async () => {
  const owner = await market.member();
  const older = await owner.post({
    priceSar: 100,
    description: 'نظيفة',
    specs: { year: 2020 },
    photos: [await owner.upload(), await owner.upload()],
  });
  const newer = await owner.post();

  const photos = older.photos.toReversed();
  const edited = await owner.editListing({
    id: older.id,
    body: { title: 'عنوان مختلف', priceSar: null, photos },
  });
  expect(edited).toMatchObject({
    id: older.id,
    title: 'عنوان مختلف',
    priceSar: null,
    description: 'نظيفة',
    specs: { year: 2020 },
    photos,
    createdAt: older.createdAt,
  });
  expect(ids(await market.guest.searchListings({ query: { limit: 2 } }))).toEqual([
    newer.id,
    older.id,
  ]);
  expect(ids(await market.guest.searchListings({ query: { q: 'مختلف' } }))).toEqual([older.id]);
});

test('a change of category drops what no longer fits, and asks for what the new one needs', async () => {
  const owner = await market.member();
  const { id } = await owner.post({
    categoryId: 'rent',
    priceSar: 500,
    ratePeriod: 'day',
    specs: { year: 2020, withDriver: true },
  });
  await expect(owner.editListing({ id, body: { categoryId: 'transport' } })).rejects.toMatchObject({
    fields: { route: 'required' },
  });

  const { dealKind, ratePeriod, specs } = await owner.editListing({
    id,
    body: { categoryId: 'sale' },
  });
  expect([dealKind, ratePeriod, specs]).toEqual(['sale', null, { year: 2020 }]);
});

test('only the owner edits or deletes, and a deleted listing is gone for everyone', async () => {
  const [owner, stranger] = [await market.member(), await market.member()];
  const { id } = await owner.post();
  await expect(stranger.editListing({ id, body: { title: 'صارت لي' } })).rejects.toMatchObject({
    status: 403,
  });
  await expect(stranger.deleteListing({ id })).rejects.toMatchObject({ status: 403 });
  await expect(market.guest.deleteListing({ id })).rejects.toMatchObject({ status: 401 });

  await owner.deleteListing({ id });
  await expect(owner.getListing({ id })).rejects.toMatchObject({ status: 404 });
  expect(ids(await owner.listOwnListings())).toEqual([]);
});

test('a hidden listing shows only to its owner, and an edit leaves it hidden', async () => {
  const owner = await market.member();
  const { id } = await owner.post();
  await market.sql("update listings set status = 'hidden' where id = $1", id);

  expect(await owner.editListing({ id, body: { title: 'محاولة ثانية' } })).toMatchObject({
    status: 'hidden',
  });
  await expect(market.guest.getListing({ id })).rejects.toMatchObject({ status: 404 });
  expect(ids(await owner.listOwnListings({ query: { status: 'hidden' } }))).toEqual([id]);
  expect(ids(await owner.listOwnListings({ query: { status: 'active' } }))).toEqual([]);
});
