import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from 'expo-router/testing-library';
import { keychain } from 'expo-secure-store';
import { launch, server, tap, type } from './support/launch';

test('the token goes into the secure store, and nowhere else', async () => {
  launch({ path: '/account' });
  await tap('تسجيل الدخول');
  await type('رقم الجوال', '٠٥٠ ٠٠٠ ٠٠٠١');
  await tap('أرسل الرمز');
  await type('رمز التحقق', '١٢٣٤٥٦');

  expect(await screen.findByText('أبو فهد')).toBeOnTheScreen();
  expect(server.callsTo('verifyCode')).toMatchObject([
    { body: { phone: '+966500000001', code: '123456' } },
  ]);
  expect(keychain.get('qaris.session')).toContain(server.token);
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain(server.token);
});

test('a rejected token is forgotten, and the guest view returns', async () => {
  server.addListing({ title: 'دينا ثلاجة' });
  launch({ isSignedIn: true });
  server.token = 'another';

  expect(await screen.findByText(/انتهت جلستك/)).toBeOnTheScreen();
  expect(await screen.findByText('دينا ثلاجة')).toBeOnTheScreen();
  await waitFor(() => expect(keychain.size).toBe(0));
});
