import { DAY } from '@qaris/market';
import { expect, test } from 'vitest';
import { freshMarket, ids } from '../support/api-test';
import { ask, dayIn, emptyReturn, transport } from '../support/requests';

const market = freshMarket();
const HOMEWARD = { originCity: 'jeddah', destination: 'riyadh' };
const load = async (fields = {}, owner?) =>
  ask(
    market,
    owner ?? (await market.member()),
    transport(market, { originCity: 'taif', destination: 'riyadh', ...fields }),
  );

test('Jeddah to Riyadh is offered Taif to Riyadh, and nothing that does not fit', async () => {
  market.passTimeUntilMorning();
  const driver = await market.member();
  const trip = await driver.postTrip({
    body: emptyReturn(market, { ...HOMEWARD, tempClass: 'chilled' }),
  });
  const fitting = await load({ tempClass: 'chilled', tons: 10 });
  for (const misfit of [
    { originCity: 'riyadh', destination: 'jeddah' },
    { originCity: 'jeddah', destination: 'abha' },
    { tons: 10.5 },
    { tempClass: 'frozen' },
    { pickupDate: dayIn(market, 2) },
  ]) {
    await load({ tempClass: 'chilled', ...misfit });
  }

  expect((await driver.listFittingLoads(trip)).items).toMatchObject([
    { id: fitting.id, extraKm: expect.closeTo(25, -1.5) },
  ]);
  expect((await driver.listNotifications()).items).toMatchObject([
    { type: 'return_load', refId: fitting.id },
  ]);
  expect([fitting, (await driver.listOwnTrips()).items]).toMatchObject([
    { notifiedCount: 1 },
    [{ loadCount: 1 }],
  ]);
});

test('the cargo owner sees a fitting truck and can chat, until a block or the day passes', async () => {
  market.passTimeUntilMorning();
  const [owner, driver, blocked] = [
    await market.member(),
    await market.member(),
    await market.member(),
  ];
  const { id } = await load({ tempClass: 'chilled' }, owner);
  const [trip, hidden] = await Promise.all(
    [driver, blocked].map((person) => person.postTrip({ body: emptyReturn(market, HOMEWARD) })),
  );
  await owner.block({ userId: blocked.id });

  expect([
    ids(await owner.listFittingTrucks({ id })),
    ids(await blocked.listFittingLoads(hidden)),
  ]).toEqual([[trip.id], []]);
  expect(await owner.chatWithDriver({ id, tripId: trip.id })).toMatchObject({
    requestId: id,
    other: { id: driver.id },
  });
  await expect(owner.chatWithDriver({ id, tripId: hidden.id })).rejects.toMatchObject({
    status: 404,
  });

  market.passTime(2 * DAY);
  expect([ids(await owner.listFittingTrucks({ id })), ids(await driver.listOwnTrips())]).toEqual([
    [],
    [],
  ]);
});
