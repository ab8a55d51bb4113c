import { DAY } from '@qaris/market';
import { beforeEach, expect, test, vi } from 'vitest';
import { refusalsAmong } from '../support/api-client';
import { sharedMarket } from '../support/api-test';

const market = sharedMarket();
const body = { categoryId: 'sale', title: 'دينا ثلاجة', fields: { year: '٢٠٢٠', unitTempMinC: 0 } };
const setWriter = (mode, text?) => (market.app.writer.behaviour = { mode, text });

beforeEach(() => {
  setWriter('ok');
  market.passTimeUntilMorning();
});

test('contact details neither go to the writer nor come back from it', async () => {
  const user = await market.member({ language: 'en' });
  const write = vi.spyOn(market.app.writer, 'write');
  setWriter('ok', 'A 2020 reefer 0501234567 at -18. wa.me/966501234567');
  expect(await user.describeListing({ body: { ...body, title: 'Reefer 0501234567' } })).toEqual({
    text: 'A 2020 reefer at -18.',
  });
  expect(write.mock.lastCall.slice(0, 2)).toEqual([
    'Category: Trucks for sale\nTitle: Reefer\nYear (year): 2020\nLowest temperature (celsius): 0',
    'en',
  ]);
});

test('it takes two filled fields besides the title and category', async () => {
  const user = await market.member();
  await expect(
    user.describeListing({
      body: { ...body, fields: { year: 2020, make: ' ', title: 'again', withDriver: false } },
    }),
  ).rejects.toMatchObject({ fields: { fields: 'too_few' } });
});

test('ten succeed in a day, however many come at once, and failures do not count', async () => {
  const user = await market.member();
  setWriter('fail');
  await expect(user.describeListing({ body })).rejects.toMatchObject({
    status: 502,
    code: 'writer_failed',
  });
  setWriter('ok');
  expect(
    await refusalsAmong(Array.from({ length: 12 }, () => user.describeListing({ body }))),
  ).toEqual(['daily_limit', 'daily_limit']);
  market.passTime(DAY);
  await user.describeListing({ body });
});

test('attempts stop at thirty', async () => {
  const user = await market.member();
  setWriter('fail');
  for (let n = 0; n < 30; n++)
    await expect(user.describeListing({ body })).rejects.toMatchObject({ status: 502 });
  await expect(user.describeListing({ body })).rejects.toMatchObject({ status: 429 });
});

test('the server gives up on a writer that hangs', async () => {
  setWriter('hang');
  await expect((await market.member()).describeListing({ body })).rejects.toMatchObject({
    status: 504,
    code: 'writer_timeout',
  });
});
