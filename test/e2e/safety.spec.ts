import { json } from 'node:stream/consumers';
import { openConsole } from './support/console';
import { expect, test } from './support/fixtures';

async function sendReport(phone) {
  await phone.tap('Report');
  await phone.choose('Fraud');
  await phone.tap('Send the report');
  await phone.sees('We have your report');
}

test('acceptance check 9: reports', async ({ market, openPhone }) => {
  const owner = await market.member();
  await owner.post({ title: 'Too good to be true' });
  let phone;
  for (let reporters = 0; reporters < 3; reporters++) {
    phone = await openPhone(await market.member());
    await phone.openCard('Too good to be true');
    await phone.tap('More');
    await sendReport(phone);
  }
  await phone.tap('Back');
  await phone.sees('No listings yet');

  const owners = await openPhone(owner, { path: '/my-listings' });
  await owners.choose('Hidden');
  await owners.sees('Too good to be true', 'Hidden after several reports');
});

test('a report goes from the phone to the console, and the decision to its owner', async ({
  browser,
  market,
  openPhone,
}) => {
  const { id, buyer, seller } = await market.chat();
  await seller.send(id, 'Send a deposit first');
  const [reporter, author] = [
    await openPhone(buyer, { path: `/chat/${id}` }),
    await openPhone(seller, { path: `/chat/${id}` }),
  ];
  await reporter.tap('Send a deposit first');
  await sendReport(reporter);

  const desk = await openConsole(browser, market);
  await desk.decide('Send a deposit first', 'suspend', 'Asking for deposits');
  await desk.close();
  await expect(author.field('Write a message')).not.toBeEditable();
  await author.launch('/notifications');
  await author.openCard('Your account was suspended');
  await author.sees(/Asking for deposits\s+To appeal, write to support@example.com/);
});

test('deleting an account shows the debt first, and offers a copy of the data', async ({
  market,
  openPhone,
}) => {
  const { seller } = await market.deal();
  await seller.post({ title: 'Still for sale' });
  const phone = await openPhone(seller, { path: '/account' });
  await phone.tap('Delete account');
  await phone.sees('You have an unpaid commission', '1,200.00 SAR');

  const download = phone.page.waitForEvent('download');
  await phone.tap('Download my data');
  expect(await json(await (await download).createReadStream())).toMatchObject({
    profile: { id: seller.id },
  });

  await phone.tap('Delete my account', /^Delete$/);
  await phone.sees('Your account is deleted', 'No listings yet');
  await expect(seller.getMe()).rejects.toMatchObject({ status: 401 });
});
