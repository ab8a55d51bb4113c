import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

function introspect(apiUrl) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
  };
  return promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: 'apps/mobile',
    env,
  });
}

let config, ios, manifest;

beforeAll(async () => {
  config = JSON.parse((await introspect('https://api.example.com')).stdout);
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

test("a build must be given the server's address", async () => {
  await expect(introspect('')).rejects.toMatchObject({ code: 1 });
});

test('iOS asks for three things, each in both languages, and allows no plain HTTP', async () => {
  const arabic = JSON.parse(await readFile(`apps/mobile/${config.locales.ar}`, 'utf8')).ios;
  const asked = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
  expect(asked).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked)
    expect([ios.infoPlist[key], arabic[key]]).toEqual([
      expect.stringContaining('Qaris'),
      expect.stringContaining('قارس'),
    ]);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('Android asks only for what is used', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  // The image picker's own manifest adds the camera, which needs storage up to Android 9.
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("both systems open the scheme and the site's listing links", () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:api.example.com',
  ]);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('qaris');
  const links = manifest.application[0].activity[0]['intent-filter'].flatMap(({ data = [] }) =>
    data.map(({ $ }) => $),
  );
  expect(links).toEqual(
    expect.arrayContaining([
      { 'android:scheme': 'qaris' },
      {
        'android:scheme': 'https',
        'android:host': 'api.example.com',
        'android:pathPrefix': '/listing/',
      },
    ]),
  );
});

test('the icons are as the stores want them', async () => {
  const [icon, adaptive] = await Promise.all(
    [config.icon, config.android.adaptiveIcon.foregroundImage].map((file) =>
      sharp(`apps/mobile/${file}`).metadata(),
    ),
  );
  expect([icon, adaptive]).toMatchObject([
    { width: 1024, height: 1024, hasAlpha: false },
    { width: 1024, hasAlpha: true },
  ]);
});
