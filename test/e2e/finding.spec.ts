import { expect, test } from './support/fixtures';

test('acceptance check 1: empty start', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.sees('No listings yet');
  await phone.openTab('Categories');
  await expect(phone.cards).toHaveCount(7);
  await expect(phone.cards.getByText('0', { exact: true })).toHaveCount(7);
});

test('acceptance check 5: filters', async ({ market, openPhone }) => {
  const owner = await market.member();
  for (const priceSar of [300, 500, 900, null]) await owner.post({ priceSar });
  await owner.post({ priceSar: 600, city: 'jeddah' });

  const phone = await openPhone();
  await phone.tap('All cities');
  await phone.page.getByRole('button', { name: 'Riyadh', exact: true }).click();
  await phone.tap('Filters');
  await phone.fill({ 'Min price': '900', 'Max price': '800' });
  await phone.tap('Show results');
  await phone.sees('This is above the maximum');

  await phone.fill({ 'Min price': '400' });
  await phone.tap('Show results');
  await expect(phone.cards).toHaveText([/500 SAR/]);
  await phone.sees('open to offers are left out');
});

test('a search with no match can be reset', async ({ market, openPhone }) => {
  await (await market.member()).post();
  const phone = await openPhone();
  await phone.tap('Search');
  await phone.fill({ Search: 'submarine' });
  await phone.sees('No listings match');
  await phone.tap('Reset');
  await expect(phone.cards).toHaveCount(1);
  await expect(phone.field('Search')).toHaveValue('');
});

test('the feed loads more as it scrolls, and keeps few cards mounted', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const photos = [await owner.upload()];
  for (let n = 1; n <= 65; n++) await owner.post({ photos, title: `Truck number ${n}.` });

  const phone = await openPhone();
  await expect(phone.text('Truck number 65.')).toBeInViewport();
  await phone.scrollUntil('Truck number 1.');
  expect(await phone.cards.count()).toBeLessThan(30);
});

test('a listing shows its facts, the direct-deal notice and full-screen photos', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member({ displayName: 'Najd Fleet' });
  await owner.post({
    categoryId: 'rent',
    title: 'Reefer dyna',
    priceSar: 9000,
    ratePeriod: 'month',
    specs: { make: 'ايسوزي', mileageKm: 142_000, unitTempMinC: -18 },
    photos: [await owner.upload(), await owner.upload()],
  });

  const phone = await openPhone();
  await phone.tap('Trucks for rent');
  await phone.openCard('Reefer dyna');
  await phone.sees(
    'About 300 SAR a day',
    'Isuzu',
    '142,000 km',
    '-18 °C',
    'Najd Fleet',
    'arranged directly',
  );
  await phone.tap('Photo 1 of 2', 'Next photo');
  await phone.sees('Photo 2 of 2');
  await phone.tap('Close');
  await phone.seesNo('Photo 2 of 2');
});

test('the feed under a deep-linked screen loads only its first page', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const { id, photos } = await owner.post({ description: 'The linked truck' });
  for (let index = 0; index < 25; index++) await owner.post({ photos });

  const phone = await openPhone(undefined, { path: `/listing/${id}` });
  await phone.sees('The linked truck');
  await phone.page.waitForLoadState('networkidle');

  const urls = (await phone.page.requests()).map((request) => request.url());
  expect(urls.filter((url) => url.includes('cursor='))).toEqual([]);
});
