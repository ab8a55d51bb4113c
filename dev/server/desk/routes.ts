import { Phone, type Session } from '@qaris/contract';
import type { App } from '@qaris/server/app';
import { UNGUARDED_PAGE } from '@qaris/server/core/http/security-headers';
import { found, parseInput } from '@qaris/server/core/refusal';
import * as z from 'zod';
import { SAMPLE_ACCOUNTS } from '../samples/accounts';
import { sampleUser } from '../samples/users';
import type { StandIns } from '../stand-ins';
import { deskPage, outboxPage } from './page';
import { serveSwitches } from './switches';

const SampleLogin = z.object({ phone: Phone });

export function serveDesk(
  { http, services }: App,
  standIns: StandIns,
  browserAppUrl?: string,
): void {
  async function signIn(input: unknown): Promise<Session> {
    const { phone } = parseInput(SampleLogin, input);
    const account = found(Object.values(SAMPLE_ACCOUNTS).find((sample) => sample.phone === phone));
    const user = await sampleUser(services, account);
    return { user, accessToken: await services.sessions.open(services.db, user.id) };
  }

  serveSwitches(http, standIns);
  http.get('/dev', UNGUARDED_PAGE, (_, reply) =>
    reply.type('text/html').send(deskPage(standIns, browserAppUrl)),
  );
  http.get('/dev/outbox', () => ({ items: standIns.outbox.items }));
  http.get('/dev/outbox/page', (_, reply) =>
    reply.type('text/html').send(outboxPage(standIns.outbox)),
  );
  http.post('/dev/sign-in', ({ body }) => signIn(body));
  http.get('/dev/open', UNGUARDED_PAGE, async ({ query }, reply) => {
    const { accessToken, user } = await signIn(query);
    if (user.role === 'moderator') {
      return reply
        .type('text/html')
        .send(
          `<script>sessionStorage['qaris.console.token'] = '${accessToken}'; location.replace('/console/')</script>`,
        );
    }
    return reply.redirect(`${found(browserAppUrl)}/#token=${accessToken}&userId=${user.id}`);
  });
}
