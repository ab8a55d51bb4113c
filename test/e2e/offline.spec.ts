import { expect, test } from './support/fixtures';

const savedCopy = (phone) =>
  expect.poll(() => phone.page.evaluate(() => localStorage.getItem('qaris.offline-copy') ?? ''));

test('acceptance check 10: offline', async ({ market, openPhone }) => {
  const owner = await market.member();
  await owner.post({ title: 'Cached truck' });
  const phone = await openPhone(owner);
  await phone.sees('Cached truck');

  await phone.setOffline(true);
  await phone.sees(/^Offline$/, 'Cached truck');
  await phone.tap('Post a listing');
  await phone.sees('Posting needs a connection');
  await phone.seesNo('What are you listing?');

  await owner.post({ title: 'Posted meanwhile' });
  await phone.setOffline(false);
  await phone.sees('Posted meanwhile');
  await phone.seesNo(/^Offline$/);
});

test('with the server away, a restart shows the saved feed and its thumbnails, then recovers', async ({
  market,
  openPhone,
}) => {
  const owner = await market.member();
  await owner.post({ title: 'Cached truck' });
  const phone = await openPhone();
  const thumbnail = phone.cards.locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 320);
  await savedCopy(phone).toContain('Cached truck');

  await market.stop();
  await phone.launch();
  await phone.sees(/^Offline$/, 'Cached truck');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 320);

  await market.start();
  await phone.seesNo(/^Offline$/);
});

test("one account's saved pages are never shown to another", async ({ market, openPhone }) => {
  const [first, second] = [await market.member(), await market.member()];
  await first.post({ title: 'Seen by the first' });
  const phone = await openPhone(first);
  await savedCopy(phone).toContain('Seen by the first');

  await market.stop();
  await phone.page.evaluate(
    (session) => localStorage.setItem('qaris.session', session),
    JSON.stringify({ token: second.token, userId: second.id }),
  );
  await phone.launch();
  await phone.sees('Waiting for a connection');
  await phone.seesNo('Seen by the first');
  await market.start();
});

test('a call with no answer in 15 seconds gives a toast and a retry', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.sees('No listings yet');
  await phone.page.route('**/categories', () => undefined, { times: 1 });
  await phone.openTab('Categories');
  await expect(phone.page.getByRole('alert')).toContainText('That took too long', {
    timeout: 30_000,
  });
  await phone.tap('Try again');
  await expect(phone.cards).toHaveCount(7);
});
