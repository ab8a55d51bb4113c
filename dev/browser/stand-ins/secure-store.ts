import type { SecureStore } from '@/shared/device';

/** Each tab keeps its own account, so two can talk side by side. A new tab starts as the latest. */
export const secureStore: SecureStore = {
  get: (key) => Promise.resolve((sessionStorage.getItem(key) ?? localStorage.getItem(key)) || null),
  set(key, value) {
    sessionStorage.setItem(key, value);
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  remove: (key) => secureStore.set(key, ''),
};
