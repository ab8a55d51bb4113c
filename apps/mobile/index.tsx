import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { nativeDevice } from '@/native/device';
import { QarisApp } from '@/root/QarisApp';

// app.config.ts refuses to build without it.
const apiUrl = String(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <QarisApp apiUrl={apiUrl} device={nativeDevice} />);
