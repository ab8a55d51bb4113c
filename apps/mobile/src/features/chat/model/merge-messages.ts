import type { Message } from '@qaris/contract';

/**
 * A thread's stored messages, newest first. Live ones are kept apart from the fetched pages and
 * joined here, so a fetch that began before a message arrived cannot wipe it out.
 */
export function mergeMessages(fetched: Message[], live: Message[]): Message[] {
  const newestFetched = fetched[0]?.seq ?? 0;
  const newer = new Map(
    live.filter(({ seq }) => seq > newestFetched).map((message) => [message.seq, message]),
  );
  return [...[...newer.values()].sort((a, b) => b.seq - a.seq), ...fetched];
}
