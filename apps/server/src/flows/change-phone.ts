import type { CodeSent, User } from '@qaris/contract';
import type { Viewer } from '../core/access';
import type { Challenge } from '../modules/auth/codes';
import type { Services } from '../services';
import { resumeStanding } from './resume-standing';

export async function requestPhoneCode(
  { db, codes, commissions }: Services,
  viewer: Viewer,
  phone: string,
  ip: string,
): Promise<CodeSent> {
  await commissions.checkNothingOwed(db, { sellerId: viewer.id });
  return codes.send(challengeFor(viewer, phone), viewer.language, ip);
}

export function changePhone(
  services: Services,
  viewer: Viewer,
  phone: string,
  code: string,
): Promise<User> {
  const { codes, users, commissions } = services;
  return codes.redeem(challengeFor(viewer, phone), code, async (tx) => {
    await commissions.checkNothingOwed(tx, { sellerId: viewer.id });
    return resumeStanding(services, tx, await users.setPhone(tx, viewer.id, phone), phone);
  });
}

function challengeFor(viewer: Viewer, address: string): Challenge {
  return { identity: { kind: 'phone', address }, purpose: `new-phone-of:${viewer.id}` };
}
