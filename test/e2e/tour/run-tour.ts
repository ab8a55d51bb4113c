import { install } from '../support/fixtures';
import { TourPhone } from './tour-phone';

/**
 * Opens each screen of `tour` in turn, and awaits `onScreen(page, screenName)` once it has loaded.
 * `options` holds `language` and any options for the browser context.
 */
export async function runTour(browser, { market, accounts, ids }, tour, options, onScreen) {
  const { language, ...contextOptions } = options;
  const context = await browser.newContext({
    baseURL: tour.isPublicSite ? market.url : process.env.APP_URL,
    ...contextOptions,
  });
  try {
    const account = accounts[tour.account];
    const session = account && { token: account.token, userId: account.id };
    await context.addInitScript(install, { apiUrl: market.url, language, session });
    const phone = new TourPhone(await context.newPage(), language);
    const query = tour.isPublicSite ? `?lang=${language}` : '';

    for (const { name, prepare, path, taps = [], expectedText, webViewSelector } of tour.screens) {
      await prepare?.(phone);
      if (path) await phone.launch(path.replace(/:(\w+)/, (_, key) => ids[key]) + query);
      for (const key of taps) await phone.tapControl(key);
      if (expectedText) await phone.text(phone.getText(expectedText)).last().waitFor();
      if (webViewSelector)
        await phone.page.frameLocator('iframe').locator(webViewSelector).first().waitFor();
      await phone.waitUntilIdle();
      await onScreen(phone.page, name);
    }
  } finally {
    await context.close();
  }
}
