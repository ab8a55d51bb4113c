import { Email, Phone, type Identity, type Platform, type User } from '@qaris/contract';
import { isVersionAbove, toMoney } from '@qaris/market';
import type { Database } from '../core/db/database';
import { migrate } from '../core/db/migrate';
import { SetupError } from '../core/startup';
import { findRefundsDue } from '../modules/deals/sessions-repository';
import { findVersions, saveVersions } from '../modules/site/app-versions';
import { findByIdentity, updateUser } from '../modules/users/repository';

// Each command returns what it has to say.

export async function applyMigrations(db: Database): Promise<string> {
  const applied = await migrate(db.pool.options.connectionString!);
  return applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The database is up to date.';
}

export async function setRole(db: Database, typed: string, role: User['role']): Promise<string> {
  return `${await changeAccount(db, typed, { role })} is now a ${role}.`;
}

export async function listModerators(db: Database): Promise<string> {
  const moderators = await db
    .selectFrom('users')
    .select(['phone', 'email', 'displayName'])
    .where('role', '=', 'moderator')
    .orderBy('createdAt')
    .execute();
  const lines = moderators.map(({ phone, email, displayName }) =>
    [phone, email, displayName].filter(Boolean).join('  '),
  );
  return lines.join('\n') || 'There are no moderators.';
}

/** For a suspension that came back with a new account, and so has no case in the console. */
export async function liftSuspension(db: Database, typed: string): Promise<string> {
  return `${await changeAccount(db, typed, { status: 'active', suspensionReason: null })} is active.`;
}

async function changeAccount(
  db: Database,
  typed: string,
  changes: Parameters<typeof updateUser>[2],
): Promise<string> {
  const kind: Identity['kind'] = typed.includes('@') ? 'email' : 'phone';
  const address = (kind === 'email' ? Email : Phone).safeParse(typed).data;
  if (!address)
    throw new SetupError(`"${typed}" is not a Saudi mobile number or an e-mail address.`);
  const user = await findByIdentity(db, { kind, address });
  if (!user)
    throw new SetupError(
      `No account signs in with ${typed}. Its owner must first sign in once, in the app or at /console/.`,
    );
  await db.transact((tx) => updateUser(tx, user.id, changes));
  return address;
}

export async function setVersions(
  db: Database,
  platform: Platform,
  changes: { latest?: string; minimum?: string },
): Promise<string> {
  const versions = { ...(await findVersions(db, platform)), ...changes };
  const { latest, minimum } = versions;
  const malformed = [latest, minimum].find((version) => !/^\d+(\.\d+){0,2}$/.test(version));
  if (malformed !== undefined)
    throw new SetupError(`"${malformed}" is not a version such as 1.2.0.`);
  if (isVersionAbove(minimum, latest))
    throw new SetupError(
      `The minimum, ${minimum}, is above the latest, ${latest}. Pass --latest and --minimum together.`,
    );
  await saveVersions(db, versions);
  return `${platform}: latest ${latest}, minimum ${minimum}.`;
}

export async function listRefunds(db: Database): Promise<string> {
  const lines = (await findRefundsDue(db)).map(
    ({ paymentId, sessionId, minorUnits, currency }) =>
      `${toMoney(BigInt(minorUnits))} ${currency}  payment ${paymentId}  reference ${sessionId}`,
  );
  return lines.join('\n') || 'No refunds are due.';
}
