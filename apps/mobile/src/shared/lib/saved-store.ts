import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const PREFIX = 'qaris.store.';

// Everything is read once at launch. A store whose screen loads later is then whole from its
// first render, so nothing can overwrite what was saved.
let readAtLaunch = new Map<string, string | null>();
const reloads: (() => unknown)[] = [];
const privateResets: (() => unknown)[] = [];

const storage: StateStorage = {
  getItem: (key) => readAtLaunch.get(key) ?? null,
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** State that survives a restart. A private store does not survive signing out. */
export function savedStore<State extends object>(
  name: string,
  initial: State,
  { isPrivate = false } = {},
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name: PREFIX + name,
      version: 1,
      storage: createJSONStorage(() => storage),
      merge: (saved) => ({ ...initial, ...(saved as State) }),
    }),
  );
  reloads.push(store.persist.rehydrate);
  if (isPrivate) privateResets.push(() => store.setState(initial, true));
  return store;
}

export async function loadSavedStores(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  readAtLaunch = new Map(await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(PREFIX))));
  reloads.forEach((reload) => reload());
}

export function clearPrivateStores(): void {
  privateResets.forEach((reset) => reset());
}
