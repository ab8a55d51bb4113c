import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import * as z from 'zod';
import { Market } from '../support/market';
import config from './playwright.config';
import buildApp from './support/build-app';
import { openConsole } from './support/console';
import { addEdgeCases } from './tour/edge-cases';
import { runTour } from './tour/run-tour';
import { seedSampleMarket } from './tour/sample-market';
import { TOURS } from './tour/tours';

const README_DIRECTORY = fileURLToPath(new URL('../../docs/screenshots', import.meta.url));
const TOUR_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Each names a screen of the tours that has a `path`, and so can be opened alone. */
const README_SCREENS = [
  { name: 'home', language: 'ar', colorScheme: 'light' },
  { name: 'listing', language: 'ar', colorScheme: 'light' },
  { name: 'own-request', language: 'ar', colorScheme: 'dark' },
  { name: 'new-repair-request', language: 'en', colorScheme: 'light' },
];

const Flags = z.object({
  all: z.boolean().default(false),
  language: z.enum(['ar', 'en']).default('ar'),
  theme: z.enum(['light', 'dark']).default('light'),
  // From 520, the browser entry draws a frame of a fixed width around the app.
  width: z.coerce.number().int().min(320).max(519).default(PHONE_VIEWPORT.width),
});

function parseFlags() {
  const { values } = parseArgs({
    options: {
      all: { type: 'boolean' },
      language: { type: 'string' },
      theme: { type: 'string' },
      width: { type: 'string' },
    },
  });
  if (!values.all && Object.keys(values).length > 0)
    throw new Error('--language, --theme and --width require --all.');
  const { data, error } = Flags.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

async function saveScreenshot(page, outputDirectory, name) {
  const file = path.join(outputDirectory, `${name}.webp`);
  await mkdir(outputDirectory, { recursive: true });
  await sharp(await page.screenshot())
    .webp({ quality: 85 })
    .toFile(file);
  console.log(path.relative(process.cwd(), file));
}

async function saveAllScreens(browser, sampleMarket, { language, theme, width }) {
  const outputDirectory = path.join(TOUR_DIRECTORY, `${language}-${theme}-${width}`);
  const options = { language, colorScheme: theme, viewport: { ...PHONE_VIEWPORT, width } };
  for (const tour of TOURS)
    await runTour(browser, sampleMarket, tour, options, (page, name) =>
      saveScreenshot(page, outputDirectory, name),
    );
}

async function saveReadmeScreens(browser, sampleMarket) {
  for (const { name, ...appearance } of README_SCREENS) {
    const tour = TOURS.find(({ screens }) => screens.some((screen) => screen.name === name));
    const screens = tour.screens.filter((screen) => screen.name === name);
    const options = { ...appearance, viewport: PHONE_VIEWPORT, deviceScaleFactor: 1.5 };
    await runTour(browser, sampleMarket, { ...tour, screens }, options, (page) =>
      saveScreenshot(page, README_DIRECTORY, name),
    );
  }

  const { page, pane } = await openConsole(browser, sampleMarket.market, {
    moderator: sampleMarket.accounts.moderator,
  });
  await pane.getByRole('heading', { level: 2 }).waitFor();
  await page.waitForLoadState('networkidle');
  await saveScreenshot(page, README_DIRECTORY, 'console');
}

const flags = parseFlags();
const stopAppServer = await buildApp();
const browser = await chromium.launch(config.use.launchOptions);
const market = await new Market().open();
try {
  const sampleMarket = await seedSampleMarket(market);
  if (flags.all) await saveAllScreens(browser, await addEdgeCases(sampleMarket), flags);
  else await saveReadmeScreens(browser, sampleMarket);
} finally {
  await browser.close();
  await market.close();
  stopAppServer();
}
