import { cityById } from '@qaris/market';
import { ask, dayIn, listPostedRequests, transport } from '../support/requests';
import { expect, test } from './support/fixtures';

test('acceptance check 6: transport request notifications', async ({ market, openPhone }) => {
  const [a, b] = [
    await market.member(),
    await market.provider('rent', 'riyadh', { displayName: 'Badr' }),
  ];
  const [shipper, trucker] = [await openPhone(a), await openPhone(b)];
  await shipper.tap('Need a truck');
  await shipper.pickCity('Dammam', 'To:');
  await shipper.choose('Frozen');
  await shipper.tap('Another day');
  await shipper.page.getByLabel('Pickup date').fill(dayIn(market, 2));
  await shipper.tap('Send the request');
  await shipper.sees('We told 1 provider');
  expect(await listPostedRequests(a)).toMatchObject([
    { originCity: 'riyadh', tempClass: 'frozen', pickupDate: dayIn(market, 2) },
  ]);

  await trucker.launch('/notifications');
  await trucker.openCard('Transport from Riyadh to Dammam');
  await trucker.tap('Make an offer');
  await trucker.fill({ Price: '1,400' });
  await trucker.seesNo('I can arrive in');
  await trucker.tap('Send and open the chat');
  await expect(trucker.field('Write a message')).toBeEditable();

  await shipper.sees('Badr', '1,400 SAR');
  await shipper.tap('Accept');
  await shipper.sees("Accept Badr's offer?");
  await shipper.tap('Accept');
  await shipper.sees('You have a match');
  await trucker.sees('Your offer was accepted');
  await shipper.tap('Reopen');
  await shipper.sees('Call off the match?');
  await shipper.tap('Reopen');
  await shipper.sees('Your first offer is in');
});

test('acceptance check 12: location denied', async ({ market, openPhone }) => {
  const owner = await market.member();
  const phone = await openPhone(owner, { permissions: [] });
  await phone.tap('Broke down', 'Not cooling', 'My location');
  await phone.sees('Location access is off');
  await phone.pickCity('Taif');
  await phone.tap('Send the request');
  await phone.sees('nobody nearby to tell', 'See matching listings');
  expect(await listPostedRequests(owner)).toMatchObject([
    { type: 'repair', note: 'Not cooling', originCity: 'taif', lat: null },
  ]);
});

test('a pin is set by hand on the map, which loads only when opened', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const phone = await openPhone(owner);
  await phone.tap('Broke down', 'Cuts out');
  expect(
    await phone.page.evaluate(() =>
      performance.getEntriesByType('resource').filter(({ name }) => name.includes('.html')),
    ),
  ).toEqual([]);

  await phone.tap('Set on the map');
  const map = phone.page.frameLocator('iframe');
  await expect(map.locator('canvas').first()).toBeVisible();
  await expect(phone.control('Use this spot')).toBeDisabled();
  await map.locator('.map').click({ position: { x: 260, y: 200 } });
  await phone.tap('Use this spot', 'Send the request');
  await phone.sees('Show on the map');

  const [{ lat, lng }] = await listPostedRequests(owner);
  const centre = cityById('riyadh');
  for (const offset of [lat - centre.lat, lng - centre.lng])
    expect(offset > 0.03 && offset < 0.3).toBe(true);
});

test("the board links to the viewer's open request", async ({ market, openPhone }) => {
  const owner = await market.member();
  const { id } = await ask(market, owner, transport(market));
  const provider = await market.member({ displayName: 'Badr' });
  await provider.makeOffer({ id, body: { priceSar: 900 } });
  const phone = await openPhone(owner, { path: '/requests' });
  await phone.sees(/Yours: Transport from Riyadh to Jeddah.*1 offer/);
  await phone.tap('Track');
  await phone.sees('Badr');
});

test('a breakdown with no pin names the only city that is told', async ({ market, openPhone }) => {
  const phone = await openPhone(await market.member({ city: 'jazan' }));
  await phone.tap('Broke down');
  await phone.sees('only workshops in Jazan are told');
});

test('on duty promises requests only once a kind of work is chosen', async ({
  market,
  openPhone,
}) => {
  const phone = await openPhone(await market.member(), { path: '/provider' });
  const dutySwitch = phone.control('On duty', 'switch');
  await expect(dutySwitch).toContainText('Choose your kinds of work');
  await phone.control('Repair', 'switch').click();
  await expect(dutySwitch).toContainText('You are told of new requests');
});

test("a request form opened by a deep link defaults to the member's city", async ({
  market,
  openPhone,
}) => {
  const owner = await market.member({ city: 'dammam' });

  const phone = await openPhone(owner, { path: '/new-request?type=transport' });

  await phone.sees('Dammam');
});
