import { setVersions } from '@qaris/server/admin/commands';
import { expect, test } from './support/fixtures';

test('acceptance check 11: update prompt', async ({ market, openPhone }) => {
  await setVersions(market.app.services.db, 'android', { latest: '99.0.0' });
  const phone = await openPhone();
  await phone.tap('Later');
  await phone.seesNo('A new version is out');

  await setVersions(market.app.services.db, 'android', { minimum: '99.0.0' });
  await phone.launch();
  await phone.sees('Update Qaris to continue');
  await phone.page.keyboard.press('Escape');
  await phone.page.mouse.click(10, 10);
  await expect(phone.page.getByRole('dialog').getByRole('button')).toHaveText(['Update']);

  await market.stop();
  await phone.launch();
  await phone.sees('Update Qaris to continue');
  await market.start();
});

test('a shared link opens for someone with no app, with markup kept as text', async ({
  market,
  openPhone,
  page,
}) => {
  const title = '"><img src=x> </title><b>Dyna</b>';
  const { id, photos } = await (
    await market.member({ displayName: '<i>Fleet</i>' })
  ).post({ title, priceSar: 45_000 });
  const phone = await openPhone(null, {
    path: `/listing/${id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.tap('More', 'Copy link');
  await phone.sees('Copied');

  await page.goto(await phone.page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole('heading')).toHaveText(title);
  await expect(page.getByRole('main')).toContainText(/45,000 SAR.*<i>Fleet<\/i>/);
  await expect(page.getByRole('img')).toHaveJSProperty('naturalWidth', 640);
  await expect(page.locator('[property="og:title"]')).toHaveAttribute('content', title);
  await expect(page.locator('[property="og:image"]')).toHaveAttribute('content', photos[0]);
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `qaris://listing/${id}`,
  );
});
