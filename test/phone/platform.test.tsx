import { Asset } from 'expo-asset';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState, Linking, Modal } from 'react-native';
import { launch, server, socket, tap } from './support/launch';

function changeAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(state)));
}

/** Android delivers its back button to an open modal as `onRequestClose`. */
function pressBackButton() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

beforeEach(() => jest.clearAllMocks());

test('a denied camera permission offers the system settings', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  launch({ isSignedIn: true, path: '/post' });
  await tap(/قطع غيار/, 'link');

  await tap('الكاميرا');
  await tap('الإعدادات');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a denied location permission offers the system settings', async () => {
  launch({ isSignedIn: true, path: '/new-request?type=repair' });

  await tap('موقعي الحالي');
  await tap('الإعدادات');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the socket reconnects when the app returns to the foreground', async () => {
  launch({ isSignedIn: true });
  await waitFor(() => expect(socket.listenerCount('disconnect')).toBe(1));
  changeAppState('background');
  act(() => void socket.disconnect());

  changeAppState('active');

  expect(socket.connected).toBe(true);
});

test('the web view gets read access to the bundled map file', async () => {
  const localUri = 'file:///cache/map.html';
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  launch({ isSignedIn: true, path: '/new-request?type=repair' });

  await tap('من الخريطة');

  const [webView] = await waitFor(() => screen.UNSAFE_getAllByProps({ allowFileAccess: true }));
  expect(webView.props).toMatchObject({
    source: { uri: localUri },
    allowingReadAccessToURL: localUri,
  });
});

test('the back button closes a sheet', async () => {
  launch({ isSignedIn: true, path: '/new-request?type=repair' });
  await tap('من الخريطة');

  pressBackButton();

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('the back button does not close a required update', async () => {
  server.handlers.getAppVersion = ({ query }) => ({
    ...query,
    latest: '9.0.0',
    minimum: '9.0.0',
    storeUrl: null,
  });
  launch();
  await screen.findByText('حدّث قارس للمتابعة');

  pressBackButton();

  expect(screen.getByText('حدّث قارس للمتابعة')).toBeOnTheScreen();
});
