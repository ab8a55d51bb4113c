import { MINUTE } from '@qaris/market';
import { beforeEach, expect, test, vi } from 'vitest';
import { freshMarket } from '../support/api-test';

const market = freshMarket();
let seller, id, gateway;

beforeEach(async () => {
  ({ seller, id } = await market.deal());
  gateway = market.app.gateway;
});

const pay = async () => (await seller.payCommission({ id })).reference;
const commission = () => seller.getCommission({ id });
const callback = (reference) =>
  market.guest.gatewayCallback({ body: { id: reference, status: 'paid', amount: 120_000 } });
const payable = () =>
  [...gateway.sessions.values()]
    .filter(({ state }) => state !== 'ended')
    .map((session) => session.id);
const refunds = () => market.sql('select minor_units, currency from refunds_due');

function charge(reference, minorUnits = 120_000n, currency = 'SAR') {
  Object.assign(gateway.sessions.get(reference), {
    state: 'ended',
    charges: [{ id: `pay-${reference}`, minorUnits, currency }],
  });
  return callback(reference);
}

async function pollAfter(minutes) {
  market.passTime(minutes * MINUTE);
  await market.runJob('checkPayments');
}

test('double taps and coming back all share one session and one attempt', async () => {
  const references = [...(await Promise.all([pay(), pay(), pay()])), await pay()];
  expect([...new Set(references)]).toEqual(payable());
  expect(await market.sql('select status from payment_attempts')).toEqual([{ status: 'pending' }]);
});

test('a forged callback pays nothing, and a repeated one changes nothing', async () => {
  const reference = await pay();
  await Promise.all([callback(reference), callback('unknown')]);
  await expect(
    market.guest.gatewayWebhook({ body: { secret_token: 'guess' } }),
  ).rejects.toMatchObject({ status: 403 });
  expect(await commission()).toMatchObject({ status: 'pending' });

  gateway.settle(reference, 'paid');
  await market.guest.gatewayWebhook({
    body: { secret_token: 'dev', type: 'payment_paid', data: { invoice_id: reference } },
  });
  const paid = await commission();
  expect(paid).toMatchObject({ status: 'paid', receiptNumber: 100_001 });
  await Promise.all([callback(reference), callback(reference)]);
  expect([await commission(), await refunds()]).toEqual([paid, []]);
  await expect(pay()).rejects.toMatchObject({ status: 409, code: 'already_paid' });
});

test('polling checks an unconfirmed payment ahead of a backlog of ended sessions', async () => {
  gateway.settle(await pay(), 'paid');
  await market.sql(
    `insert into payment_sessions (id, commission_id, amount_sar, is_live, creating_until, check_after, created_at)
    select gen_random_uuid(), commission_id, amount_sar, false, created_at, created_at, created_at
    from payment_sessions, generate_series(1, 50)`,
  );
  await market.sql(
    `insert into payment_attempts (session_id, status, failure, earlier_declines, created_at)
    select id, 'failed', 'gateway_unavailable', '{}', created_at from payment_sessions where not is_live`,
  );

  await pollAfter(1);
  expect(await commission()).toMatchObject({ status: 'paid' });
});

test('a retry reuses the session, and the old decline does not fail it', async () => {
  const reference = await pay();
  gateway.settle(reference, 'failed');
  expect(await seller.checkCommission({ id })).toMatchObject({
    status: 'failed',
    failure: 'insufficient_funds',
  });

  expect(await pay()).toBe(reference);
  await callback(reference);
  expect(await commission()).toMatchObject({ status: 'pending', failure: null });
  await charge(reference);
  expect(await market.sql('select status from payment_attempts order by seq')).toEqual([
    { status: 'failed' },
    { status: 'paid' },
  ]);
});

test('a payment made while the server was down is found without any callback', async () => {
  const reference = await pay();
  await market.stop();
  gateway.settle(reference, 'paid');
  await market.start();
  await pollAfter(1);
  expect(await commission()).toMatchObject({ status: 'paid' });
});

test.each([
  [100n, 'SAR'],
  [120_000n, 'USD'],
])(
  'a confirmation of %s in %s pays nothing, and is listed for refund',
  async (minorUnits, currency) => {
    await charge(await pay(), minorUnits, currency);
    expect(await commission()).toMatchObject({ status: 'failed', failure: 'wrong_amount' });
    expect(await refunds()).toEqual([{ minor_units: String(minorUnits), currency }]);
  },
);

test('an answer about another session is not believed', async () => {
  const reference = await pay();
  vi.spyOn(gateway, 'fetch').mockResolvedValueOnce({
    id: 'other',
    state: 'ended',
    declines: [],
    charges: [{ id: 'p', minorUnits: 120_000n, currency: 'SAR' }],
  });
  await expect(callback(reference)).rejects.toMatchObject({ status: 502 });
  expect(await commission()).toMatchObject({ status: 'pending' });
});

test.each([true, false])(
  'a timeout while creating leaves one payable session (it was created: %s)',
  async (wasCreated) => {
    const create = gateway.create.bind(gateway);
    vi.spyOn(gateway, 'create').mockImplementationOnce(async (order) => {
      if (wasCreated) await create(order);
      throw new Error('timeout');
    });
    await expect(pay()).rejects.toMatchObject({ status: 502, code: 'gateway_failed' });
    expect(await commission()).toMatchObject({ status: 'failed', failure: 'gateway_unavailable' });
    expect([await pay()]).toEqual(payable());
  },
);

test('an abandoned attempt fails; late money on it still pays, and closes the newer session', async () => {
  const old = await pay();
  await pollAfter(29);
  expect(await commission()).toMatchObject({ status: 'pending' });
  await pollAfter(2);
  expect([await commission(), payable()]).toMatchObject([
    { status: 'failed', failure: 'abandoned' },
    [],
  ]);

  const newer = await pay();
  await charge(old);
  expect([await commission(), payable()]).toMatchObject([{ status: 'paid' }, []]);
  await charge(newer);
  expect([await commission(), await refunds()]).toMatchObject([
    { status: 'paid', gatewayRef: `pay-${old}` },
    [{ minor_units: '120000' }],
  ]);
});

test('an amount is corrected only once the old session can no longer be paid', async () => {
  const correct = () => seller.correctCommission({ id, body: { dealAmountSar: 100_000 } });
  const old = await pay();
  await expect(correct()).rejects.toMatchObject({ code: 'payment_under_way' });
  gateway.settle(old, 'failed');
  await callback(old);
  vi.spyOn(gateway, 'cancel').mockRejectedValueOnce(new Error('refused'));
  await expect(correct()).rejects.toMatchObject({ code: 'payment_under_way' });

  expect([await correct(), payable()]).toMatchObject([{ status: 'due', amountSar: '1000.00' }, []]);
  expect(await market.sql('table commission_corrections')).toMatchObject([
    { old_deal_amount_sar: '120000.00', new_deal_amount_sar: '100000.00' },
  ]);
  await charge(await pay(), 100_000n);
  await expect(correct()).rejects.toMatchObject({ code: 'already_paid' });
});
