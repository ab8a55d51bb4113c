import { LANGUAGES } from '@qaris/market';
import * as z from 'zod';
import { blankable, CityId, line, PhotoUrl } from '../inputs';
import { Timestamp, Uuid } from '../outputs';
import type { RouteTable } from '../route';

export const NAME_LENGTH = { min: 2, max: 50 };

/** What other people may know of a user. */
export const Person = z.object({
  id: Uuid,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  city: z.string().nullable(),
  createdAt: Timestamp,
});
export type Person = z.infer<typeof Person>;

/** A person as someone about to deal with them sees them. */
export const Trader = Person.extend({
  rating: z.object({ average: z.number(), count: z.int() }).nullable(),
  mayBeRated: z.boolean().describe('The caller has dealt with them since last rating them.'),
  shownPhone: z.string().nullable().describe('Only if they chose to show it.'),
});
export type Trader = z.infer<typeof Trader>;

export const User = Person.extend({
  authSubject: z.string(),
  phone: z.string().nullable(),
  showsPhone: z.boolean(),
  email: z.string().nullable(),
  language: z.enum(LANGUAGES),
  role: z.enum(['user', 'moderator']),
  status: z.enum(['active', 'suspended']),
  suspensionReason: z.string().nullable(),
  isProfileComplete: z
    .boolean()
    .describe('The account has a name and a city, and accepted the terms.'),
});
export type User = z.infer<typeof User>;

export const FirstProfile = z.object({
  displayName: line(NAME_LENGTH.min, NAME_LENGTH.max),
  city: CityId,
  acceptTerms: z.boolean().refine((accepted) => accepted, 'required'),
});

export const ProfileChanges = FirstProfile.partial().extend({
  showsPhone: z.boolean().optional(),
  avatarUrl: blankable(PhotoUrl),
  language: z.enum(LANGUAGES).optional(),
});
export type ProfileChanges = z.output<typeof ProfileChanges>;

export const userRoutes = {
  getMe: {
    method: 'GET',
    path: '/me',
    access: 'signed_in',
    summary: "The caller's account",
    output: User,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    access: 'signed_in',
    summary: "Change the caller's profile",
    body: ProfileChanges,
    output: User,
  },
  getPerson: {
    method: 'GET',
    path: '/users/:id',
    access: 'anyone',
    summary: "A seller's public profile",
    output: Trader,
  },
} as const satisfies RouteTable;
