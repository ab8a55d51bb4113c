import type { chatRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { EventHandlers } from '../../core/realtime/serve-events';
import type { Inbox } from './inbox';
import type { Chat } from './service';

export function chatHandlers(chat: Chat, inbox: Inbox): Handlers<typeof chatRoutes> {
  return {
    openConversation: ({ viewer, body }) => inbox.openAboutListing(viewer.id, body.listingId),
    listConversations: ({ viewer, query }) => inbox.list(viewer.id, query),
    listEnquirers: ({ viewer, id, query }) => inbox.enquirers(viewer.id, id, query),
    getConversation: ({ viewer, id }) => inbox.get(viewer.id, id),
    listMessages: ({ viewer, id, query }) => chat.history(viewer.id, id, query),
    markRead: ({ viewer, id, body }) => chat.markRead(viewer.id, id, body.seq),
  };
}

export function chatEvents(chat: Chat): EventHandlers {
  return {
    'conversation:join': (viewer, { conversationId }) => chat.join(viewer.id, conversationId),
    'message:send': async (viewer, input) => ({ message: await chat.send(viewer.id, input) }),
  };
}
