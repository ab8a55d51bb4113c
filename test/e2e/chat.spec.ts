import { DAY } from '@qaris/market';
import { expect, test } from './support/fixtures';

async function write(phone, text) {
  await phone.fill({ 'Write a message': text });
  await phone.tap(/^Send$/);
}

test('acceptance check 8: blocking', async ({ market, openPhone }) => {
  const [a, b] = [
    await market.member({ displayName: 'Amal' }),
    await market.member({ displayName: 'Badr' }),
  ];
  await b.post({ title: "Badr's lorry" });
  const [amal, badr] = [await openPhone(a), await openPhone(b)];
  await amal.openCard("Badr's lorry");
  await amal.tap('Chat with the seller', 'still available');
  await badr.openTab('Chats');
  await badr.openCard('still available');

  await amal.tap('More', 'Block');
  await amal.sees('Block Badr?');
  await amal.tap('Block');
  for (const phone of [amal, badr]) await expect(phone.field('Write a message')).not.toBeEditable();
  await amal.tap('Back', 'Back');
  await amal.sees('No listings yet');

  await amal.openTab('Account');
  await amal.tap('Blocked users', 'Unblock');
  await expect(badr.field('Write a message')).toBeEditable();
});

test('two people chat with badges, a banner, read marks and a photo', async ({
  market,
  openPhone,
}) => {
  const [owner, visitor] = [await market.member(), await market.member({ displayName: 'Sara' })];
  await owner.post({ title: 'Reefer van' });
  const [seller, buyer] = [await openPhone(owner), await openPhone()];

  await buyer.openCard('Reefer van');
  await buyer.tap('Chat with the seller');
  await buyer.signIn(market, visitor.phone);
  await buyer.sees('Never send a deposit');
  await write(buyer, 'Does it reach <b>frozen</b>?');
  await expect(buyer.control('Sent', 'img')).toBeVisible();

  await seller.sees('Message from Sara');
  await expect(seller.control('Notifications, 1 unread')).toBeVisible();
  await seller.openTab('Chats, 1 unread');
  await seller.openCard('Does it reach <b>frozen</b>?');
  await expect(buyer.control('Read', 'img')).toBeVisible();
  await seller.tap('Add a photo');
  await seller.pickPhotos('red');
  await expect(buyer.control(/^Photo$/, 'img')).toHaveJSProperty('naturalWidth', 320);
  await seller.tap('Back');
  await expect(seller.control(/^Chats$/, 'tab')).toBeVisible();
});

test('a thread opens from a cold link, scrolls back through days, and catches up after being offline', async ({
  market,
  openPhone,
}) => {
  const { id, buyer, seller } = await market.chat();
  market.passTime(-DAY);
  await seller.send(id, 'The very first');
  market.passTime(DAY);
  for (let n = 1; n <= 45; n++) await seller.send(id, `Line ${n}`);

  const phone = await openPhone(buyer, { path: `/chat/${id}` });
  await phone.sees('Line 45');
  await phone.fill({ 'Write a message': 'Half a thought' });
  await phone.setOffline(true);
  market.cutSockets();
  await phone.sees('You can write when the connection is back');
  await expect(phone.field('Write a message')).not.toBeEditable();
  await (await market.connect(seller)).send(id, 'While you were away');
  await phone.setOffline(false);
  await expect(phone.text('While you were away')).toHaveCount(1);
  await expect(phone.field('Write a message')).toHaveValue('Half a thought');

  await phone.scrollUntil('The very first', -900);
  await phone.sees('Yesterday', 'Today');
});

test('an unsent message outlasts a restart, and then goes once', async ({ market, openPhone }) => {
  const { id, buyer, seller } = await market.chat();
  const phone = await openPhone(buyer);
  let isCut = true;
  await phone.page.routeWebSocket(/socket\.io/, (socket) =>
    isCut ? socket.close() : socket.connectToServer(),
  );
  await phone.launch(`/chat/${id}`);
  await write(phone, 'Call me back');
  await expect(phone.control('Not sent', 'img')).toBeVisible();
  await expect(phone.control('Try again')).toBeVisible();

  isCut = false;
  await phone.launch(`/chat/${id}`);
  await expect(phone.control(/^Sent$/, 'img')).toBeVisible();
  expect((await seller.listMessages({ id })).items).toMatchObject([{ text: 'Call me back' }]);
});
