import { expect, test as base } from '@playwright/test';
import { Market } from '../../support/market';
import { Phone } from './phone';

export function install({ apiUrl, language, session }) {
  if (globalThis.top !== globalThis.self || location.protocol !== 'http:') return;
  globalThis.qarisApiUrl = apiUrl;
  if (localStorage.length > 0) return;
  if (language)
    localStorage.setItem(
      'qaris.store.language',
      JSON.stringify({ state: { language }, version: 1 }),
    );
  if (session) localStorage.setItem('qaris.session', JSON.stringify(session));
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  async market({}, provide) {
    const market = await new Market().open();
    await provide(market);
    await market.close();
  },

  /** Installs the app on a new phone, in English, signed in as `person` if there is one. */
  async openPhone({ browser, market }, provide) {
    const contexts = [];
    const crashes = [];
    await provide(async (person, { language = 'en', path, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: process.env.APP_URL, ...options });
      contexts.push(context);
      context.on('weberror', (crash) => crashes.push(crash.error().stack));
      await context.addInitScript(install, {
        apiUrl: market.url,
        language,
        session: person && { token: person.token, userId: person.id },
      });
      const phone = new Phone(await context.newPage());
      await phone.launch(path);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
