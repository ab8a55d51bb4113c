import { setRole, setVersions } from '@qaris/server/admin/commands';
import { expect, test } from 'vitest';
import { sharedMarket } from '../support/api-test';

const market = sharedMarket({
  APPLE_TEAM_ID: 'TEAM123',
  ANDROID_CERT_SHA256: 'AA:BB, CC:DD',
  IOS_STORE_URL: 'https://store.example.com/ios',
});
const get = (path) => fetch(market.url + path);

test.each(['/', '/terms', '/privacy', '/support', '/delete-account'])(
  '%s reads in both languages',
  async (path) => {
    expect(await (await get(path)).text()).toMatch(
      /<html lang="ar" dir="rtl">.*<h1>\p{Script=Arabic}/su,
    );
    expect(await (await get(`${path}?lang=en`)).text()).toMatch(
      /<html lang="en" dir="ltr">.*<h1>[A-Z]/s,
    );
  },
);

test("a hidden listing's page gives nothing away", async () => {
  const listing = await (await market.member()).post();
  await market.reportBy(3, 'listing', listing.id);
  const page = await get(`/listing/${listing.id}`);
  expect([page.status, await page.text()]).toEqual([
    404,
    expect.not.stringContaining(listing.title),
  ]);
});

test('the association files come from the settings', async () => {
  expect(await (await get('/.well-known/apple-app-site-association')).json()).toMatchObject({
    applinks: { details: [{ appIDs: ['TEAM123.sa.qaris.app'] }] },
  });
  expect(await (await get('/.well-known/assetlinks.json')).json()).toMatchObject([
    { target: { sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] } },
  ]);
});

test('the operator sets versions, which compare as numbers', async () => {
  const { db } = market.app.services;
  await setVersions(db, 'ios', { latest: '1.10.0', minimum: '1.9' });
  await expect(setVersions(db, 'ios', { minimum: '2' })).rejects.toThrow('above the latest');
  await expect(setVersions(db, 'ios', { latest: 'v2' })).rejects.toThrow('not a version');
  await expect(setRole(db, '0599999999', 'moderator')).rejects.toThrow('No account');
  expect(await market.guest.getAppVersion({ query: { platform: 'ios' } })).toEqual({
    platform: 'ios',
    latest: '1.10.0',
    minimum: '1.9',
    storeUrl: 'https://store.example.com/ios',
  });
});
