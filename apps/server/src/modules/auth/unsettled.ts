import type { Tx } from '../../core/db/database';
import type { Keyring } from '../../core/keyring';

interface Unsettled {
  suspensionReason: string | null;
  commissionIds: string[];
}

/** Keeps a deleted account's debt or suspension under a keyed hash of each address it signed in with. */
export class UnsettledIdentities {
  constructor(private readonly keyring: Keyring) {}

  async keep(tx: Tx, address: string, unsettled: Unsettled): Promise<void> {
    await tx
      .insertInto('unsettledIdentities')
      .values({ identityHash: this.keyring.sign('identity', address), ...unsettled })
      .execute();
  }

  take(tx: Tx, address: string): Promise<Unsettled | undefined> {
    return tx
      .deleteFrom('unsettledIdentities')
      .where('identityHash', '=', this.keyring.sign('identity', address))
      .returningAll()
      .executeTakeFirst();
  }
}
