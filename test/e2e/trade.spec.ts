import { ask, transport } from '../support/requests';
import { expect, test } from './support/fixtures';

test('an empty search is saved and later notifies; a price drop does too, until turned off', async ({
  market,
  openPhone,
}) => {
  const [seller, buyer] = [await market.member(), await market.member()];
  const phone = await openPhone(buyer, { path: '/search?q=hino&maxPrice=90k&reachesFrozen=true' });
  await phone.sees('No listings match');
  await phone.tap('Alert me');
  await phone.sees('Alert is on');

  const { id } = await seller.post({
    title: 'لوري هينو',
    priceSar: 85_000,
    specs: { unitTempMinC: -20 },
  });
  await phone.openCard('A new listing matches your search');
  await phone.tap('Add to favourites');
  await expect.poll(async () => (await buyer.getMarks()).favorites).toEqual([id]);
  await phone.tap('Back');
  await seller.editListing({ id, body: { priceSar: 80_000 } });
  await phone.sees("A favourite's price has dropped");

  await phone.launch('/account');
  await phone.tap('Notification settings');
  await phone.control('Price drops', 'switch').click();
  await expect.poll(() => buyer.getMuted()).toEqual({ types: ['price_drop'] });
  await phone.tap('Back', 'Saved searches');
  await phone.openCard(/hino.*Up to 90,000 SAR/);
  await phone.sees('Alert is on', '80,000 SAR');
});

test('an empty return finds a load on its way, whose owner can chat with the driver', async ({
  market,
  openPhone,
}) => {
  const [owner, driver] = [
    await market.member(),
    await market.member({ displayName: 'Abu Rakan' }),
  ];
  for (const [originCity, destination] of [
    ['riyadh', 'jeddah'],
    ['jeddah', 'abha'],
  ])
    await ask(market, owner, transport(market, { originCity, destination }));

  const phone = await openPhone(driver, { path: '/requests' });
  await phone.choose('Empty returns');
  await phone.tap('Add a return');
  await phone.pickCity('Jeddah', 'From:');
  await phone.choose('Tomorrow');
  await phone.choose('Frozen');
  await phone.fill({ 'Free capacity': '10' });
  await phone.tap('Find me a load');
  await phone.sees('No load fits yet');

  const { id } = await ask(
    market,
    owner,
    transport(market, { originCity: 'taif', destination: 'riyadh' }),
  );
  await phone.sees('A load on your way back', /Adds \d\d km/);
  const owners = await openPhone(owner, { path: `/request/${id}` });
  await owners.sees('Trucks going your way empty', 'Abu Rakan');
  await owners.tap('Chat', 'When is the earliest time?');
  await phone.sees('Message from');
});

test('the price guide shows on a listing and while copying it into a new one', async ({
  market,
  openPhone,
}) => {
  const like = { categoryId: 'rent', type: 'dyna', ratePeriod: 'day' };
  const [owner, fan] = [await market.member(), await market.member()];
  const { id } = await owner.post({ ...like, title: 'Dyna number 1', priceSar: 450 });
  await fan.saveListing({ listingId: id });
  for (const priceSar of [300, 400, 500, 600, 700])
    await (await market.member()).post({ ...like, priceSar });

  const phone = await openPhone(owner, { path: `/listing/${id}` });
  await phone.sees('Median 500 SAR', 'asking prices, not sale prices, in 5 similar listings');
  await phone.launch('/my-listings');
  await phone.sees('Saves 1', 'Chats 0');
  await phone.tap('Copy to a new listing');
  await phone.sees('Median 475 SAR');
  await phone.fill({ Title: 'Dyna number 2' });
  await phone.tap('Next', 'Publish');
  await expect(phone.cards).toHaveCount(2);
});

test('a named buyer rates the seller, who also turns on the call button', async ({
  market,
  openPhone,
}) => {
  const { id, listing, buyer, seller } = await market.chat();
  await buyer.updateMe({ body: { displayName: 'Sara' } });
  await buyer.send(id, 'I will take it');
  const [sellers, buyers] = [
    await openPhone(seller, { path: `/listing/${listing.id}` }),
    await openPhone(buyer, { path: '/notifications' }),
  ];
  await sellers.tap('Mark sold');
  await sellers.fill({ 'Deal amount': '50000' });
  await sellers.choose('Sara');
  await sellers.tap('Confirm the deal');

  await buyers.openCard('How was your deal');
  await buyers.tap('Rate your deal');
  await buyers.choose('4 out of 5');
  await buyers.fill({ 'A short comment': 'As described' });
  await buyers.tap('Send the rating');
  await buyers.choose('Ratings');
  await buyers.sees('As described');
  await expect(buyers.control('Call')).toHaveCount(0);

  await sellers.launch('/profile');
  await sellers.control('Show my number', 'switch').click();
  await sellers.tap('Save');
  await sellers.sees('Changes saved');
  await buyers.launch(`/listing/${listing.id}`);
  await expect(buyers.control('Rated 4 out of 5 by 1', 'img')).toBeVisible();
  await expect(buyers.control('Call')).toBeVisible();
});
