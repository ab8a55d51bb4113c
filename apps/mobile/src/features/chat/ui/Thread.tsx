import type { Conversation } from '@qaris/contract';
import { riyadhDay } from '@qaris/market';
import { space } from '@qaris/tokens';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMember } from '@/entities/session';
import { dayName, useT } from '@/shared/i18n';
import { copyText } from '@/shared/lib/copy-text';
import { newId } from '@/shared/lib/new-id';
import { ActionSheet, Awaiting, MenuAction, NextPageState, Notice, Pill } from '@/shared/ui';
import { useOutbox } from '../model/chat-state';
import { useThread, type Line } from '../model/use-thread';
import { Bubble } from './Bubble';
import { Composer, type Content } from './Composer';

interface Props {
  conversation: Conversation;
  /** What else the menu of one of the other person's messages offers. */
  actionOnTheirs: (messageId: string) => ReactNode;
}

export function Thread({ conversation, actionOnTheirs }: Props): ReactNode {
  const t = useT();
  const me = useMember();
  const outbox = useOutbox();
  const list = useRef<FlatList>(null);
  const { lines, history } = useThread(conversation.id, me.id);
  const [chosen, setChosen] = useState<Line | null>(null);

  function send(content: Content): void {
    outbox.add({
      ...content,
      clientId: newId(),
      conversationId: conversation.id,
      senderId: me.id,
      createdAt: new Date().toISOString(),
    });
    list.current?.scrollToOffset({ offset: 0 });
  }

  function renderLine({ item: line, index }: { item: Line; index: number }): ReactElement {
    const day = riyadhDay(line.createdAt);
    const earlier = lines[index + 1];
    return (
      <View>
        {(!earlier || riyadhDay(earlier.createdAt) !== day) && (
          <View style={styles.day}>
            <Pill label={dayName(day)} />
          </View>
        )}
        <Bubble
          line={line}
          isMine={line.senderId === me.id}
          isRead={'seq' in line && line.seq <= conversation.otherReadSeq}
          onOptions={setChosen}
        />
      </View>
    );
  }

  const theirId =
    chosen && 'id' in chosen && chosen.senderId !== me.id && !chosen.isHidden ? chosen.id : null;
  const text = chosen?.text;

  if (!history.result.data) return <Awaiting query={history.result} />;
  return (
    <>
      <FlatList
        ref={list}
        inverted
        data={lines}
        keyExtractor={({ senderId, clientId }: Line) => senderId + clientId}
        renderItem={renderLine}
        ListFooterComponent={
          history.result.hasNextPage ? (
            <NextPageState query={history} />
          ) : (
            <Notice
              tone="warning"
              icon="shield-checkmark-outline"
              text={t('chat.depositWarning')}
            />
          )
        }
        onEndReached={history.loadMore}
        initialNumToRender={20}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.lines}
      />
      <Composer conversation={conversation} isNew={lines.length === 0} onSend={send} />
      {(text ?? theirId) && (
        <ActionSheet title={t('chat.message')} onClose={() => setChosen(null)}>
          {text && (
            <MenuAction icon="copy-outline" label={t('chat.copy')} onPress={() => copyText(text)} />
          )}
          {theirId && actionOnTheirs(theirId)}
        </ActionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: space.lg, paddingVertical: space.md },
  day: { alignItems: 'center', paddingVertical: space.md },
});
