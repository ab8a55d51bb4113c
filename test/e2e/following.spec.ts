import { expect, test } from './support/fixtures';

test('a guest who saves a listing signs in and finds it saved, and a failed toggle rolls back', async ({
  market,
  openPhone,
}) => {
  await (await market.member()).post({ title: 'Reefer van' });
  const buyer = await market.member();
  const phone = await openPhone();
  await phone.tap('Add to favourites');
  await phone.signIn(market, buyer.phone);
  await expect(phone.control('Remove from favourites')).toBeVisible();

  const request = new Promise((resolve) =>
    phone.page.route('**/favorites/*', (route) =>
      route.request().method() === 'DELETE' ? resolve(route) : route.continue(),
    ),
  );
  await phone.tap('Remove from favourites');
  await expect(phone.control('Add to favourites')).toBeVisible();
  await (await request).abort();
  await expect(phone.control('Remove from favourites')).toBeVisible();

  await phone.openTab('Account');
  await phone.tap('Favourites and following');
  await expect(phone.cards).toHaveText([/Reefer van/]);
});

test('following a seller brings their listings to the bell and the circle', async ({
  market,
  openPhone,
}) => {
  const [shop, buyer] = [
    await market.member({ displayName: 'Parts Corner' }),
    await market.member(),
  ];
  await shop.post({ categoryId: 'parts', title: 'Compressor' });
  await shop.post({ categoryId: 'parts', title: 'Condenser' });
  await shop.post({ title: 'Old shop van' });

  const phone = await openPhone();
  await phone.sees('Old shop van');
  await phone.seesNo('Of interest');
  await phone.openCard('Old shop van');
  await phone.tap('Back');
  await expect(phone.control('Of interest: Trucks for sale')).toBeVisible();

  await phone.openCard('Old shop van');
  await phone.openCard('Parts Corner');
  await expect(phone.cards).toHaveCount(3);
  await phone.tap('Follow');
  await phone.signIn(market, buyer.phone);
  await expect(phone.control('Following')).toBeVisible();
  await phone.tap('Back', 'Back', 'Of interest: Spare parts');
  await expect(phone.cards).toHaveCount(2);

  await shop.post({ categoryId: 'parts', title: 'New fan motor' });
  await phone.sees('New listing from Parts Corner');
  await phone.tap('Back', 'Notifications, 1 unread');
  await phone.openCard('New fan motor');
  await phone.sees('Chat with the seller');
  await expect.poll(() => buyer.getBadges()).toMatchObject({ notifications: 0 });
});
