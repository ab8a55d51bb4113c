import { DAY } from '@qaris/market';
import { cameraPhoto, clearPng, inspectPhoto } from '../support/photos';
import { expect, test } from './support/fixtures';

async function startDraft(phone, category, ...colours) {
  await phone.tap('Post a listing');
  await phone.openCard(category);
  if (colours.length === 0) return;
  await phone.pickPhotos(...colours);
  await expect(phone.control(`Photo 1 of ${Math.min(colours.length, 10)}`)).toBeVisible();
}

async function publishedPhotos(owner) {
  const [{ id }] = (await owner.listOwnListings()).items;
  return Promise.all((await owner.getListing({ id })).photos.map(inspectPhoto));
}

test('acceptance check 2: post a rental truck', async ({ market, openPhone }) => {
  await (await market.member()).post({ title: 'An older listing' });
  const phone = await openPhone(await market.member({ city: 'jeddah' }));
  await startDraft(phone, 'Trucks for rent', 'red', 'lime', 'blue');
  await phone.tap('Next');
  await phone.fill({ Title: 'Reefer dyna with driver', Price: '500' });
  await phone.choose('Daily');
  await phone.pickCity('Riyadh');
  await phone.tap('Next', 'Publish');
  await phone.sees('My listings', 'Your listing is live');

  await phone.tap('Back');
  await expect(phone.cards).toHaveCount(2);
  const posted = phone.control('Reefer dyna', 'link');
  await expect(posted).toHaveText(/3.*500 SAR.*a day.*Riyadh/);
  expect((await posted.boundingBox()).y).toBeLessThan(
    (await phone.control('An older', 'link').boundingBox()).y,
  );
  await phone.openTab('Categories');
  await expect(
    phone.control('Trucks for rent', 'link').getByText('1', { exact: true }),
  ).toBeVisible();
});

test('acceptance check 3: transport fields', async ({ market, openPhone }) => {
  const phone = await openPhone(await market.member());
  await startDraft(phone, 'Transport requests', 'red');
  await phone.tap('Next');
  await phone.fill({ Title: 'Weekly poultry run', 'Cargo type': 'Frozen poultry' });
  await phone.tap('Next');
  await expect(phone.field('Route')).toHaveAttribute('aria-invalid', 'true');
  await phone.sees('This is required');
  await expect(phone.control('Publish')).toHaveCount(0);

  await phone.fill({ Route: 'Riyadh - Jeddah' });
  await phone.tap('Next', 'Publish');
  await phone.openCard('Weekly poultry run');
  await phone.sees('Frozen poultry', /^Jeddah$/);
});

test('a camera photo, a PNG, Arabic digits and a misspelt make are found from another account', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const phone = await openPhone(owner);
  await startDraft(phone, 'Trucks for sale');
  await phone.pickFiles([
    { name: 'IMG_0042.JPG', mimeType: 'image/jpeg', buffer: await cameraPhoto() },
    { name: 'logo.png', mimeType: 'image/png', buffer: await clearPng() },
  ]);
  await expect(phone.control('Photo 2 of 2')).toBeVisible();
  await phone.tap('Next');
  await phone.fill({
    Title: 'دينة ثلاجه نظيفة',
    Price: '45.000',
    Make: 'اسوزو',
    'Lowest temperature': '١٨',
  });
  await phone.tap('Above or below zero', 'Next');
  await phone.sees('can be read in two ways');
  await phone.fill({ Price: '٤٥٬٠٠٠' });
  await phone.sees('= 45,000 SAR');
  await phone.tap('Next', 'Publish');
  await phone.sees('Your listing is live');
  expect(await publishedPhotos(owner)).toMatchObject([
    { width: 1200, height: 1600, corner: '#f00' },
    { width: 900, corner: '#fff' },
  ]);

  const buyer = await openPhone(await market.member());
  await buyer.tap('Search');
  await buyer.fill({ Search: 'Isuzu reefer' });
  await buyer.tap('Filters', 'Isuzu');
  await buyer.control('Reaches -18', 'switch').click();
  await buyer.tap('Show results');
  await expect(buyer.control('Remove Isuzu')).toBeVisible();
  await expect(buyer.cards).toHaveText([/-18\s°C.*45,000 SAR/]);
});

