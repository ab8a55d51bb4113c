import { expect, test, type Page } from '@playwright/test';
import type { MapScene } from '@qaris/map';
import '@qaris/map/build';

const PAGE = new URL('../../packages/map/dist/page.html', import.meta.url).href;
const HIGHWAY = { lat: 22.72, lng: 42.17 };
const RIYADH = { lat: 24.7, lng: 46.69 };
const MIDDLE = { x: 195, y: 320 };
const SCENE: MapScene = {
  language: 'en',
  scheme: 'light',
  centre: HIGHWAY,
  zoom: 11,
  pin: null,
  isEditable: true,
};

test.use({ viewport: { width: 390, height: 640 }, hasTouch: true });

const events = (page: Page) => page.evaluate(() => window.sent);
const pins = async (page: Page) =>
  (await events(page)).filter(({ type }) => type === 'pin').map(({ point }) => point);
const pin = (page: Page) => page.getByRole('img', { name: 'Pinned location' });
const button = (page: Page, name: string) => page.getByRole('button', { name });
const label = (page: Page, text: string) => page.getByText(text, { exact: true }).first();

/** As react-native-webview does it: on the document for Android, on the window for iOS. */
const show = (page: Page, changes: Partial<MapScene> = {}, target = 'document') =>
  page.evaluate(
    ([target, data]) => globalThis[target].dispatchEvent(new MessageEvent('message', { data })),
    [target, JSON.stringify({ ...SCENE, ...changes })],
  );

async function pinTip(page: Page) {
  const { x, y, width, height } = await pin(page).boundingBox();
  return { x: x + width / 2, y: y + height };
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    window.sent = [];
    window.ReactNativeWebView = {
      postMessage(text) {
        window.sent.push(JSON.parse(text));
      },
    };
  });
  await page.goto(PAGE);
  await expect.poll(() => events(page)).toEqual([{ type: 'ready' }]);
});

test('the page asks for nothing but itself', async ({ page }) => {
  const requests = [];
  const complaints = [];
  page.on('request', (request) => requests.push(request.url()));
  page.on('console', (message) => complaints.push(message.text()));
  page.on('pageerror', (error) => complaints.push(error.message));

  await page.reload();
  for (let zoom = 4; zoom <= 15; zoom++) await show(page, { centre: RIYADH, pin: RIYADH, zoom });
  await expect(pin(page)).toBeInViewport();
  expect(requests).toEqual([PAGE]);
  expect(complaints).toEqual([]);

  // Only the page's policy would refuse an address that needs no network.
  await expect(page.evaluate(() => fetch('data:,'))).rejects.toThrow('Failed to fetch');
});

test('there is no pin until a tap, and a tap in the middle gives the centre', async ({ page }) => {
  await show(page, { zoom: 14 });
  await button(page, 'Zoom in').tap();
  await expect(button(page, 'Zoom in')).toBeDisabled();
  await expect(pin(page)).toBeHidden();
  expect(await pins(page)).toEqual([]);

  await page.touchscreen.tap(MIDDLE.x, MIDDLE.y);
  await expect(pin(page)).toBeVisible();
  expect(await pins(page)).toEqual([
    { lat: expect.closeTo(HIGHWAY.lat, 3), lng: expect.closeTo(HIGHWAY.lng, 3) },
  ]);
});

test('a touch leaves the pin, and a drag sends where it was dropped', async ({ page }) => {
  await show(page, { pin: HIGHWAY });
  await pin(page).click();
  expect(await pins(page)).toEqual([]);

  await page.mouse.move(MIDDLE.x, MIDDLE.y - 24);
  await page.mouse.down();
  await page.mouse.move(MIDDLE.x + 100, MIDDLE.y - 24, { steps: 5 });
  await page.mouse.up();

  expect(await pins(page)).toEqual([
    { lat: expect.closeTo(HIGHWAY.lat, 2), lng: expect.closeTo(42.24, 2) },
  ]);
});

