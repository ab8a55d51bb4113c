import type { Conversation } from '@qaris/contract';
import { radius, space } from '@qaris/tokens';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { timeAgo, useT } from '@/shared/i18n';
import { Avatar, Badge, Card, Column, Row, Text } from '@/shared/ui';

/** `subject` says in a line what the conversation is about. */
export function ConversationRow({
  conversation,
  subject,
}: {
  conversation: Conversation;
  subject: string;
}): ReactNode {
  const t = useT();
  const { id, other, listing, lastMessage, lastMessageAt, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const preview =
    lastMessage &&
    (lastMessage.isHidden ? t('chat.hiddenMessage') : (lastMessage.text ?? t('chat.photo')));
  return (
    <Card onPress={() => router.push(`/chat/${id}`)} style={{ padding: space.md }}>
      <Row gap="md">
        {listing ? (
          <Image
            source={listing.thumbnailUrl}
            accessibilityLabel=""
            style={{ width: 56, height: 56, borderRadius: radius.control }}
          />
        ) : (
          <Avatar person={other} size={56} />
        )}
        <Column fills>
          <Row>
            <Column fills>
              <Text weight="semibold" numberOfLines={1} isQuoted>
                {other?.displayName ?? t('chat.deletedAccount')}
              </Text>
            </Column>
            <Text size="caption" ink={isUnread ? 'brand' : 'textFaint'}>
              {timeAgo(lastMessageAt)}
            </Text>
          </Row>
          <Text size="caption" ink="textFaint" numberOfLines={1} isQuoted>
            {subject}
          </Text>
          <Row>
            <Column fills>
              <Text
                size="small"
                weight={isUnread ? 'semibold' : 'regular'}
                ink={isUnread ? 'text' : 'textSoft'}
                numberOfLines={1}
                isQuoted
              >
                {preview ?? t('chat.noMessages')}
              </Text>
            </Column>
            <Badge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
