import { describe, expect, test } from 'vitest';
import { freshMarket, ids } from '../support/api-test';
import { ask, HIGHWAY, REPAIR, toldOf, transport } from '../support/requests';

describe('who is told', () => {
  const market = freshMarket({ SMS_DAILY_REQUEST_ALERTS: '' });

  test('a transport request reaches each truck owner of its city once, and nobody else', async () => {
    const truck = () => market.provider('rent', 'riyadh');
    const people = {
      twoListings: await truck(),
      deletedListing: await truck(),
      livesHere: await market.member(),
      listsHere: await market.member({ city: 'abha' }),
      optedIn: await market.member(),
      owner: await truck(),
      offDuty: await truck(),
      blocker: await truck(),
      suspended: await truck(),
      workshop: await market.provider('workshop', 'riyadh'),
      elsewhere: await market.provider('sale', 'al-kharj'),
    };
    await people.twoListings.post();
    await people.deletedListing.deleteListing({ id: people.deletedListing.listing.id });
    await people.livesHere.post({ city: 'abha' });
    await people.listsHere.post({ city: 'riyadh' });
    await people.optedIn.updateProvider({ body: { kinds: ['transport'], wantsSms: true } });
    await people.offDuty.updateProvider({ body: { isOnDuty: false } });
    await people.blocker.block({ userId: people.owner.id });
    await market.sql("update users set status = 'suspended' where id = $1", people.suspended.id);

    const sentBefore = market.app.outbox.items.length;
    const request = await ask(market, people.owner, transport(market));
    await market.runJob('tellProviders', { requestId: request.id });
    expect(await toldOf(request, people)).toEqual([
      'twoListings',
      'deletedListing',
      'livesHere',
      'listsHere',
      'optedIn',
    ]);
    expect(request.notifiedCount).toBe(5);
    expect(market.app.outbox.items).toHaveLength(sentBefore);
    expect(
      await toldOf(await ask(market, people.owner, { ...REPAIR, type: 'part' }), people),
    ).toEqual(['workshop']);
  });

  test('a breakdown far from any big city reaches Taif and not Dammam, and is on its board', async () => {
    const people = {
      taif: await market.provider('workshop', 'taif'),
      dammam: await market.provider('workshop', 'dammam'),
    };
    const request = await ask(market, await market.member(), {
      type: 'repair',
      note: 'ما يبرد',
      ...HIGHWAY,
    });
    expect(request).toMatchObject({ originCity: 'al-muwayh', notifiedCount: 1 });
    expect(await toldOf(request, people)).toEqual(['taif']);
    expect([
      ids(await people.taif.listRequests()),
      ids(await people.dammam.listRequests()),
    ]).toEqual([[request.id], []]);
  });

  test('three workshops within 150 km are enough, counting from their base points', async () => {
    const people = {};
    for (const city of ['riyadh', 'al-kharj', 'jeddah', 'buraydah'])
      people[city] = await market.provider('workshop', city);
    const owner = await market.member();
    const pinned = { ...REPAIR, lat: 24.7, lng: 46.7 };
    expect(await toldOf(await ask(market, owner, REPAIR), people)).toEqual(['riyadh']);
    expect(await toldOf(await ask(market, owner, pinned), people)).toEqual([
      'riyadh',
      'al-kharj',
      'buraydah',
    ]);

    await people.jeddah.updateProvider({ body: { basePoint: { lat: 24.9, lng: 46.5 } } });
    expect(await toldOf(await ask(market, owner, pinned), people)).toEqual([
      'riyadh',
      'al-kharj',
      'jeddah',
    ]);
  });

  test('the board is nearest first, by type and by city', async () => {
    const [owner, provider] = [await market.member(), await market.member()];
    await provider.updateProvider({ body: { basePoint: { lat: 24.9, lng: 46.7 } } });
    const near = await ask(market, owner, { ...REPAIR, lat: 24.88, lng: 46.7 });
    const far = await ask(market, owner, { ...REPAIR, lat: 24.5, lng: 46.7 });
    const centre = await ask(market, owner, transport(market));
    const jeddah = await ask(market, owner, { ...REPAIR, originCity: 'jeddah' });

    const first = await provider.listRequests({ query: { limit: 2 } });
    expect([
      ...ids(first),
      ...ids(await provider.listRequests({ query: { cursor: first.nextCursor } })),
    ]).toEqual([near.id, centre.id, far.id]);
    expect(ids(await provider.listRequests({ query: { type: 'transport' } }))).toEqual([centre.id]);
    expect(ids(await provider.listRequests({ query: { city: 'jeddah' } }))).toEqual([jeddah.id]);
    expect(ids(await owner.listRequests())).toEqual([]);
    await owner.block({ userId: provider.id });
    expect(ids(await provider.listRequests())).toEqual([]);
  });
});

describe('SMS for a closed app', () => {
  const market = freshMarket({ SMS_DAILY_REQUEST_ALERTS: '23' });
  const texts = () => market.app.outbox.items.filter(({ text }) => text.includes('طلب'));

  async function subscriber(lat = 24.64) {
    const person = await market.member();
    await person.updateProvider({
      body: { kinds: ['repair'], wantsSms: true, basePoint: { lat, lng: 46.72 } },
    });
    return person;
  }

  test("goes to the nearest 20, within the budget, with none of the user's words", async () => {
    market.passTimeUntilMorning();
    const people = [];
    for (let n = 21; n >= 0; n--) people.unshift(await subscriber(24.64 + n / 50));
    const owner = await market.member();
    await ask(market, owner, { ...REPAIR, note: 'evil.example' });
    expect(
      texts()
        .map(({ to }) => to)
        .sort(),
    ).toEqual(
      people
        .slice(0, 20)
        .map(({ phone }) => phone)
        .sort(),
    );
    expect(texts()[0].text).toBe('قارس: طلب صيانة جديد في الرياض. افتح التطبيق.');

    await ask(market, owner, REPAIR);
    expect(texts()).toHaveLength(23);
  });

  test('goes only to those who asked, five times a day', async () => {
    market.passTimeUntilMorning();
    const { phone } = await subscriber();
    await market.provider('workshop', 'riyadh');
    for (let n = 0; n < 6; n++) await ask(market, await market.member(), REPAIR);
    expect(texts().map(({ to }) => to)).toEqual(Array(5).fill(phone));
  });
});