test('a scene that repeats the centre keeps the view, and a new one moves it', async ({ page }) => {
  await show(page, { zoom: 14 }, 'window');
  await button(page, 'Zoom in').tap();
  await expect(button(page, 'Zoom in')).toBeDisabled();
  await show(page, { zoom: 14, pin: HIGHWAY }, 'window');
  await expect(button(page, 'Zoom in')).toBeDisabled();

  await show(page, { centre: RIYADH, pin: RIYADH }, 'window');
  await expect(label(page, 'Riyadh')).toBeInViewport();
  expect(await pinTip(page)).toEqual(MIDDLE);
  expect(await pins(page)).toEqual([]);
});

test('a scene that arrives during a zoom is not lost', async ({ page }) => {
  await show(page);
  await page.evaluate(
    (data) => addEventListener('transitionrun', () => postMessage(data, '*'), { once: true }),
    JSON.stringify({ ...SCENE, centre: RIYADH }),
  );
  await button(page, 'Zoom in').tap();
  await expect(label(page, 'Riyadh')).toBeInViewport();
});

test('a pinch to the closest zoom sets no pin and leaves no stretched tile', async ({ page }) => {
  await show(page, { zoom: 14 });
  const screen = await page.context().newCDPSession(page);
  const touch = (type, offsets: number[]) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: MIDDLE.x + offset, y: MIDDLE.y })),
    });
  const tileWidth = async () => (await page.locator('canvas').last().boundingBox()).width;

  await touch('touchStart', [-40, 40]);
  await touch('touchMove', [-120, 120]);
  await expect.poll(tileWidth).toBe(512);
  await touch('touchEnd', []);
  await expect.poll(tileWidth).toBe(256);
  expect(await pins(page)).toEqual([]);
});

test('a read-only scene ignores taps, and a radius replaces its pin', async ({ page }) => {
  await show(page, { pin: HIGHWAY, isEditable: false });
  await page.mouse.click(80, 120);
  expect(await pinTip(page)).toEqual(MIDDLE);
  expect(await pins(page)).toEqual([]);

  await show(page, { pin: HIGHWAY, isEditable: false, radiusKm: 5 });
  await expect(page.getByRole('img', { name: 'Approximate location' })).toBeInViewport();
  await expect(pin(page)).toBeHidden();
});

test('the highway shows its route number from zoom 7 inwards', async ({ page }) => {
  for (let zoom = 7; zoom <= 15; zoom++) {
    await show(page, { zoom, pin: HIGHWAY });
    await expect(label(page, '40')).toBeInViewport({ ratio: 1 });
  }
});

test('cities follow the language, and streets and fuel appear close in', async ({ page }) => {
  await show(page, { zoom: 5 });
  for (const city of ['Riyadh', 'Jeddah', 'Makkah', 'Madinah']) {
    await expect(label(page, city)).toBeInViewport();
  }

  await show(page, { zoom: 5, language: 'ar' });
  await expect(label(page, 'مكة المكرمة')).toBeInViewport();
  await expect(label(page, 'Makkah')).toBeHidden();
  await expect(button(page, 'تكبير')).toBeVisible();

  await show(page, { centre: RIYADH, zoom: 14, language: 'ar' });
  await expect(label(page, 'السليمانية')).toBeInViewport();
  await expect(label(page, 'شارع التحلية')).toBeInViewport();
  await expect(page.getByRole('img', { name: 'محطة وقود' }).first()).toBeInViewport();
});

test('the attribution is in view, and a tap on it is left to the app', async ({ page }) => {
  await show(page);
  const attribution = button(page, '© OpenStreetMap contributors');
  await expect(attribution).toBeInViewport({ ratio: 1 });

  await attribution.tap();
  await expect.poll(() => events(page)).toEqual([{ type: 'ready' }, { type: 'attribution' }]);
  expect(page.url()).toBe(PAGE);
});
