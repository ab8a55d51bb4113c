import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Device } from '@/shared/device';
import { openSocket } from '@/shared/realtime';
import { draftPhotos } from './draft-photos';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePager } from './NativePager';
import { NativeWebView } from './NativeWebView';

export const nativeDevice: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  version: Constants.expoConfig!.version!,
  secureStore: {
    get: SecureStore.getItemAsync,
    set: SecureStore.setItemAsync,
    remove: SecureStore.deleteItemAsync,
  },
  draftPhotos,
  // React Native streams a part of this shape from disk. The server reads the real type itself.
  filePart: (uri) => Promise.resolve({ uri, name: 'photo', type: 'image/jpeg' } as unknown as Blob),
  openSocket,
  share: (message) => void Share.share({ message }),
  saveFile(name, text) {
    const file = new File(Paths.cache, name);
    file.write(text);
    return shareAsync(file.uri);
  },
  Pager: NativePager,
  WebView: NativeWebView,
  DatePicker: NativeDatePicker,
};
