import { expect, test } from './support/fixtures';

test('a guest who taps Post signs up and lands in the form', async ({ market, openPhone }) => {
  const phone = await openPhone();
  await phone.tap('Post a listing');
  await phone.signIn(market, market.newPhone());
  await phone.fill({ Name: 'Abu Khalid' });
  await phone.pickCity('Abha');
  await phone.tap('Get started');
  await phone.sees('Accept the terms to continue');

  await phone.control('I accept', 'switch').click();
  await phone.tap('Get started');
  await phone.sees('What are you listing?');
});

test('signing in by e-mail survives a mistyped code', async ({ market, openPhone }) => {
  const { email } = await market.member({ displayName: 'Sara' }, { email: 'sara@example.com' });
  const phone = await openPhone();
  await phone.openTab('Account');
  await phone.tap('Sign in');
  await phone.choose('By e-mail');
  await phone.fill({ 'E-mail address': 'Sara@Example.com' });
  await phone.tap('Send the code');
  await phone.sees('Enter your code');
  const code = market.codeSentTo(email);
  await phone.fill({ Code: code === '000000' ? '111111' : '000000' });
  await phone.sees('That code is wrong');
  await phone.fill({ Code: code });
  await phone.sees(/^Sara$/, 'My listings');
});

test('the name, avatar and phone can be changed, and unsaved typing is asked about', async ({
  market,
  openPhone,
}) => {
  const user = await market.member();
  const phone = await openPhone(user, { path: '/account' });
  await phone.tap('Edit', 'Add a photo');
  await phone.pickPhotos('red');
  await expect.poll(async () => (await user.getMe()).avatarUrl).not.toBeNull();
  await phone.fill({ Name: 'Najd Fleet' });
  await phone.tap('Back');
  await phone.sees('Leave without saving?');
  await phone.tap('Cancel', 'Save', 'Mobile number');

  await phone.signIn(market, '+966509998888');
  await phone.sees('Sign out', '050 999 8888', 'Najd Fleet');
});

test('the app opens in Arabic, and changes language and direction without a restart', async ({
  market,
  openPhone,
}) => {
  const user = await market.member();
  const phone = await openPhone(user, { language: null });
  expect((await phone.control('الرئيسية', 'tab').boundingBox()).x).toBeGreaterThan(200);
  await phone.openTab('حسابي');
  await phone.tap('English');
  expect((await phone.control('Home', 'tab').boundingBox()).x).toBe(0);
  await expect.poll(async () => (await user.getMe()).language).toBe('en');
  await phone.launch();
  await phone.sees('No listings yet');
});

test('a 401 returns to the guest view, and the draft waits for its own account', async ({
  market,
  openPhone,
}) => {
  const [owner, other] = [await market.member(), await market.member()];
  const phone = await openPhone(owner);
  await phone.tap('Post a listing');
  await phone.openCard('Spare parts');
  await market.sql('delete from sessions where user_id = $1', owner.id);
  await phone.pickPhotos('red');
  await phone.sees('You were signed out', 'No listings yet');

  await phone.tap('Post a listing');
  await phone.signIn(market, other.phone);
  await phone.sees('What are you listing?');
  await phone.tap('Back');
  await phone.openTab('Account');
  await phone.tap('Sign out');
  await phone.sees('Sign out?');
  await phone.tap('Sign out', 'Post a listing');

  await phone.signIn(market, owner.phone);
  await expect(phone.control(/^Photo 1 of 1$/)).toBeVisible();
});
