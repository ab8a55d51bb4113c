import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useConversation } from '@/entities/conversation';
import { BlockAction } from '@/features/block';
import { Thread } from '@/features/chat';
import { ReportAction } from '@/features/report';
import { useT } from '@/shared/i18n';
import { Avatar, Awaiting, Column, MenuAction, MoreMenu, Row, Screen, Text } from '@/shared/ui';
import { ChatSubject } from '@/widgets/ChatSubject';

export function ThreadPage(): ReactNode {
  const t = useT();
  const query = useConversation(useLocalSearchParams<{ id: string }>().id);
  const conversation = query.data;
  if (!conversation)
    return (
      <Screen title={t('tabs.chats')}>
        <Awaiting query={query} />
      </Screen>
    );

  const { other, isBlocked, isBlockedByMe } = conversation;
  const title = (
    <Row>
      <Avatar person={other} size={36} />
      <Column fills>
        <Text role="heading" weight="bold" numberOfLines={1} isQuoted>
          {other?.displayName ?? t('chat.deletedAccount')}
        </Text>
      </Column>
    </Row>
  );
  const tools = other && (
    <MoreMenu>
      {!isBlocked && (
        <MenuAction
          icon="person-outline"
          label={t('saved.sellerListings')}
          onPress={() => router.push(`/seller/${other.id}`)}
        />
      )}
      <ReportAction targetType="user" targetId={other.id} />
      <BlockAction person={other} isBlocked={isBlockedByMe} />
    </MoreMenu>
  );
  return (
    <Screen title={title} tools={tools} pinned={<ChatSubject conversation={conversation} />}>
      <Thread
        conversation={conversation}
        actionOnTheirs={(messageId) => <ReportAction targetType="message" targetId={messageId} />}
      />
    </Screen>
  );
}
