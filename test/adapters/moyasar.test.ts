import { moyasarGateway } from '@qaris/server/outside/payments/moyasar';
import { expect, test } from 'vitest';
import { BAD_ANSWERS, localHttp } from '../support/local-http';

const ORDER = {
  reference: 'ref-1',
  halalas: 120_000n,
  expiresAt: '2027-01-08T10:00:00.000Z',
  callbackUrl: 'https://q.example/cb',
  returnUrl: 'https://q.example/back',
};
const INVOICE = {
  id: 'inv-1',
  status: 'initiated',
  amount: 120_000,
  currency: 'SAR',
  description: 'Qaris commission ref-1',
  url: 'https://checkout.example/inv-1',
  payments: [],
};
const payment = (status, source = {}) => ({
  id: `pay-${status}`,
  status,
  amount: 120_000,
  currency: 'SAR',
  source,
});

async function moyasar(answer) {
  const { url, requests } = await localHttp(() => answer);
  return {
    requests,
    gateway: moyasarGateway(
      { MOYASAR_URL: `${url}/v1`, MOYASAR_SECRET_KEY: 'sk_test_1', MOYASAR_WEBHOOK_SECRET: 'hook' },
      1500,
    ),
  };
}

test('creates an invoice in halalas, with the key as the Basic user', async () => {
  const { gateway, requests } = await moyasar([201, INVOICE]);
  expect(await gateway.create(ORDER)).toEqual({
    id: 'inv-1',
    checkoutUrl: INVOICE.url,
    state: 'open',
    charges: [],
    declines: [],
  });
  expect(requests).toMatchObject([
    { method: 'POST', path: '/v1/invoices', headers: { authorization: 'Basic c2tfdGVzdF8xOg==' } },
  ]);
  expect(JSON.parse(requests[0].body)).toMatchObject({
    amount: 120_000,
    currency: 'SAR',
    callback_url: ORDER.callbackUrl,
    success_url: ORDER.returnUrl,
    expired_at: ORDER.expiresAt,
    metadata: { reference: 'ref-1' },
  });
});

test.each([
  [
    'paid',
    [payment('failed'), payment('paid')],
    { state: 'ended', charges: [{ id: 'pay-paid', minorUnits: 120_000n, currency: 'SAR' }] },
  ],
  ['paid', undefined, { state: 'ended', charges: [{ minorUnits: 120_000n }] }],
  ['refunded', [payment('refunded')], { state: 'ended', charges: [] }],
  ['expired', [], { state: 'ended', charges: [] }],
  ['on_hold', [], { state: 'busy' }],
  ['something_new', [], { state: 'busy' }],
  ['initiated', [payment('initiated')], { state: 'busy', charges: [] }],
  [
    'initiated',
    [payment('failed', { message: 'INSUFFICIENT FUNDS', response_code: '51' })],
    { state: 'open', declines: [{ reason: 'insufficient_funds' }] },
  ],
  [
    'initiated',
    [payment('failed', { message: 'DECLINED: EXPIRED CARD', response_code: '54' })],
    { declines: [{ reason: 'expired_card' }] },
  ],
  [
    'initiated',
    [payment('failed', { message: '3-D Secure transaction attempt failed' })],
    { declines: [{ reason: 'not_authenticated' }] },
  ],
  [
    'failed',
    [payment('failed', { message: 'DECLINED', response_code: '05' })],
    { state: 'ended', declines: [{ reason: 'declined' }] },
  ],
])('reads a %s invoice (case %#)', async (status, payments, session) => {
  const { gateway } = await moyasar([200, { ...INVOICE, status, payments }]);
  expect(await gateway.fetch('inv-1')).toMatchObject(session);
});

test('finds a lost invoice by its reference, even if the filter is ignored', async () => {
  const { gateway, requests } = await moyasar([
    200,
    { invoices: [{ ...INVOICE, id: 'other', description: 'Someone else' }, INVOICE] },
  ]);
  expect([await gateway.findByReference('ref-1'), await gateway.findByReference('ref-2')]).toEqual([
    'inv-1',
    undefined,
  ]);
  expect(requests[0].query).toEqual({ 'metadata[reference]': 'ref-1' });
});

test('cancels with PUT, and knows its own webhook secret', async () => {
  const { gateway, requests } = await moyasar([200, { ...INVOICE, status: 'canceled' }]);
  await gateway.cancel('inv-1');
  expect(requests).toMatchObject([{ method: 'PUT', path: '/v1/invoices/inv-1/cancel' }]);
  expect(['hook', 'guess', ''].map(gateway.isWebhookSecret)).toEqual([true, false, false]);
});

test.each(BAD_ANSWERS)('fails on %s', async (_, answer, cause) => {
  const { gateway } = await moyasar(answer);
  await Promise.all(
    [
      gateway.create(ORDER),
      gateway.fetch('inv-1'),
      gateway.findByReference('ref-1'),
      gateway.cancel('inv-1'),
    ].map((call) => expect(call).rejects.toThrow(cause)),
  );
});
