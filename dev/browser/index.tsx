import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { SESSION_KEY } from '@/entities/session';
import { QarisApp } from '@/root/QarisApp';
import type { Device } from '@/shared/device';
import { copyText } from '@/shared/lib/copy-text';
import phoneConfig from '../../apps/mobile/app.json';
import { PhoneFrame } from './PhoneFrame';
import { DatePicker } from './stand-ins/DatePicker';
import { draftPhotos, readBlob } from './stand-ins/draft-photos';
import { localPush } from './stand-ins/local-push';
import { Pager } from './stand-ins/Pager';
import { saveFile } from './stand-ins/save-file';
import { secureStore } from './stand-ins/secure-store';
import { WebView } from './stand-ins/WebView';

declare global {
  /** Set by a browser test, which runs one build against many servers. */
  var qarisApiUrl: string | undefined;
}

const apiUrl = globalThis.qarisApiUrl ?? String(process.env.EXPO_PUBLIC_API_URL);

const device: Device = {
  platform: 'android',
  version: phoneConfig.expo.version,
  secureStore,
  draftPhotos,
  filePart: readBlob,
  share: copyText,
  saveFile,
  Pager,
  WebView,
  DatePicker,
  ...localPush,
};

// The dev desk's "Open as" links bring a session in the address.
const handedOver = new URLSearchParams(location.hash.slice(1));
if (handedOver.has('token')) {
  void secureStore.set(SESSION_KEY, JSON.stringify(Object.fromEntries(handedOver)));
  history.replaceState(null, '', location.pathname);
  location.reload();
}

registerRootComponent(() => (
  <PhoneFrame>
    <QarisApp apiUrl={apiUrl} device={device} />
  </PhoneFrame>
));
