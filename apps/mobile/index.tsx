import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { nativeDevice } from '@/native/device';
import { QarisApp } from '@/root/QarisApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address before building.");

registerRootComponent(() => <QarisApp apiUrl={apiUrl} device={nativeDevice} />);
