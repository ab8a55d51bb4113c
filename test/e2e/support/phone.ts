import { expect } from '@playwright/test';
import { plainPhoto } from '../../support/photos';

/** The app in a browser, worked by what is on its screen. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** The last match is the one on top, when a sheet covers a screen. */
  control(name, role = 'button') {
    return this.page.getByRole(role, { name }).last();
  }

  field(name) {
    return this.page
      .getByRole('textbox', { name, exact: true })
      .or(this.page.getByRole('searchbox', { name, exact: true }));
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  get cards() {
    return this.page.getByRole('link');
  }

  async tap(...names) {
    for (const name of names) await this.control(name).click();
  }

  choose(name) {
    return this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  openTab(name) {
    return this.control(name, 'tab').click();
  }

  openCard(name) {
    return this.control(name, 'link').click();
  }

  async fill(values) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  async pickCity(name, field = 'City:') {
    await this.tap(field);
    await this.fill({ 'Search for a city': name });
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async pickFiles(files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Photo library');
    await (await chooser).setFiles(files);
  }

  async pickPhotos(...colours) {
    await this.pickFiles(
      await Promise.all(
        colours.map(async (colour) => ({
          name: 'photo.jpg',
          mimeType: 'image/jpeg',
          buffer: await plainPhoto(colour),
        })),
      ),
    );
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).last()).toBeVisible();
  }

  seesNo(text) {
    return expect(this.text(text)).toHaveCount(0);
  }

  async scrollUntil(text, step = 1500) {
    await this.page.mouse.move(200, 500);
    await expect(async () => {
      await this.page.mouse.wheel(0, step);
      await expect(this.text(text)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [50], timeout: 60_000 });
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** A cold start, as from the home screen or from a link. */
  launch(path = '/') {
    return this.page.goto(path);
  }

  async signIn(market, phone) {
    await this.fill({ 'Mobile number': phone });
    await this.tap('Send the code');
    await this.sees('Enter your code');
    await this.fill({ Code: market.codeSentTo(phone) });
  }
}
