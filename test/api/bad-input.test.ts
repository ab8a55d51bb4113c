import { CLIENT_EVENTS, ROUTES } from '@qaris/contract';
import { DAY } from '@qaris/market';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { sharedMarket } from '../support/api-test';
import { callFor, setScene } from '../support/scene';

const market = sharedMarket();

const NASTY = [
  null,
  true,
  '',
  -1,
  0.5,
  1e308,
  2 ** 53,
  '9'.repeat(40),
  'ab\u0000cde',
  '\uD83D lone',
  "'\\%_ & | !(:*",
  '999999999999999999',
  '-999999999999999999_999999999999999999',
  '0000-01-01',
  '9999-12-31',
  'constructor',
  'ﷺ'.repeat(40),
  'x'.repeat(3000),
  [],
  [null],
  ['\u0000'],
  {},
  { toString: 1 },
];

function fieldsOf(schema) {
  const { properties = {}, oneOf = [] } = schema ? z.toJSONSchema(schema, { io: 'input' }) : {};
  return [
    ...new Set([properties, ...oneOf.map((option) => option.properties)].flatMap(Object.keys)),
  ];
}

/** The good input with one field spoiled: by each known trouble-maker, and by seeded random values. */
function spoiled(good, fields) {
  return fields.flatMap((field, seed) => {
    const inner =
      good[field]?.constructor === Object ? spoiled(good[field], Object.keys(good[field])) : [];
    const random = fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), {
      seed,
      numRuns: 4,
    });
    return [...NASTY, ...random, ...inner].map((value) => ({ ...good, [field]: value }));
  });
}

const asText = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
    ]),
  );

const TAKING_INPUT = Object.entries(ROUTES).filter(
  ([, { path, query, body }]) => path.includes(':') || query || body,
);

test.each(TAKING_INPUT)('%s never fails on bad input', async (name, route) => {
  market.passTime(DAY);
  const scene = await setScene(market);
  const isForOthers = ['openConversation', 'makeOffer', 'report'].includes(name);
  const caller =
    route.access === 'moderator'
      ? await market.moderator()
      : isForOthers
        ? scene.partner
        : scene.owner;
  const good = await callFor(name, market, scene, caller);

  const calls = [
    ...spoiled({}, route.path.match(/(?<=:)\w+/g) ?? []).map(asText),
    ...spoiled(good.query, fieldsOf(route.query)).map((query) => ({ query: asText(query) })),
    ...(route.body
      ? [...NASTY, { text: 'x'.repeat(70_000) }, ...spoiled(good.body, fieldsOf(route.body))]
      : []
    ).map((body) => ({ body })),
  ];
  for (const call of calls) {
    const status = await caller[name]({ ...good, ...call }).then(
      () => 200,
      (error) => error.status,
    );
    expect(status, JSON.stringify(call).slice(0, 300)).toBeLessThan(500);
  }
});

test.each(Object.entries(CLIENT_EVENTS))(
  '%s never fails on bad input',
  async (event, { input }) => {
    const { id, buyer, seller } = await market.chat();
    for (const payload of [
      ...NASTY,
      Buffer.from('bytes'),
      ...spoiled({ conversationId: id, text: 'مرحبا' }, fieldsOf(input)),
    ]) {
      buyer.socket.emit(event, payload, 'no callback');
      expect(
        (await buyer.socket.emitWithAck(event, payload)).code,
        JSON.stringify(payload),
      ).not.toBe('server_error');
    }

    buyer.socket.emit(event, { text: 'x'.repeat(200_000) });
    await expect.poll(() => buyer.socket.connected).toBe(false);
    expect(await seller.send(id, 'ما زلت هنا')).toMatchObject({ ok: true });
  },
);

test.each([
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', ''],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nnever ends',
  ],
  ['multipart/form-data; boundary=x', '--x\r\nnot a header\r\n\r\n--x--'],
])('a broken form is refused (case %#)', async (type, body) => {
  const { token } = await market.member();
  const { status } = await fetch(`${market.url}/media`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${token}`, 'content-type': type },
  });
  expect([400, 415]).toContain(status);
});
