import { randomUUID } from 'node:crypto';
import { HOUR } from '@qaris/market';
import { expect, test } from 'vitest';
import { refusalsAmong } from '../support/api-client';
import { ids, sharedMarket } from '../support/api-test';
import { ask, dayIn, HIGHWAY, REPAIR, transport } from '../support/requests';

const market = sharedMarket();

test('a request names what it lacks', async () => {
  const owner = await market.member();
  for (const [body, fields] of [
    [
      { type: 'transport' },
      {
        originCity: 'required',
        destination: 'required',
        tempClass: 'required',
        pickupDate: 'required',
      },
    ],
    [transport(market, { pickupDate: dayIn(market, -1) }), { pickupDate: 'in_the_past' }],
    [transport(market, { pickupDate: '2099-02-30' }), { pickupDate: 'invalid' }],
    [{ ...REPAIR, note: 'x'.repeat(501) }, { note: 'too_long' }],
    [{ ...REPAIR, lat: 24 }, { lng: 'required' }],
    [{ ...REPAIR, lat: 46.7, lng: 24.7 }, { lat: 'off_map' }],
  ]) {
    expect(await owner.postRequest({ body }).catch((error) => error.fields)).toEqual(fields);
  }
});

test('only the owner and the accepted provider ever get the exact pin', async () => {
  const owner = await market.member();
  const [winner, loser] = [
    await market.provider('workshop', 'taif'),
    await market.connect(await market.provider('workshop', 'taif')),
  ];
  const { id } = await ask(market, owner, { ...REPAIR, ...HIGHWAY });
  const offer = await winner.makeOffer({ id, body: {} });
  const seen = [
    await loser.makeOffer({ id, body: {} }),
    await loser.listRequests(),
    await winner.getRequest({ id }),
  ];

  await owner.acceptOffer({ id, responseId: offer.id });
  for (const person of [owner, winner])
    expect(await person.getRequest({ id })).toMatchObject({ ...HIGHWAY, isPinExact: true });
  const rough = await loser.getRequest({ id });
  expect(Math.hypot(rough.lat - HIGHWAY.lat, rough.lng - HIGHWAY.lng) * 111).toBeLessThan(2);

  await owner.reopenRequest({ id });
  seen.push(
    rough,
    await winner.getRequest({ id }),
    await loser.listAnsweredRequests(),
    await loser.listConversations(),
    loser.heard('notification:new'),
  );
  expect(JSON.stringify(seen)).not.toMatch(/":(22\.72|42\.17)\b/);
});

test('ten simultaneous posts leave five open, and reopening respects the five', async () => {
  const owner = await market.member();
  expect(
    await refusalsAmong(Array.from({ length: 10 }, () => owner.postRequest({ body: REPAIR }))),
  ).toEqual(Array(5).fill('too_many_open'));

  const [id] = ids(await owner.listOwnRequests());
  await owner.closeRequest({ id });
  expect(
    await refusalsAmong([owner.reopenRequest({ id }), owner.postRequest({ body: REPAIR })]),
  ).toEqual(['too_many_open']);
  expect(
    (await owner.listOwnRequests()).items.filter(({ status }) => status === 'open'),
  ).toHaveLength(5);
});

test('a retry never posts twice, and thirty a day is the most', async () => {
  market.passTimeUntilMorning();
  const owner = await market.member();
  const body = { ...REPAIR, clientId: randomUUID() };
  await Promise.all([owner.postRequest({ body }), owner.postRequest({ body })]);
  expect(ids(await owner.listOwnRequests())).toHaveLength(1);

  for (let n = 1; n < 30; n++) await owner.closeRequest(await owner.postRequest({ body: REPAIR }));
  await expect(owner.postRequest({ body: REPAIR })).rejects.toMatchObject({
    status: 429,
    code: 'daily_limit',
  });
});

test('two simultaneous accepts leave one winner, and every responder is told', async () => {
  const owner = await market.member();
  const { id } = await ask(market, owner, REPAIR);
  const providers = [await market.member(), await market.member()];
  const offers = await Promise.all(
    providers.map((provider) => provider.makeOffer({ id, body: {} })),
  );
  await expect(providers[0].acceptOffer({ id, responseId: offers[0].id })).rejects.toMatchObject({
    status: 403,
  });

  expect(
    await refusalsAmong(offers.map((offer) => owner.acceptOffer({ id, responseId: offer.id }))),
  ).toEqual(['request_not_open']);
  expect(
    (await owner.listOffers({ id })).items.filter(({ isAccepted }) => isAccepted),
  ).toHaveLength(1);
  const told = await Promise.all(
    providers.map(async (provider) => (await provider.listNotifications()).items[0].type),
  );
  expect(told.sort()).toEqual(['offer_accepted', 'request_matched']);
  await expect((await market.member()).makeOffer({ id, body: {} })).rejects.toMatchObject({
    status: 409,
  });
});

test('an offer is one per provider, opens a chat, and can be changed or withdrawn', async () => {
  const owner = await market.member();
  const { id } = await ask(market, owner, REPAIR);
  const [near, middle, far] = [
    await market.member(),
    await market.member({ city: 'al-kharj' }),
    await market.member({ city: 'dammam' }),
  ];
  const first = await far.makeOffer({ id, body: { priceSar: 900 } });
  expect(await far.makeOffer({ id, body: { priceSar: '٣٠٠', arrivalMinutes: 240 } })).toMatchObject(
    { id: first.id, priceSar: '300.00' },
  );
  await middle.makeOffer({ id, body: { priceSar: 500 } });
  await near.makeOffer({ id, body: {} });

  const responders = async (person, query?) =>
    (await person.listOffers({ id, query })).items.map(({ responderId }) => responderId);
  expect(await responders(owner)).toEqual([near.id, middle.id, far.id]);
  expect(await responders(owner, { sort: 'cheapest' })).toEqual([far.id, middle.id, near.id]);
  expect(await responders(middle)).toEqual([middle.id]);
  expect(await owner.getConversation({ id: first.conversationId })).toMatchObject({
    requestId: id,
    request: { type: 'repair' },
    other: { id: far.id },
  });

  await far.withdrawOffer({ id });
  await owner.block({ userId: middle.id });
  expect([await responders(owner), (await owner.getRequest({ id })).responseCount]).toEqual([
    [near.id],
    1,
  ]);
  await expect(owner.makeOffer({ id, body: {} })).rejects.toMatchObject({ code: 'own_content' });
});

test('a request expires after 72 hours, and is posted again once, with its late photo', async () => {
  const [owner, provider] = [await market.member(), await market.member({ city: 'hail' })];
  const { id } = await ask(market, owner, transport(market, { originCity: 'hail' }));
  const { photoUrl } = await owner.setRequestPhoto({
    id,
    body: { photoUrl: await owner.upload() },
  });
  expect((await fetch(photoUrl.split('?')[0])).status).toBe(404);
  market.passTime(71 * HOUR);
  expect(ids(await provider.listRequests())).toEqual([id]);

  market.passTime(HOUR);
  expect([(await owner.getRequest({ id })).status, ids(await provider.listRequests())]).toEqual([
    'expired',
    [],
  ]);
  await expect(provider.makeOffer({ id, body: {} })).rejects.toMatchObject({
    code: 'request_not_open',
  });

  const [copy, again] = await Promise.all([
    owner.repostRequest({ id }),
    owner.repostRequest({ id }),
  ]);
  expect(copy).toMatchObject({ id: again.id, status: 'open', pickupDate: dayIn(market, 0) });
  expect((await fetch(copy.photoUrl)).status).toBe(200);
});

test('the accepted offer is first on the first page', async () => {
  const [owner, near] = [await market.member(), await market.member()];
  const far = await market.member({ city: 'dammam' });
  const { id } = await ask(market, owner, REPAIR);
  await near.makeOffer({ id, body: {} });
  const farOffer = await far.makeOffer({ id, body: {} });

  await owner.acceptOffer({ id, responseId: farOffer.id });

  expect(ids(await owner.listOffers({ id, query: { limit: 1 } }))).toEqual([farOffer.id]);
});
