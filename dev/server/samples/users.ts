import type { User } from '@qaris/contract';
import type { Services } from '@qaris/server/services';

/** The account behind a test login, made on first use. */
export async function sampleUser(
  { db, users }: Services,
  { phone, displayName, city }: { phone: string; displayName: string; city: string },
): Promise<User> {
  const identity = { kind: 'phone', address: phone } as const;
  const user =
    (await users.find(db, identity)) ??
    (await db.transact((tx) => users.create(tx, identity, 'ar')));
  return user.isProfileComplete
    ? user
    : users.updateProfile(user.id, { displayName, city, acceptTerms: true });
}
