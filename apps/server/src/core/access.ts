import type { Access, User } from '@qaris/contract';
import { Refusal } from './refusal';

type Standing = Pick<User, 'role' | 'status' | 'suspensionReason' | 'isProfileComplete'>;

/** The signed-in caller. */
export interface Viewer extends Standing, Pick<User, 'id' | 'language'> {
  tokenHash: string;
}

/** Resolves a token, or refuses it as signed out. */
export type Authenticate = (token: string) => Promise<Viewer>;

export function checkAccess(access: Access, viewer: Standing | null): void {
  if (access === 'anyone') return;
  if (!viewer) throw new Refusal('signed_out');
  if (access === 'signed_in') return;
  if (viewer.status === 'suspended')
    throw new Refusal('suspended', { reason: viewer.suspensionReason ?? undefined });
  if (access === 'member' && !viewer.isProfileComplete) throw new Refusal('profile_incomplete');
  if (access === 'moderator' && viewer.role !== 'moderator') throw new Refusal('forbidden');
}
