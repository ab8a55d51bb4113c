import { expect } from '@playwright/test';

/** Runs before every load of the page, so it leaves alone a console that is already in use. */
function install({ language, token }) {
  if (location.protocol !== 'http:' || localStorage.length > 0) return;
  if (language) localStorage.setItem('qaris.console.language', language);
  if (token) sessionStorage.setItem('qaris.console.token', token);
}

/** The moderator's console, worked by what is on its screen. */
class ModerationConsole {
  constructor(page, moderator) {
    this.page = page;
    this.moderator = moderator;
    this.cases = page.getByRole('row').filter({ has: page.getByRole('link') });
    this.pane = page.getByRole('region', { name: /^(Case details|تفاصيل البلاغ)$/ });
    this.dialog = page.getByRole('dialog');
    this.toast = page.getByRole('status');
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async press(...keys) {
    for (const key of keys) await this.page.keyboard.press(key);
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.page.getByText(text).last()).toBeVisible();
  }

  showsCase(label) {
    return expect(this.pane.getByRole('heading', { level: 2 })).toContainText(label);
  }

  async openCase(label, list = 'Open') {
    await this.page.getByRole('navigation').getByRole('link', { name: list }).click();
    await this.cases.getByRole('link', { name: label }).first().click();
    await this.showsCase(label);
  }

  /** `label` is the target's title, name or first words, and `action` is named as in the API. */
  async decide(label, action, reason) {
    const name = new RegExp(`^${action}$`, 'i');
    await this.openCase(label, ['unhide', 'unsuspend'].includes(action) ? 'Decided' : 'Open');
    await this.pane.getByRole('button', { name }).click();
    await this.dialog.getByRole('textbox').fill(reason);
    await this.dialog.getByRole('button', { name }).click();
    await expect(this.dialog).toBeHidden();
    await expect(this.toast).not.toContainText('not saved');
  }

  close() {
    return this.page.context().close();
  }
}

/** Opens the console in English, as a new moderator unless one is given. `null` is a guest. */
export async function openConsole(browser, market, options = {}) {
  const { moderator = await market.moderator(), language = 'en', search = '', ...screen } = options;
  const context = await browser.newContext({ viewport: { width: 1440, height: 900 }, ...screen });
  await context.addInitScript(install, { language, token: moderator?.token });
  const page = await context.newPage();
  await page.goto(`${market.url}/console/${search}`);
  return new ModerationConsole(page, moderator);
}
