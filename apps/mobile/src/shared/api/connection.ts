import { SECOND } from '@qaris/market';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_TIMEOUT = 8 * SECOND;
const RECHECK_INTERVAL = 3 * SECOND;

let healthUrl: string | undefined;
let runningCheck: Promise<void> | undefined;

/** "Online" means that our server answers. Having a network is not enough. */
export function checkConnection(): Promise<void> {
  if (!healthUrl) return Promise.resolve();
  runningCheck ??= axios
    .get<{ status?: string }>(healthUrl, { timeout: CHECK_TIMEOUT })
    .then(
      ({ data }) => data.status === 'ok',
      () => false,
    )
    .then((isReachable) => {
      runningCheck = undefined;
      onlineManager.setOnline(isReachable);
    });
  return runningCheck;
}

/** Keeps the online and foreground states current, until the returned function is called. */
export function watchConnection(apiUrl: string): () => void {
  healthUrl = `${apiUrl}/health`;
  // Left alone, NetInfo would call a third party's server to test the network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== onlineManager.isOnline()) void checkConnection();
  });
  const recheck = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void checkConnection();
  }, RECHECK_INTERVAL);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    healthUrl = undefined;
    stopNetInfo();
    clearInterval(recheck);
    appState.remove();
  };
}

const onOnlineChange = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
const onFocusChange = (listener: () => void): (() => void) => focusManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
}
