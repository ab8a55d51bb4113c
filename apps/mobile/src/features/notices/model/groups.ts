import { NOTIFICATION_TYPES, type NotificationType } from '@qaris/contract';

export const NOTIFICATION_GROUPS = ['deals', 'listings', 'work', 'account'] as const;
type NotificationGroup = (typeof NOTIFICATION_GROUPS)[number];

const GROUP_BY_TYPE: Record<NotificationType, NotificationGroup> = {
  message: 'deals',
  request_response: 'deals',
  rating_invite: 'deals',
  followed_post: 'listings',
  saved_search: 'listings',
  price_drop: 'listings',
  new_request: 'work',
  return_load: 'work',
  offer_accepted: 'work',
  request_matched: 'work',
  commission_due: 'account',
  moderation: 'account',
};

export function getTypesInGroup(group: NotificationGroup): NotificationType[] {
  return NOTIFICATION_TYPES.filter((type) => GROUP_BY_TYPE[type] === group);
}
