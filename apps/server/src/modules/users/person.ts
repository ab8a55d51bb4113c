import type { Person, Trader } from '@qaris/contract';
import type { Instant } from '@qaris/market';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { MediaLinks } from '../media/links';
import type { ViewerId } from '../visibility/conditions';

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

type Standing = Pick<Trader, 'rating' | 'mayBeRated' | 'shownPhone'>;
export type TraderRow = PersonRow & Standing;
type TraderColumn =
  | (typeof PERSON_COLUMNS)[number]
  | { [Key in keyof Standing]: AliasedRawBuilder<Standing[Key], Key> }[keyof Standing];

export function traderColumns(viewerId: ViewerId): TraderColumn[] {
  return [
    ...PERSON_COLUMNS,
    sql<
      Trader['rating']
    >`(select json_build_object('average', round(avg(stars), 1), 'count', count(*))
      from ratings where rated_id = users.id and is_counted having count(*) > 0)`.as('rating'),
    sql<boolean>`exists(select from ratings where rater_id = ${viewerId} and rated_id = users.id and may_rate)`.as(
      'mayBeRated',
    ),
    sql<string | null>`case when users.shows_phone then users.phone end`.as('shownPhone'),
  ];
}

export function toTrader(row: TraderRow, links: MediaLinks): Trader {
  const { rating, mayBeRated, shownPhone } = row;
  return { ...toPerson(row, links), rating, mayBeRated, shownPhone };
}

export function avatarUrl(avatarId: string | null, links: MediaLinks): string | null {
  return avatarId && links.lasting(avatarId).thumbnailUrl;
}
