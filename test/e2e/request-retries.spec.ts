import { ask, HIGHWAY, listPostedRequests, REPAIR } from '../support/requests';
import { expect, test } from './support/fixtures';

function dropNextPostResponse(phone) {
  return phone.page.route('**/requests', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
}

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
  expect(await listPostedRequests(owner)).toMatchObject([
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
  expect(await listPostedRequests(owner)).toMatchObject([{ note: 'Gas leak', status: 'open' }]);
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
  expect(await listPostedRequests(owner)).toMatchObject([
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
