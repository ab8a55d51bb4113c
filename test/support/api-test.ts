import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { Market } from './market';

/** A market that the tests of a file share. */
export function sharedMarket(settings?) {
  return marketBetween(beforeAll, afterAll, settings);
}

/** A market that is empty at the start of each test. */
export function freshMarket(settings?) {
  return marketBetween(beforeEach, afterEach, settings);
}

function marketBetween(before, after, settings) {
  const market = new Market();
  before(() => market.open({ template: inject('templateDatabase'), settings }));
  after(() => market.close());
  return market;
}

export const ids = (page) => page.items.map(({ id }) => id);
