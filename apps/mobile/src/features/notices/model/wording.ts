import type { ModerationOutcome, Notification } from '@qaris/contract';
import type { ReportTarget } from '@qaris/market';
import type { ToneName } from '@qaris/tokens';
import { t } from 'i18next';
import { REQUEST_LOOKS, requestLine } from '@/entities/request';
import type { IconName } from '@/shared/ui';

export interface WordedNotice {
  icon: IconName;
  tone: ToneName;
  title: string;
  detail: string | null;
  /** The screen that it opens. After `qaris://`, the same path works as a link from outside. */
  path: string;
}

const TARGET_SCREENS: Record<ReportTarget, string> = {
  listing: 'listing',
  user: 'seller',
  message: 'chat',
  request: 'request',
  rating: 'seller',
};
const OUTCOME_PATHS: Partial<Record<ModerationOutcome, string>> = {
  suspended: '/account',
  unsuspended: '/account',
};

export function wordNotice(notice: Notification): WordedNotice {
  const { refId, listingTitle, request } = notice;
  const name = notice.actorName ?? t('chat.deletedAccount');
  switch (notice.type) {
    case 'message':
      return {
        icon: 'chatbubble',
        tone: 'cold',
        title: t('notices.message', { name }),
        detail: listingTitle,
        path: `/chat/${refId}`,
      };
    case 'new_request':
    case 'return_load':
    case 'request_response':
    case 'offer_accepted':
    case 'request_matched':
      return {
        ...REQUEST_LOOKS[request?.type ?? 'transport'],
        title: t(`notices.${notice.type}`, { name }),
        detail: request ? requestLine(request) : t('request.gone'),
        path: `/request/${refId}`,
      };
    case 'moderation': {
      const { outcome, targetType, reason } = notice.moderation!;
      return {
        icon: 'shield-checkmark',
        tone: 'neutral',
        title: t(`moderationOutcome.${outcome}`, { target: t(`ownTarget.${targetType}`) }),
        detail: reason ? t('common.reason', { reason }) : listingTitle,
        path: OUTCOME_PATHS[outcome] ?? `/${TARGET_SCREENS[targetType]}/${refId}`,
      };
    }
    case 'commission_due':
      return {
        icon: 'card',
        tone: 'warning',
        title: t('notices.commission_due'),
        detail: listingTitle,
        path: `/commission/${refId}`,
      };
    case 'rating_invite':
      return {
        icon: 'star',
        tone: 'warning',
        title: t('notices.rating_invite', { name }),
        detail: listingTitle,
        path: `/seller/${refId}`,
      };
    case 'followed_post':
    case 'saved_search':
    case 'price_drop':
      return {
        icon: 'pricetag',
        tone: 'success',
        title: t(`notices.${notice.type}`, { name }),
        detail: listingTitle ?? t('listing.gone'),
        path: `/listing/${refId}`,
      };
  }
}
