import type { User } from '@qaris/contract';
import { setRole } from '@qaris/server/admin/commands';
import type { Services } from '@qaris/server/services';
import { SAMPLE_ACCOUNTS, type SampleAccount } from './accounts';

/** The account behind a test login, made on first use. */
export async function sampleUser({ db, users }: Services, account: SampleAccount): Promise<User> {
  const { phone, displayName, city } = account;
  const identity = { kind: 'phone', address: phone } as const;
  const { id, isProfileComplete } =
    (await users.find(db, identity)) ??
    (await db.transact((tx) => users.create(tx, identity, 'ar')));
  if (!isProfileComplete) await users.updateProfile(id, { displayName, city, acceptTerms: true });
  if (account === SAMPLE_ACCOUNTS.moderator) await setRole(db, phone, 'moderator');
  return users.get(id);
}