test('a file that is no image is refused, and the draft outlasts that, a restart and its uploads', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const phone = await openPhone(owner);
  await startDraft(phone, 'Spare parts', 'blue');
  await phone.tap('Next');
  await phone.fill({ Title: 'Carrier compressor' });
  await phone.tap('Previous');
  for (const [name, mimeType] of [
    ['invoice.pdf', 'application/pdf'],
    ['renamed.jpg', 'image/jpeg'],
  ]) {
    await phone.pickFiles([{ name, mimeType, buffer: Buffer.from('%PDF-1.7') }]);
    await phone.sees('That file is not a photo');
    await phone.launch('/post');
    await expect(phone.control('Photo 1 of 1')).toBeVisible();
  }

  market.passTime(8 * DAY);
  await market.runJob('tidyUp');
  await phone.tap('Next');
  await expect(phone.field('Title')).toHaveValue('Carrier compressor');
  await phone.tap('Next', 'Publish');
  await phone.sees('once every photo is up');
  await phone.tap('Publish');
  await phone.sees('Your listing is live');
  expect(await publishedPhotos(owner)).toMatchObject([{ corner: '#00f' }]);
});

test('photos are reordered by dragging or by menu, and a failed one blocks Publish until retried', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const phone = await openPhone(owner);
  await phone.page.route('**/media', (route) => route.abort(), { times: 1 });
  await startDraft(phone, 'Other', 'red', 'lime', 'blue');
  await expect(phone.control('Photo 1 of 3: Not uploaded')).toBeVisible();

  await phone.control('Photo 3 of 3').dragTo(phone.control('Photo 1 of 3'), { steps: 20 });
  await expect(phone.control('Photo 2 of 3: Not uploaded')).toBeVisible();
  await phone.tap('Photo 3 of 3', 'Move earlier', 'Next');
  await phone.fill({ Title: 'Insulated boxes' });
  await phone.tap('Next');
  await expect(phone.control('Publish')).toBeDisabled();

  await phone.tap('Step 2 of 4', 'Not uploaded', 'Retry upload', 'Next', 'Next', 'Publish');
  await phone.sees('Your listing is live');
  expect((await publishedPhotos(owner)).map(({ corner }) => corner)).toEqual([
    '#00f',
    '#0f0',
    '#f00',
  ]);
});

test('a listing takes from one to ten photos', async ({ market, openPhone }) => {
  const phone = await openPhone(await market.member());
  await startDraft(phone, 'Other');
  await phone.tap('Next');
  await phone.sees('Add at least one photo');
  await phone.pickPhotos(...Array(11).fill('red'));
  await phone.sees('The rest were left out');
  await expect(phone.control('Photo 10 of 10')).toBeVisible();
  await expect(phone.control('Photo library')).toBeDisabled();
});

test('an owner edits a listing, then deletes it', async ({ market, openPhone }) => {
  const owner = await market.member();
  const { id } = await owner.post({
    title: 'Hino lorry',
    priceSar: 150_000,
    specs: { year: 2019 },
  });
  const phone = await openPhone(owner);
  await phone.openTab('Account');
  await phone.tap('My listings');
  await phone.choose('Hidden');
  await phone.sees('Nothing is hidden');
  await phone.choose('Active');
  await phone.openCard('Hino lorry');

  await phone.tap('Edit');
  await phone.fill({ Price: '140k' });
  await phone.tap('Save');
  await phone.sees('Changes saved', '140,000 SAR');
  expect(await owner.getListing({ id })).toMatchObject({
    priceSar: '140000.00',
    specs: { year: 2019 },
  });

  await phone.tap('Delete');
  await phone.sees('Delete this listing?');
  await phone.tap('Delete');
  await phone.sees('You have no active listings');
});

test("a copied listing offers to change the original's photos", async ({ market, openPhone }) => {
  const owner = await market.member();
  await owner.post();
  const phone = await openPhone(owner, { path: '/my-listings' });
  await phone.tap('Copy to a new listing');
  await phone.sees('The photos are from the original listing');
  await phone.tap('Change');
  await expect(phone.control('Photo 1 of 1')).toBeVisible();
});
