import type { Identity, Session } from '@qaris/contract';
import type { Language } from '@qaris/market';
import type { Quota } from '../core/quotas';
import type { Services } from '../services';
import { resumeStanding } from './resume-standing';

/** Per IP address. A mailbox costs nothing to make, so those accounts are capped harder. */
const NEW_ACCOUNTS: Record<Identity['kind'], Quota> = {
  phone: { name: 'phone accounts', perDay: 300, refusal: 'too_many_accounts' },
  email: { name: 'e-mail accounts', perDay: 50, refusal: 'too_many_accounts' },
};

export function signIn(
  services: Services,
  { identity, code, language }: { identity: Identity; code: string; language: Language },
  ip: string,
): Promise<Session> {
  const { codes, users, sessions, quotas } = services;
  return codes.redeem({ identity, purpose: 'sign-in' }, code, async (tx) => {
    let user = await users.find(tx, identity);
    if (!user) {
      await quotas.spend(tx, NEW_ACCOUNTS[identity.kind], ip);
      user = await resumeStanding(
        services,
        tx,
        await users.create(tx, identity, language),
        identity.address,
      );
    }
    return { user, accessToken: await sessions.open(tx, user.id) };
  });
}
