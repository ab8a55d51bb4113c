import { createRequire } from 'node:module';
import { Phone } from '../support/phone';

// The app is a CommonJS workspace, and `import` does not see its `export *` names.
const texts = createRequire(import.meta.url)('../../../apps/mobile/src/shared/i18n/texts');

/** A phone that finds controls by text key, so that the same steps work in both languages. */
export class TourPhone extends Phone {
  #pendingRequests = new Set();

  constructor(page, language) {
    super(page);
    this.language = language;
    page.on('request', (request) => {
      // A page load cancels the previous page's requests without reporting them as failed.
      if (request.isNavigationRequest() && request.frame() === page.mainFrame())
        this.#pendingRequests.clear();
      this.#pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.#pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.#pendingRequests.delete(request));
  }

  /** Returns the app's text for a `key` such as "common.close", with `values` interpolated. */
  getText(key, values = {}) {
    const [section, name] = key.split('.');
    const text = texts[section]?.[name]?.[this.language];
    if (typeof text !== 'string') throw new Error(`The app has no text with the key "${key}".`);
    return text.replace(/{{(\w+)}}/g, (_, variable) => values[variable]);
  }

  /** Taps the button or radio whose whole name is the text for `key`. */
  tapControl(key, values?) {
    const options = { name: this.getText(key, values), exact: true };
    return this.page
      .getByRole('button', options)
      .or(this.page.getByRole('radio', options))
      .last()
      .click();
  }

  async waitUntilIdle() {
    do await this.page.waitForFunction(isRenderingComplete);
    while (this.#pendingRequests.size > 0);
  }
}

function isRenderingComplete() {
  return (
    document.getAnimations().every(({ playState }) => playState !== 'running') &&
    [...document.images].every(({ complete, loading }) => complete || loading === 'lazy')
  );
}
