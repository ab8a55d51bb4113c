import { openConsole } from './console';
import { expect, test as base } from './fixtures';

export const test = base.extend({
  async open({ browser, market }, provide) {
    const [desks, crashes] = [[], []];
    await provide(async (options) => {
      const desk = await openConsole(browser, market, options);
      desk.page.on('pageerror', (crash) => crashes.push(crash.stack));
      desks.push(desk);
      return desk;
    });
    await Promise.all(desks.map((desk) => desk.close()));
    expect(crashes).toEqual([]);
  },
});

export async function createReportedListing(market, title, reports = 1) {
  const owner = await market.member();
  const listing = await owner.post({ title });
  return { owner, listing, reporters: await market.reportBy(reports, 'listing', listing.id) };
}

export { expect };
