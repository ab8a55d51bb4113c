import { expect, test } from './support/fixtures';

const atTheGateway = (phone, button) =>
  phone.page.frameLocator('iframe').getByRole('button', { name: button }).click();

test('acceptance check 7: commission flow', async ({ market, openPhone }) => {
  const seller = await market.member();
  await seller.post({ title: 'Hino lorry', priceSar: 125_000 });
  const phone = await openPhone(seller, { permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.openCard('Hino lorry');
  await phone.tap('Mark sold');
  await expect(phone.field('Deal amount')).toHaveValue('125000');
  await phone.fill({ 'Deal amount': '120,000' });
  await phone.sees(/^1,200.00 SAR$/);
  await phone.tap('Confirm the deal');
  await phone.sees('Commission due: 1,200.00 SAR');

  await phone.tap(/^Pay$/);
  await atTheGateway(phone, 'Approve');
  await phone.sees('Paid. Thank you', '100001');
  await phone.launch('/my-listings?tab=closed');
  await phone.tap('Receipt', 'Share the receipt');
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toContain('Receipt number: 100001');
});

test("a receipt's reference can be copied", async ({ market, openPhone }) => {
  const { seller, id } = await market.deal();
  const phone = await openPhone(seller, {
    path: `/commission/${id}?pay=now`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await atTheGateway(phone, 'Approve');
  await phone.tap('Copy the reference');
  const { gatewayRef } = await seller.getCommission({ id });
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toBe(gatewayRef);
});

test('a payment is declined, left, come back to, retried and paid', async ({
  market,
  openPhone,
}) => {
  const { seller } = await market.deal();
  const phone = await openPhone(seller, { path: '/my-listings?tab=closed' });
  await phone.tap(/^Pay$/);
  await phone.sees('Reference:');
  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.sees('Paying needs a connection');
  await expect(phone.control(/^Pay$/)).toBeDisabled();
  await phone.setOffline(false);

  await phone.tap(/^Pay$/);
  await atTheGateway(phone, 'Decline');
  await phone.sees('does not have enough funds');
  await phone.tap('Try again');
  await atTheGateway(phone, 'Approve');
  await phone.sees('Paid. Thank you');
  await phone.tap('Back');
  await phone.sees('Commission paid');
  expect(market.app.gateway.sessions.size).toBe(1);
});

test('a rental is totalled by its periods, corrected and listed again', async ({
  market,
  openPhone,
}) => {
  const seller = await market.member();
  const { id } = await seller.post({ categoryId: 'rent', priceSar: 9000, ratePeriod: 'month' });
  const phone = await openPhone(seller, { path: `/listing/${id}` });
  await phone.tap('Mark rented');
  await phone.fill({ 'Number of months': '٦' });
  await phone.tap('Confirm the deal');
  await phone.sees('Commission due: 540.00 SAR');

  await phone.tap('Correct the amount');
  await phone.fill({ 'Deal amount': '50k' });
  await phone.tap('Confirm the deal', 'List again');
  await phone.sees('Commission due: 500.00 SAR', 'For rent');
});

test('acceptance check 4: generate description', async ({ market, openPhone }) => {
  const phone = await openPhone(await market.member(), { path: '/post' });
  await phone.openCard('Trucks for sale');
  await phone.pickPhotos('red');
  await phone.sees(/^Cover$/);
  await phone.tap('Next');
  await phone.fill({ Title: 'Isuzu reefer' });
  await phone.tap('Next');
  await expect(phone.control('Generate')).toBeDisabled();
  await phone.tap('Previous');
  await phone.fill({ Make: 'Isuzu', Year: '2020' });
  await phone.tap('Next');

  await phone.fill({ Description: 'My own words' });
  await phone.tap('Generate');
  await expect(phone.field('Description')).toHaveValue(/As shown in the photos/, {
    timeout: 15_000,
  });
  await phone.tap('Undo');

  market.app.writer.behaviour = { mode: 'fail' };
  await phone.tap('Generate');
  await phone.sees('The description could not be written');
  await expect(phone.field('Description')).toHaveValue('My own words');
});

test('closing a deal returns to the My listings screen that opened it', async ({
  market,
  openPhone,
}) => {
  const seller = await market.member();
  await seller.post({ title: 'Hino lorry', priceSar: 125_000 });
  const phone = await openPhone(seller, { path: '/account' });
  await phone.tap('My listings');
  await phone.openCard('Hino lorry');
  await phone.tap('Mark sold', 'Confirm the deal');
  await phone.sees('Commission due: 1,250.00 SAR');
  await phone.tap('Back');
  await expect(phone.control('Account', 'tab')).toBeVisible();
});
