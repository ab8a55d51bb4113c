import { DAY } from '@qaris/market';
import { expect, test } from 'vitest';
import { freshMarket } from '../support/api-test';
import { REPAIR } from '../support/requests';

const market = freshMarket();

test('a dealer posts a hundred listings in a sitting', async () => {
  const dealer = await market.member();
  await Promise.all(Array.from({ length: 100 }, () => dealer.post()));
  expect((await dealer.listCategories()).items[0].activeCount).toBe(100);
});

test.each([
  ['listings', 300],
  ['uploads', 3000],
  ['messages', 5000],
  ['offers', 300],
])('%s stop at %i a day', async (name, perDay) => {
  market.passTimeUntilMorning();
  const { id, buyer, seller } = await market.chat();
  const request = await seller.postRequest({ body: REPAIR });
  const actions = {
    listings: buyer.post,
    uploads: buyer.upload,
    messages: () => buyer.send(id, 'مرحبا'),
    offers: () => buyer.makeOffer({ id: request.id, body: {} }),
  };
  const act = async () => (await actions[name]().catch((error) => error)).code;

  const { day, key } = market.app.services.quotas.counter({ name }, buyer.id);
  await market.sql('insert into daily_quotas values ($1, $2, $3)', day, key, perDay - 1);
  expect([await act(), await act()]).toEqual([undefined, 'daily_limit']);
  market.passTime(DAY);
  expect(await act()).toBeUndefined();
});

test('old codes, sessions, counters and notifications are cleaned up', async () => {
  const { id, buyer } = await market.chat();
  await buyer.send(id, 'مرحبا');
  await market.guest.requestCode({ body: { phone: market.newPhone() } });
  const filled = () =>
    Promise.all(
      ['sign_in_codes', 'sessions', 'daily_quotas', 'notifications'].map(
        async (table) => (await market.sql(`table ${table}`)).length > 0,
      ),
    );

  await market.runJob('tidyUp');
  expect(await filled()).toEqual([true, true, true, true]);
  market.passTime(91 * DAY);
  await market.runJob('tidyUp');
  expect(await filled()).toEqual([false, false, false, false]);
});
