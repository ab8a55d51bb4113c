import type { Notification } from '@qaris/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { refresh } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { useLiveEvent } from '@/shared/realtime';

/** Calls back once for each notification, whether the socket brings it, or push, or both. */
export function useIncomingNotices(onNew: (notice: Notification) => void): void {
  const { push } = useDevice();
  const seenIds = useRef(new Set<string>());

  function receive(notice: Notification): void {
    if (seenIds.current.has(notice.id)) return;
    seenIds.current.add(notice.id);
    refresh('notifications', 'badges');
    onNew(notice);
  }

  useLiveEvent('notification:new', receive);
  const onPush = useEffectEvent(receive);
  useEffect(() => {
    void push?.register();
    return push?.onReceive((notice) => onPush(notice));
  }, [push]);
}
