import { REPORT_TARGETS } from '@qaris/market';
import * as z from 'zod';
import { Timestamp, Uuid } from '../outputs';
import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { RequestBrief } from './requests';

export const NOTIFICATION_TYPES = [
  'message',
  'followed_post',
  'saved_search',
  'price_drop',
  'new_request',
  'return_load',
  'request_response',
  'offer_accepted',
  'request_matched',
  'rating_invite',
  'commission_due',
  'moderation',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

const MODERATION_OUTCOMES = [
  'auto_hidden',
  'hidden',
  'cleared',
  'suspended',
  'unsuspended',
  'report_actioned',
  'report_dismissed',
] as const;
export type ModerationOutcome = (typeof MODERATION_OUTCOMES)[number];

/** It carries facts and no sentence, so that each reader sees it in their own language. */
export const Notification = z.object({
  id: Uuid.describe('One event has one id, for everyone who is told of it.'),
  type: z.enum(NOTIFICATION_TYPES),
  refId: Uuid.describe('The record that the notification opens.'),
  read: z.boolean(),
  createdAt: Timestamp,
  actorName: z.string().nullable(),
  listingTitle: z.string().nullable(),
  request: RequestBrief.nullable(),
  moderation: z
    .object({
      outcome: z.enum(MODERATION_OUTCOMES),
      targetType: z.enum(REPORT_TARGETS),
      reason: z.string().nullable(),
    })
    .nullable(),
});
export type Notification = z.infer<typeof Notification>;

const Muted = z.object({
  types: z.array(z.enum(NOTIFICATION_TYPES)).max(NOTIFICATION_TYPES.length),
});

const Badges = z.object({ notifications: z.int(), chats: z.int() });
export type Badges = z.infer<typeof Badges>;

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'signed_in',
    summary: "The caller's notifications, newest first",
    query: PageQuery,
    output: pageOf(Notification),
  },
  readNotification: {
    method: 'POST',
    path: '/notifications/:id/read',
    access: 'signed_in',
    summary: 'Mark one notification read',
  },
  readAllNotifications: {
    method: 'POST',
    path: '/notifications/read',
    access: 'signed_in',
    summary: 'Mark every notification read',
  },
  getMuted: {
    method: 'GET',
    path: '/me/muted',
    access: 'signed_in',
    summary: 'The kinds of notification that are turned off',
    output: Muted,
  },
  setMuted: {
    method: 'PUT',
    path: '/me/muted',
    access: 'signed_in',
    summary: 'Choose which kinds are turned off',
    body: Muted,
    output: Muted,
  },
  getBadges: {
    method: 'GET',
    path: '/me/badges',
    access: 'signed_in',
    summary: 'How many notifications and chats are unread, each counted up to 100',
    output: Badges,
  },
} as const satisfies RouteTable;
