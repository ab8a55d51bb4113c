import { cityById } from '@qaris/market';
import { ask, dayIn, emptyReturn, HIGHWAY, REPAIR, transport } from '../support/requests';
import { expect, test } from './support/fixtures';

const posted = async (owner) => (await owner.listOwnRequests()).items;

function dropNextPostResponse(phone) {
  return phone.page.route('**/requests', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
}

async function createOffer(market, requestId, displayName, priceSar) {
  const provider = await market.member({ displayName });
  const offer = await provider.makeOffer({ id: requestId, body: { priceSar } });
  return { provider, offer };
}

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
  expect(await posted(a)).toMatchObject([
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
  expect(await posted(owner)).toMatchObject([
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

  const [{ lat, lng }] = await posted(owner);
  const centre = cityById('riyadh');
  for (const offset of [lat - centre.lat, lng - centre.lng])
    expect(offset > 0.03 && offset < 0.3).toBe(true);
});

test("a guest's breakdown goes out once from the device's spot, despite a lost reply and a failed photo", async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const phone = await openPhone(null, {
    permissions: ['geolocation'],
    geolocation: { latitude: HIGHWAY.lat, longitude: HIGHWAY.lng },
  });
  await phone.page.route('**/media', (route) => route.abort(), { times: 1 });
  await dropNextPostResponse(phone);

  await phone.tap('Broke down', 'Gas leak', 'My location', 'Add a photo');
  await phone.pickPhotos('red');
  await phone.sees('Pinned near Al Muwayh', 'Change photo');
  await phone.tap('Send the request');
  await phone.signIn(market, owner.phone);
  await phone.sees('No connection');
  await phone.tap('Send the request');
  await phone.sees('its photo did not upload');
  await phone.tap('Try again');
  await expect(phone.control(/^Photo$/)).toBeVisible();
  expect(await posted(owner)).toMatchObject([
    { ...HIGHWAY, note: 'Gas leak', photoUrl: expect.any(String) },
  ]);
});

test('a request resent after a lost response and a restart is posted once', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const phone = await openPhone(owner);
  await dropNextPostResponse(phone);
  await phone.tap('Broke down', 'Gas leak', 'Send the request');
  await phone.sees('may not have arrived');

  await phone.launch();
  await phone.tap('Broke down', 'Send the request');
  await phone.sees('nobody nearby to tell');
  expect(await posted(owner)).toMatchObject([{ note: 'Gas leak', status: 'open' }]);
});

test('a request edited after a lost response replaces the first attempt', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const phone = await openPhone(owner);
  await dropNextPostResponse(phone);
  await phone.tap('Broke down', 'Gas leak', 'Send the request');
  await phone.sees('may not have arrived');

  await phone.pickCity('Taif');
  await phone.tap('Send the request');
  await phone.sees('nobody nearby to tell');
  expect(await posted(owner)).toMatchObject([
    { originCity: 'taif', status: 'open' },
    { originCity: 'riyadh', status: 'closed' },
  ]);
});

test('a request draft is kept after leaving the form, until Start over', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.tap('Broke down', 'Gas leak', 'Back', 'Broke down');
  await expect(phone.field('What is wrong?')).toHaveValue('Gas leak');

  await phone.tap('Start over');
  await phone.sees('Discard this draft?');
  await phone.tap('Start over');
  await expect(phone.field('What is wrong?')).toHaveValue('');
});

test('a posted request leaves no draft', async ({ market, openPhone }) => {
  const phone = await openPhone(await market.member());
  await phone.tap('Broke down', 'Gas leak', 'Send the request');
  await phone.sees('nobody nearby to tell');
  await phone.tap('Back', 'Broke down');
  await expect(phone.field('What is wrong?')).toHaveValue('');
  await expect(phone.control('Start over')).toHaveCount(0);
});

test('a post is confirmed when every later call fails', async ({ market, openPhone }) => {
  const phone = await openPhone(await market.member());
  await phone.page.route('**/requests/**', (route) => route.abort());
  await phone.tap('Broke down', 'Gas leak', 'Send the request');
  await expect(phone.control('Close the request')).toBeVisible();
});

test('a request and its offers are readable after a restart with no connection', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const { id } = await ask(market, owner, REPAIR);
  await createOffer(market, id, 'Badr', 350);
  const phone = await openPhone(owner, { path: `/request/${id}` });
  await expect
    .poll(() => phone.page.evaluate(() => localStorage.getItem('qaris.offline-copy')))
    .toContain('Badr');

  await phone.page.route(`${market.url}/**`, (route) => route.abort());
  await phone.launch(`/request/${id}`);
  await phone.sees('Offline', 'Badr', '350 SAR');
});

