import type { Person } from '@qaris/contract';
import type { Instant } from '@qaris/market';
import type { MediaLinks } from '../media/links';

/** What a query that joins `users` selects to show that user to other people. */
export const PERSON_COLUMNS = [
  'users.id as personId',
  'users.displayName as personName',
  'users.avatarId as personAvatarId',
  'users.city as personCity',
  'users.createdAt as personSince',
] as const;

export interface PersonRow {
  personId: string;
  personName: string;
  personAvatarId: string | null;
  personCity: string | null;
  personSince: Instant;
}

export function toPerson(row: PersonRow, links: MediaLinks): Person {
  return {
    id: row.personId,
    displayName: row.personName,
    avatarUrl: avatarUrl(row.personAvatarId, links),
    city: row.personCity,
    createdAt: row.personSince,
  };
}

export function avatarUrl(avatarId: string | null, links: MediaLinks): string | null {
  return avatarId && links.lasting(avatarId).thumbnailUrl;
}
