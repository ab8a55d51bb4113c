import { groupThousands, toMoney } from '@qaris/market';
import { UNGUARDED_PAGE } from '@qaris/server/core/http/security-headers';
import { found, parseInput } from '@qaris/server/core/refusal';
import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import * as z from 'zod';
import type { StandIns } from '../stand-ins';
import { WRITER_MODES, type FixedWriter } from '../stand-ins/writer';
import { devPage } from './frame';

const Settlement = z.object({ outcome: z.enum(['paid', 'failed']) });
const WriterBehaviour = z.object({ mode: z.enum(WRITER_MODES), text: z.string().optional() });

type ByReference = { Params: { reference: string } };

/** Each switch takes JSON from a script, or a form from its page, which is then sent onwards. */
export function serveSwitches(http: FastifyInstance, { gateway, writer }: StandIns): void {
  const isForm = (type = ''): boolean => type.includes('urlencoded');

  http.get<ByReference>('/dev/gateway/:reference', UNGUARDED_PAGE, ({ params }, reply) => {
    const { order } = found(gateway.sessions.get(params.reference));
    return reply.type('text/html').send(devPage('Test checkout', checkoutForm(order.halalas)));
  });

  http.post<ByReference>(
    '/dev/gateway/:reference',
    UNGUARDED_PAGE,
    async ({ params, body, headers }, reply) => {
      const order = found(gateway.settle(params.reference, parseInput(Settlement, body).outcome));
      await http.inject({
        method: 'POST',
        url: new URL(order.callbackUrl).pathname,
        body: { id: order.reference },
      });
      return isForm(headers['content-type']) ? reply.redirect(order.returnUrl, 303) : { ok: true };
    },
  );

  http.post('/dev/writer', ({ body, headers }, reply) => {
    writer.behaviour = parseInput(WriterBehaviour, body);
    return isForm(headers['content-type']) ? reply.redirect('/dev', 303) : writer.behaviour;
  });
}

function checkoutForm(halalas: bigint): VNode {
  return (
    <main>
      <form method="post">
        <h2>Test checkout: {groupThousands(toMoney(halalas))} SAR</h2>
        <p>The gateway's card form stands here in production. No card is charged.</p>
        <button name="outcome" value="paid">
          Approve
        </button>
        <button name="outcome" value="failed">
          Decline
        </button>
      </form>
    </main>
  );
}

export function writerSwitch({ behaviour }: FixedWriter): VNode {
  return (
    <form method="post" action="/dev/writer">
      <h2>Description writer: {behaviour.mode}</h2>
      {WRITER_MODES.map((mode) => (
        <button key={mode} name="mode" value={mode}>
          {mode}
        </button>
      ))}
    </form>
  );
}
