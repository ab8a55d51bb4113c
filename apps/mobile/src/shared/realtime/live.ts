import type { ServerToClient } from '@qaris/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import type { LiveSocket } from './socket';

export const useLive = create<{ socket: LiveSocket | null; isConnected: boolean }>(() => ({
  socket: null,
  isConnected: false,
}));

/** Makes this the app's socket, until the returned function is called. */
export function goLive(socket: LiveSocket, onTurnedAway: () => void): () => void {
  useLive.setState({ socket });
  socket.on('connect', () => useLive.setState({ isConnected: true }));
  socket.on('connect_error', ({ message }) => message === 'signed_out' && onTurnedAway());
  socket.on('disconnect', (reason) => {
    useLive.setState({ isConnected: false });
    if (reason === 'io server disconnect') onTurnedAway();
  });

  // After a network loss or a background period, a dead socket looks connected until its ping timeout.
  const reconnectIf = (isActive: boolean): void => {
    if (isActive) socket.disconnect().connect();
  };
  const unsubscribeFromNetwork = onlineManager.subscribe(reconnectIf);
  const unsubscribeFromFocus = focusManager.subscribe(reconnectIf);

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    socket.disconnect().off();
    useLive.setState({ socket: null, isConnected: false });
  };
}

type LiveEvents = ServerToClient & { connect: () => void };

export function useLiveEvent<Event extends keyof LiveEvents>(
  event: Event,
  handler: LiveEvents[Event],
): void {
  const socket = useLive((live) => live.socket);
  const onEvent = useEffectEvent(handler as (payload: unknown) => void);
  useEffect(() => {
    const listener = (payload?: unknown): void => onEvent(payload);
    socket?.on(event as 'connect', listener);
    return () => void socket?.off(event as 'connect', listener);
  }, [socket, event]);
}
