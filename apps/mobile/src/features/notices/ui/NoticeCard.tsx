import type { Notification } from '@qaris/contract';
import { space } from '@qaris/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useMarkRead } from '@/entities/notification';
import { timeAgo, useT } from '@/shared/i18n';
import { Card, Column, IconButton, IconDisc, Row, Text, Touchable } from '@/shared/ui';
import { wordNotice } from '../model/wording';

interface Props {
  notice: Notification;
  /** Makes it a banner, which can be put away unread. */
  onDismiss?: () => void;
  style?: ViewStyle;
}

export function NoticeCard({ notice, onDismiss, style }: Props): ReactNode {
  const t = useT();
  const markRead = useMarkRead();
  const { icon, tone, title, detail, path } = wordNotice(notice);

  function open(): void {
    if (!notice.read) markRead(notice.id);
    onDismiss?.();
    router.push(path);
  }

  return (
    <Card
      tone={notice.read || onDismiss ? undefined : 'brand'}
      style={[{ padding: space.md }, style]}
    >
      <Row gap="xs">
        <Touchable role="link" onPress={open} style={{ flex: 1 }}>
          <Row gap="md">
            <IconDisc name={icon} tone={tone} />
            <Column fills>
              <Text size="small" weight="semibold">
                {title}
              </Text>
              {detail && (
                <Text size="small" ink="textSoft" numberOfLines={2} isQuoted>
                  {detail}
                </Text>
              )}
              {!onDismiss && (
                <Text size="caption" ink="textFaint">
                  {timeAgo(notice.createdAt)}
                </Text>
              )}
            </Column>
          </Row>
        </Touchable>
        {onDismiss ? (
          <IconButton icon="close" ink="textFaint" label={t('common.close')} onPress={onDismiss} />
        ) : (
          !notice.read && (
            <IconButton
              icon="checkmark-circle-outline"
              ink="brand"
              label={t('notices.markRead')}
              onPress={() => markRead(notice.id)}
            />
          )
        )}
      </Row>
    </Card>
  );
}
