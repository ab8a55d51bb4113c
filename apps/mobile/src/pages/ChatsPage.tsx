import type { ReactNode } from 'react';
import { ConversationRow, useConversations } from '@/entities/conversation';
import { useUserId } from '@/entities/session';
import { useT } from '@/shared/i18n';
import { PagedList, Screen } from '@/shared/ui';
import { subjectLine } from '@/widgets/ChatSubject';
import { SignInPrompt } from '@/widgets/SignInPrompt';

export function ChatsPage(): ReactNode {
  const t = useT();
  return (
    <Screen isTab title={t('tabs.chats')}>
      {useUserId() ? (
        <Inbox />
      ) : (
        <SignInPrompt icon="chatbubbles-outline" hint={t('chat.guestHint')} />
      )}
    </Screen>
  );
}

function Inbox(): ReactNode {
  const t = useT();
  return (
    <PagedList
      query={useConversations()}
      renderItem={(conversation) => (
        <ConversationRow conversation={conversation} subject={subjectLine(conversation)} />
      )}
      empty={{ icon: 'chatbubbles-outline', title: t('chat.empty'), hint: t('chat.emptyHint') }}
    />
  );
}
