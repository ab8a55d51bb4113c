import type { Message } from '@qaris/contract';
import { create } from 'zustand';
import { useDevice, type Device } from '@/shared/device';
import { uploadPhoto } from '@/shared/lib/photos';
import { savedStore } from '@/shared/lib/saved-store';
import { useLive } from '@/shared/realtime';
import { sendMessage } from '../api/send-message';
import { Outbox, type Pending } from './outbox';

export const usePending = savedStore<{ pending: Pending[] }>(
  'outbox',
  { pending: [] },
  { isPrivate: true },
);

/** By conversation: what is typed and not yet sent. */
export const useTyped = savedStore<Record<string, string | undefined>>(
  'typed',
  {},
  { isPrivate: true },
);

/** By conversation: the messages that arrived over the socket. */
export const useLiveMessages = create<Record<string, Message[] | undefined>>(() => ({}));

function keepLive(message: Message): void {
  const id = message.conversationId;
  useLiveMessages.setState((live) => ({ [id]: [...(live[id] ?? []), message] }));
}

async function deliver(
  device: Device,
  { conversationId, clientId, text, localImageUri }: Pending,
): Promise<Message> {
  // Taken first: by the end of an upload, the socket could be another account's.
  const { socket } = useLive.getState();
  const image = localImageUri ? await uploadPhoto(device, localImageUri) : null;
  return sendMessage(socket, { conversationId, clientId, text, imageUrl: image?.url });
}

let outbox: Outbox | undefined;

export function useOutbox(): Outbox {
  return outboxOn(useDevice());
}

function outboxOn(device: Device): Outbox {
  return (outbox ??= new Outbox(usePending, (pending) => deliver(device, pending), keepLive));
}
