import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { cleanup, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { keychain } from 'expo-secure-store';
import { InMemoryServer } from '../../support/in-memory-server';
import { LocalSocket } from '../../support/local-socket';

configure({ asyncUtilTimeout: 30_000 });

export let server;
export let socket;

// The app's client copies axios's defaults as it loads, so the app is loaded after this.
axios.defaults.adapter = (config) => server.answer(config);
const { nativeDevice } = jest.requireActual('@/native/device');
const { Providers } = jest.requireActual('@/root/Providers');
const { queryClient } = jest.requireActual('@/shared/api');

beforeEach(async () => {
  // The whole app runs on real timers, so updates rightly arrive between a test's steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = new InMemoryServer();
  socket = new LocalSocket();
  keychain.clear();
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  queryClient
    .getMutationCache()
    .getAll()
    .forEach((mutation) => mutation.destroy());
  queryClient.clear();
});

/** Starts the app on its real routes, with the production entry's adapters. */
export function launch({ isSignedIn = false, path = '/' } = {}) {
  if (isSignedIn)
    keychain.set('qaris.session', JSON.stringify({ token: server.token, userId: server.user.id }));
  const device = { ...nativeDevice, openSocket: () => socket };
  renderRouter('apps/mobile/app', {
    initialUrl: path,
    wrapper: ({ children }) => {
      // renderRouter turns on fake timers, under which no request would ever finish.
      jest.useRealTimers();
      return (
        <Providers apiUrl="https://qaris.test" device={device}>
          {children}
        </Providers>
      );
    },
  });
}

export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
