import 'react-native-gesture-handler/jestSetup';

// Hermes lacks these, so the app must not lean on Node's.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete globalThis.crypto;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(140),
  };
});

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('../../../apps/mobile/app.json').expo },
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: async () => ({
    assets: [{ uri: 'file:///camera/IMG_1.HEIC', mimeType: 'image/heic' }],
  }),
}));

jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const image = {
    width: 3024,
    height: 4032,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      const file = new File(Paths.cache, 'resized.jpg');
      file.write('pixels');
      return file;
    }),
  };
  const context = { image, resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  return {
    ImageManipulator: { manipulate: () => context },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  };
});

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));

jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('react-native').View);