test('the accepted offer moves into view above the others', async ({ market, openPhone }) => {
  const owner = await market.member();
  const { id } = await ask(market, owner, transport(market));
  for (const name of ['Adel', 'Badr', 'Fahd', 'Omar', 'Saad'])
    await createOffer(market, id, name, 900);
  const phone = await openPhone(owner, { path: `/request/${id}` });
  await phone.tap('Accept');
  await expect(phone.page.getByRole('dialog')).toContainText(/Saad.*900 SAR/);
  await phone.tap('Accept');
  await phone.sees('Other offers');
  await expect(phone.cards.first()).toContainText('Saad');
  await expect(phone.cards.first()).toBeInViewport();
});

test('a returning driver who makes an offer is listed once, with a badge', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  const { id } = await ask(market, owner, transport(market));
  const { provider } = await createOffer(market, id, 'Badr', 900);
  await provider.postTrip({ body: emptyReturn(market) });
  const phone = await openPhone(owner, { path: `/request/${id}` });
  await phone.sees('Returning empty your way');
  await expect(phone.text('Badr')).toHaveCount(1);
});

async function createMatchedRepair(market) {
  const owner = await market.member();
  const { id } = await ask(market, owner, { ...REPAIR, ...HIGHWAY });
  const accepted = await createOffer(market, id, 'Badr', 350);
  const rejected = await createOffer(market, id, 'Fahd', 500);
  await owner.acceptOffer({ id, responseId: accepted.offer.id });
  return { path: `/request/${id}`, accepted, rejected };
}

test('the accepted provider gets directions without scrolling', async ({ market, openPhone }) => {
  const { path, accepted } = await createMatchedRepair(market);
  const phone = await openPhone(accepted.provider, { path, viewport: { width: 320, height: 568 } });
  await expect(phone.control('Directions')).toBeInViewport({ ratio: 1 });
});

test('a provider who was not chosen is told so on the request', async ({ market, openPhone }) => {
  const { path, rejected } = await createMatchedRepair(market);
  const phone = await openPhone(rejected.provider, { path });
  await phone.sees('The customer went with someone else');
  await expect(phone.control('Directions')).toHaveCount(0);
});

test('closing the offer sheet asks before discarding a typed price', async ({
  market,
  openPhone,
}) => {
  const { id } = await ask(market, await market.member(), REPAIR);
  const phone = await openPhone(await market.member(), { path: `/request/${id}` });
  await phone.tap('Make an offer', 'Close', 'Make an offer');
  await phone.fill({ Price: '350' });
  await phone.tap('Close');
  await phone.sees('Leave without saving?');
  await phone.tap('Cancel');
  await expect(phone.field('Price')).toHaveValue('350');
});

test('an offer for a same-day job carries its arrival time', async ({ market, openPhone }) => {
  const owner = await market.member();
  const { id } = await ask(market, owner, REPAIR);
  const path = `/request/${id}`;
  const providerPhone = await openPhone(await market.member(), { path });
  await providerPhone.tap('Make an offer');
  await providerPhone.choose('1 hour');
  await providerPhone.tap('Send and open the chat');
  await (await openPhone(owner, { path })).sees('Arrives in 1 hour');
});

test("the board links to the viewer's open request", async ({ market, openPhone }) => {
  const owner = await market.member();
  const { id } = await ask(market, owner, transport(market));
  await createOffer(market, id, 'Badr', 900);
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

test('a photo added offline uploads when the connection returns', async ({ market, openPhone }) => {
  const owner = await market.member();
  const { id } = await ask(market, owner, REPAIR);
  const phone = await openPhone(owner, { path: `/request/${id}` });
  await phone.tap('Add a photo');
  await phone.setOffline(true);
  await phone.pickPhotos('red');
  await phone.sees('The photo uploads once you are back online');
  await phone.setOffline(false);
  await expect(phone.control(/^Photo$/)).toBeVisible();
});

for (const [role, expected] of [
  ['accepted', 'You got the job'],
  ['rejected', 'Went to someone else'],
]) {
  test(`My offers shows the outcome to the ${role} provider`, async ({ market, openPhone }) => {
    const repair = await createMatchedRepair(market);
    const phone = await openPhone(repair[role].provider, { path: '/requests' });
    await phone.choose('My offers');
    await phone.sees(expected);
  });
}

test("a request form opened by a deep link defaults to the member's city", async ({
  market,
  openPhone,
}) => {
  const owner = await market.member({ city: 'dammam' });

  const phone = await openPhone(owner, { path: '/new-request?type=transport' });

  await phone.sees('Dammam');
});
