import { expect, test } from 'vitest';
import { sharedMarket } from '../support/api-test';

const market = sharedMarket();

test('posting waits for a name, a city and the terms', async () => {
  const newcomer = await market.signIn();
  await newcomer.updateMe({ body: { displayName: '  سارة   العتيبي ', city: 'jeddah' } });
  await expect(newcomer.post()).rejects.toMatchObject({ status: 403, code: 'profile_incomplete' });

  const me = await newcomer.updateMe({ body: { acceptTerms: true, language: 'en' } });
  expect(me).toMatchObject({
    displayName: 'سارة العتيبي',
    city: 'jeddah',
    language: 'en',
    isProfileComplete: true,
  });
  await newcomer.post();
});

test('a profile names each wrong field, and cannot grant itself a role', async () => {
  const user = await market.member();
  await expect(user.updateMe({ body: { displayName: 'x', city: 'paris' } })).rejects.toMatchObject({
    status: 400,
    fields: { displayName: 'too_short', city: 'unknown_city' },
  });
  expect(await user.updateMe({ body: { role: 'moderator', phone: '0509999999' } })).toMatchObject({
    role: 'user',
    phone: user.phone,
  });
});

test('an avatar is public until it is replaced or removed', async () => {
  const user = await market.member();
  const { avatarUrl } = await user.updateMe({ body: { avatarUrl: await user.upload() } });
  expect(await user.updateMe({ body: { avatarUrl, city: 'abha' } })).toMatchObject({ avatarUrl });
  expect((await fetch(avatarUrl)).status).toBe(200);

  expect(await user.updateMe({ body: { avatarUrl: null } })).toMatchObject({ avatarUrl: null });
  expect((await fetch(avatarUrl)).status).toBe(404);
});

test('a new phone needs the code sent to it, which signs nobody in', async () => {
  const user = await market.member();
  const phone = market.newPhone();
  await user.requestPhoneCode({ body: { phone } });
  const body = { phone, code: market.codeSentTo(phone) };
  await expect(market.guest.verifyCode({ body })).rejects.toMatchObject({ code: 'code_expired' });

  expect(await user.changePhone({ body })).toMatchObject({ phone, authSubject: phone });
  expect((await market.signIn({ phone })).id).toBe(user.id);
  expect((await market.signIn({ phone: user.phone })).id).not.toBe(user.id);
});

test("another account's phone is refused only after its code is proved", async () => {
  const [user, { phone }] = [await market.member(), await market.member()];
  await user.requestPhoneCode({ body: { phone } });
  await expect(
    user.changePhone({ body: { phone, code: market.codeSentTo(phone) } }),
  ).rejects.toMatchObject({ status: 409, code: 'phone_taken' });
});
