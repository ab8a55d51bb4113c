import { ask, emptyReturn, HIGHWAY, REPAIR, transport } from '../support/requests';
import { expect, test } from './support/fixtures';

async function createOffer(market, requestId, displayName, priceSar) {
  const provider = await market.member({ displayName });
  const offer = await provider.makeOffer({ id: requestId, body: { priceSar } });
  return { provider, offer };
}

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

test('a provider withdraws an offer after confirming', async ({ market, openPhone }) => {
  const owner = await market.member();
  const { id } = await ask(market, owner, REPAIR);
  const { provider } = await createOffer(market, id, 'Workshop', 350);
  const phone = await openPhone(provider, { path: `/request/${id}` });

  await phone.tap('Withdraw');
  await phone.sees('Withdraw your offer?');
  await phone.tap('Withdraw');

  await expect.poll(async () => (await owner.listOffers({ id })).items).toEqual([]);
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
