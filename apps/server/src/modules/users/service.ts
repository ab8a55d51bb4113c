import type { Identity, ProfileChanges, Trader, User } from '@qaris/contract';
import type { Language } from '@qaris/market';
import { checkAccess } from '../../core/access';
import type { Clock } from '../../core/clock';
import type { Database, Db, Tx } from '../../core/db/database';
import { violates } from '../../core/db/failures';
import { found, Refusal } from '../../core/refusal';
import type { Media } from '../media/service';
import { avatarUrl, toTrader } from './person';
import * as repository from './repository';

export class Users {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly media: Media,
  ) {}

  async get(id: string): Promise<User> {
    return this.toUser(found(await repository.findUser(this.db, id)));
  }

  async trader(viewerId: string | null, id: string): Promise<Trader> {
    return toTrader(found(await repository.findTrader(this.db, viewerId, id)), this.media.links);
  }

  async find(db: Db, identity: Identity): Promise<User | undefined> {
    const row = await repository.findByIdentity(db, identity);
    return row && this.toUser(row);
  }

  async create(tx: Tx, { kind, address }: Identity, language: Language): Promise<User> {
    return this.toUser(
      await repository.insertUser(tx, { [kind]: address, language, createdAt: this.clock.now() }),
    );
  }

  /** Makes a user's simultaneous posts run one after another, and none run past a suspension. */
  async takeTurn(tx: Tx, id: string): Promise<void> {
    checkAccess('member', (await repository.lockUser(tx, id)) ?? null);
  }

  updateProfile(id: string, { avatarUrl, acceptTerms, ...changes }: ProfileChanges): Promise<User> {
    return this.db.transact(async (tx) => {
      const user = found(await repository.lockUser(tx, id));
      // A name and a photo reach other people's chats, so they count as posting.
      if (user.isProfileComplete && (changes.displayName || avatarUrl))
        checkAccess('unsuspended', user);
      const row = await repository.updateUser(tx, id, {
        ...changes,
        avatarId: avatarUrl === undefined ? user.avatarId : await this.setAvatar(tx, id, avatarUrl),
        termsAcceptedAt: user.termsAcceptedAt ?? (acceptTerms ? this.clock.now() : null),
      });
      return this.toUser(found(row));
    });
  }

  async setPhone(tx: Tx, id: string, phone: string): Promise<User> {
    const row = await repository.updateUser(tx, id, { phone }).catch((error: unknown) => {
      throw violates(error, 'users_phone_key') ? new Refusal('phone_taken') : error;
    });
    return this.toUser(found(row));
  }

  /** A null reason lifts the suspension. */
  async setSuspension(tx: Tx, id: string, suspensionReason: string | null): Promise<User> {
    return this.toUser(
      found(
        await repository.updateUser(tx, id, {
          status: suspensionReason ? 'suspended' : 'active',
          suspensionReason,
        }),
      ),
    );
  }

  async lockForDeletion(tx: Tx, id: string): Promise<User> {
    return this.toUser(found(await repository.lockUserFully(tx, id)));
  }

  remove(tx: Tx, id: string): Promise<void> {
    return repository.deleteUser(tx, id);
  }

  private async setAvatar(tx: Tx, id: string, url: string | null): Promise<string | null> {
    const [avatarId = null] = await this.media.setPhotos(tx, {
      recordId: id,
      ownerId: id,
      urls: url ? [url] : [],
      isPublic: true,
      field: 'avatarUrl',
    });
    return avatarId;
  }

  private toUser(row: repository.UserRow): User {
    return {
      ...row,
      authSubject: (row.email ?? row.phone)!,
      avatarUrl: avatarUrl(row.avatarId, this.media.links),
    };
  }
}
