import { DAY, MINUTE } from '@qaris/market';
import { describe, expect, test, vi } from 'vitest';
import { apiClient, refusalsAmong } from '../support/api-client';
import { freshMarket, sharedMarket } from '../support/api-test';

const otherThan = (code) => (code === '000000' ? '111111' : '000000');

describe('codes', () => {
  const market = sharedMarket({ TRUSTED_PROXIES: '127.0.0.1' });

  async function askForCode() {
    const phone = market.newPhone();
    await market.guest.requestCode({ body: { phone } });
    const code = market.codeSentTo(phone);
    return {
      phone,
      code,
      verify: (typed = code) => market.guest.verifyCode({ body: { phone, code: typed } }),
    };
  }

  test('every spelling of a phone or an address is one account', async () => {
    const first = await market.signIn({ phone: '+966501234567' });
    await market.guest.requestCode({ body: { phone: '٠٥٠ ١٢٣ ٤٥٦٧' } });
    const again = await market.guest.verifyCode({
      body: { phone: '966501234567', code: market.codeSentTo(first.phone) },
    });
    expect(again.user).toMatchObject({
      id: first.id,
      phone: first.phone,
      isProfileComplete: false,
    });

    const byMail = await market.signIn({ email: 'sara@example.com' });
    await market.guest.requestCode({ body: { email: 'Sara@Example.com', language: 'en' } });
    expect(market.app.outbox.items[0]).toMatchObject({
      channel: 'email',
      text: expect.stringContaining('Your Qaris code'),
    });
    const { user } = await market.guest.verifyCode({
      body: { email: 'SARA@example.com ', code: market.codeSentTo(byMail.email) },
    });
    expect(user.id).toBe(byMail.id);
  });

  test('the reply is the same whether or not the account exists', async () => {
    const { phone } = await market.signIn();
    expect(await market.guest.requestCode({ body: { phone } })).toEqual(
      await market.guest.requestCode({ body: { phone: market.newPhone() } }),
    );
  });

  test('a code works once, even when tried twice at the same moment', async () => {
    const { verify } = await askForCode();
    expect(await refusalsAmong([verify(), verify()])).toEqual(['code_expired']);
  });

  test('a code lasts five minutes', async () => {
    const [early, late] = [await askForCode(), await askForCode()];
    market.passTime(4.5 * MINUTE);
    await early.verify();
    market.passTime(MINUTE);
    await expect(late.verify()).rejects.toMatchObject({ status: 400, code: 'code_expired' });
  });

  test('a code allows five tries, however fast they come', async () => {
    const { code, verify } = await askForCode();
    const refusals = await refusalsAmong(Array.from({ length: 12 }, () => verify(otherThan(code))));
    expect(refusals.filter((refusal) => refusal === 'wrong_code')).toHaveLength(5);
    await expect(verify()).rejects.toMatchObject({ status: 429, code: 'too_many_tries' });
  });

  test('a resend waits a minute, and replaces the code', async () => {
    const { phone, verify } = await askForCode();
    await expect(market.guest.requestCode({ body: { phone } })).rejects.toMatchObject({
      status: 429,
      code: 'resend_too_soon',
      retryAfterSeconds: expect.any(Number),
    });
    market.passTime(MINUTE);
    await market.guest.requestCode({ body: { phone } });
    await expect(verify()).rejects.toMatchObject({ code: 'wrong_code' });
    await verify(market.codeSentTo(phone));
  });

  test("a stranger's ten requests do not lock the owner out", async () => {
    const body = { phone: market.newPhone() };
    const stranger = apiClient(market.url, null, { 'x-forwarded-for': '203.0.113.9' });
    market.passTimeUntilMorning();
    for (let sent = 0; sent < 10; sent++) {
      await stranger.requestCode({ body });
      market.passTime(MINUTE);
    }
    await expect(stranger.requestCode({ body })).rejects.toMatchObject({
      status: 429,
      code: 'too_many_codes',
    });
    await market.signIn(body);
    market.passTime(DAY);
    await stranger.requestCode({ body });
  });

  test('a code that could not be sent can be asked for again at once', async () => {
    const phone = market.newPhone();
    vi.spyOn(market.app.outbox.sms, 'send').mockRejectedValueOnce(new Error('down'));
    await expect(market.guest.requestCode({ body: { phone } })).rejects.toMatchObject({
      status: 502,
      code: 'code_not_sent',
    });
    await market.signIn({ phone });
  });

  test('codes and tokens are stored only as hashes', async () => {
    const { phone, code } = await askForCode();
    const { token } = await market.signIn();
    const stored = JSON.stringify(
      await Promise.all(
        ['sign_in_codes', 'sessions', 'daily_quotas'].map((table) => market.sql(`table ${table}`)),
      ),
    );
    for (const secret of [code, token, phone]) expect(stored).not.toContain(secret);
  });

  test('a token is renewed by use, and expires after 60 idle days', async () => {
    const [active, idle] = [await market.signIn(), await market.signIn()];
    market.passTime(40 * DAY);
    await active.getMe();
    market.passTime(21 * DAY);
    await active.getMe();
    await expect(idle.getMe()).rejects.toMatchObject({ status: 401, code: 'signed_out' });
    await expect(idle.searchListings()).rejects.toMatchObject({ status: 401 });
  });

  test('signing out revokes that token and no other', async () => {
    const phone = await market.signIn();
    const tablet = await market.signIn({ phone: phone.phone });
    await phone.signOut();
    await expect(phone.getMe()).rejects.toMatchObject({ status: 401 });
    expect(await tablet.getMe()).toMatchObject({ id: phone.id });
  });
});

describe('daily totals', () => {
  const market = freshMarket({ SMS_DAILY_CODES: '2' });

  test('SMS stops at the total in the settings, and mail goes on', async () => {
    market.passTimeUntilMorning();
    const requests = [1, 2, 3].map(() =>
      market.guest.requestCode({ body: { phone: market.newPhone() } }),
    );
    expect(await refusalsAmong(requests)).toEqual(['too_many_codes']);
    await market.signIn({ email: 'sara@example.com' });
  });

  test('one address opens fifty e-mail accounts a day, and its old accounts still sign in', async () => {
    market.passTimeUntilMorning();
    for (let n = 0; n < 50; n++) await market.signIn({ email: `user${n}@example.com` });
    await expect(market.signIn({ email: 'one-more@example.com' })).rejects.toMatchObject({
      code: 'too_many_accounts',
    });
    await market.signIn({ email: 'user0@example.com' });
  });
});
