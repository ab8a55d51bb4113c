import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base } from '@playwright/test';
import { Market } from '../support/market';
import { addEdgeCases } from './tour/edge-cases';
import { findHorizontalOverflow } from './tour/overflow';
import { runTour } from './tour/run-tour';
import { seedSampleMarket } from './tour/sample-market';
import { TOURS } from './tour/tours';

const SMALLEST_VIEWPORT = { width: 320, height: 640 };
/** axe skips the contrast of most Arabic words. The tokens' unit test covers both schemes in full. */
const APPEARANCES = [
  ['ar', 'dark'],
  ['en', 'light'],
];
/**
 * react-native-web renders a ScrollView as a div that takes no focus. On a phone, screen readers and
 * keyboards scroll it natively.
 */
const WEB_ONLY_RULES = ['scrollable-region-focusable'];

const test = base.extend({
  sampleMarket: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
    async ({}, provide) => {
      const market = await new Market().open();
      try {
        await provide(await addEdgeCases(await seedSampleMarket(market)));
      } finally {
        await market.close();
      }
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

// One worker runs the whole file, so that the samples are seeded once.
test.describe.configure({ mode: 'default', timeout: 300_000 });

async function findSeriousViolations(page, disabledRules) {
  // Web views are skipped, because the map would read axe's messages to its frame as the app's.
  const axe = new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    .disableRules(disabledRules);
  // Legacy mode is faster: the default opens a second page for each analysis.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

for (const tour of TOURS) {
  for (const [language, colorScheme] of APPEARANCES) {
    test(`${tour.name} screens are accessible at 320 wide in ${language}, ${colorScheme}`, async ({
      browser,
      sampleMarket,
    }) => {
      const options = { language, colorScheme, viewport: SMALLEST_VIEWPORT };
      const disabledRules = tour.isPublicSite ? [] : WEB_ONLY_RULES;
      await runTour(browser, sampleMarket, tour, options, async (page, name) => {
        expect.soft(await findSeriousViolations(page, disabledRules), `axe on ${name}`).toEqual([]);
        expect.soft(await page.evaluate(findHorizontalOverflow), `overflow on ${name}`).toEqual([]);
      });
    });
  }
}

test('the tours visit every route of the app', () => {
  const routes = readdirSync(new URL('../../apps/mobile/app', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
    .map((file) => `/${file}`.replace(/\(\w+\)\/|(index)?\.tsx$/g, ''));
  const visitedRoutes = TOURS.filter(({ isPublicSite }) => !isPublicSite)
    .flatMap(({ screens }) => screens)
    .map(({ path }) => path?.split('?')[0].replace(/:\w+/, '[id]'));

  expect(routes).toContain('/listing/[id]');
  expect(routes.filter((route) => !visitedRoutes.includes(route))).toEqual([]);
});
