import { AxeBuilder } from '@axe-core/playwright';
import { MINUTE } from '@qaris/market';
import { apiClient } from '../support/api-client';
import { transport } from '../support/requests';
import { openConsole } from './support/console';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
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

async function reportedListing(market, title, reports = 1) {
  const owner = await market.member();
  const listing = await owner.post({ title });
  return { owner, listing, reporters: await market.reportBy(reports, 'listing', listing.id) };
}

const lastNotice = async (person) => (await person.listNotifications()).items[0].moderation;
const publicTitles = async (market) =>
  (await market.guest.searchListings()).items.map(({ title }) => title).sort();

test('a link to a case survives signing in, and signing out revokes the token', async ({
  market,
  open,
}) => {
  const moderator = await market.moderator({ email: 'noura@example.com' });
  await reportedListing(market, 'First truck');
  await reportedListing(market, 'Linked truck');
  const { id } = (await moderator.listCases()).items[1];
  const desk = await open({ moderator: null, language: null, search: `?case=${id}` });
  const { page } = desk;
  await desk.sees('دخول المشرفين');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await desk.button('English').click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');

  await page.clock.install();
  await desk.button('By e-mail').click();
  await page.keyboard.type('Noura@Example.com\n');
  await expect(desk.button(/^New code in/)).toBeDisabled();
  market.passTime(6 * MINUTE);
  await page.clock.fastForward(6 * MINUTE);
  await page.getByLabel('Code').fill(market.codeSentTo(moderator.email));
  await desk.sees('That code has expired');
  await desk.button('Send a new code').click();
  await expect(page.getByLabel('Code')).toBeEmpty();
  await page.getByLabel('Code').fill(market.codeSentTo(moderator.email));
  await desk.showsCase('Linked truck');
  await page.reload();
  await desk.showsCase('Linked truck');

  const token = await page.evaluate(() => sessionStorage['qaris.console.token']);
  await desk.button('Sign out').click();
  await desk.sees('Moderator sign-in');
  await expect(apiClient(market.url, token).getMe()).rejects.toMatchObject({ status: 401 });
});

test('a member who is not a moderator is told so', async ({ market, open }) => {
  const { phone } = await market.member();
  const desk = await open({ moderator: null });
  await desk.page.getByLabel('Mobile number').pressSequentially('123\n');
  await desk.sees('Enter a Saudi mobile');
  await desk.page.getByLabel('Mobile number').fill(phone);
  await desk.press('Enter');
  await desk.sees('We sent six digits');
  const code = market.codeSentTo(phone);
  await desk.page.keyboard.type(code === '000000' ? '111111' : '000000');
  await desk.sees('That code is wrong');
  await desk.page.keyboard.type(code);
  await desk.sees('This account is not a moderator');
});

test('a revoked token returns to sign-in', async ({ open }) => {
  const desk = await open();
  await desk.sees('The queue is clear');
  await desk.moderator.signOut();
  await desk.press('c');
  await desk.sees('You were signed out', 'Moderator sign-in');
});

test('cases come auto-hidden first, and can be filtered and searched', async ({ market, open }) => {
  await reportedListing(market, 'Oldest truck');
  await reportedListing(market, 'ثلاجة للإيجار', 2);
  await reportedListing(market, 'Hidden truck', 3);
  const desk = await open();
  await expect(desk.cases).toHaveText([/Hidden truck.*3Auto-hidden/, /Oldest/, /ثلاجة.*2Open/]);

  await desk.press('/');
  await desk.page.keyboard.insertText('الثلاجه');
  await expect(desk.cases).toHaveText([/ثلاجة/]);
  await desk.page.keyboard.type(' dash');
  await desk.sees('Nothing matches');
  await desk.press('Escape');

  await desk.decide('Oldest truck', 'dismiss', 'Nothing wrong');
  await expect(desk.cases).toHaveText([/Hidden truck/, /ثلاجة/]);
  await desk.showsCase('ثلاجة');
  await desk.press('c');
  await expect(desk.cases).toHaveText([/Oldest truck.*Dismissed/]);
});

test('every action and its undo work by keyboard alone', async ({ market, open }) => {
  await reportedListing(market, 'Alpha truck', 3);
  await reportedListing(market, 'Bravo truck');
  const { owner } = await reportedListing(market, 'Charlie truck');
  const desk = await open();
  async function confirm(keys, outcome, titles) {
    await desk.press(...keys, 'Enter');
    await expect(desk.toast).toContainText(outcome);
    expect(await publicTitles(market)).toEqual(titles.map((name) => `${name} truck`));
  }

  await desk.showsCase('Alpha');
  await desk.press('d', 'Enter');
  await desk.sees('This is required');
  await confirm(['1'], 'Dismissed', ['Alpha', 'Bravo', 'Charlie']);
  await confirm(['h', '2'], 'Hidden', ['Alpha', 'Charlie']);
  await confirm(['z'], 'Shown again', ['Alpha', 'Bravo', 'Charlie']);

  await desk.press('j');
  await desk.showsCase('Charlie');
  await confirm(['s', ...'Asked for 2 deposits'], 'Suspended', ['Alpha', 'Bravo']);
  expect(await owner.getMe()).toMatchObject({ suspensionReason: 'Asked for 2 deposits' });
  await desk.sees('The queue is clear');
  await confirm(['z'], 'Suspension lifted', ['Alpha', 'Bravo', 'Charlie']);

  await confirm(['h', '1'], 'Hidden', ['Alpha', 'Bravo']);
  await confirm(['Shift+H', '2'], 'Shown again', ['Alpha', 'Bravo', 'Charlie']);
  await confirm(['s', '1'], 'Suspended', ['Alpha', 'Bravo']);
  await confirm(['Shift+S', '2'], 'Suspension lifted', ['Alpha', 'Bravo', 'Charlie']);
});

test('thirty cases clear at three keys each, on an Arabic layout', async ({ market, open }) => {
  for (let number = 1; number <= 30; number++)
    await market.reportBy(
      1,
      'user',
      (await market.member({ displayName: `Seller ${number}.` })).id,
    );
  const desk = await open({ language: 'ar' });
  await expect(desk.cases).toHaveCount(20);
  await desk.button('عرض المزيد').click();
  await expect(desk.cases).toHaveCount(30);
  await desk.page.reload();

  for (let number = 1; number <= 30; number++) {
    await desk.showsCase(`Seller ${number}.`);
    await desk.page.locator(':focus').dispatchEvent('keydown', { key: 'ي', code: 'KeyD' });
    await desk.dialog.dispatchEvent('keydown', { key: '١', code: 'Digit1' });
    await desk.press('Enter');
  }
  await desk.sees('لا توجد بلاغات تنتظرك');
  expect(await desk.moderator.countCases()).toMatchObject({ open: 0, decidedToday: 30 });
});

test('the second of two moderators is refused, and sees the first decision', async ({
  market,
  open,
}) => {
  await reportedListing(market, 'Contested truck');
  const [first, second] = [await open(), await open()];
  await second.showsCase('Contested');
  await second.press('s', '1');
  await first.decide('Contested', 'dismiss', 'Looks honest');
  await second.press('Enter');
  await expect(second.toast).toContainText('Someone decided first');
  await expect(second.pane).toContainText('Looks honest');
  expect(await publicTitles(market)).toEqual(['Contested truck']);
});

test('a report that arrives mid-decision is shown first, and the typed reason is kept', async ({
  market,
  open,
}) => {
  const { owner, listing } = await reportedListing(market, 'Disputed truck');
  const desk = await open();
  await desk.showsCase('Disputed');
  await desk.press('h', ...'Copied photos');
  await market.reportBy(1, 'listing', listing.id);
  await desk.press('Enter');
  await expect(desk.toast).toContainText('A new report came in');
  await desk.sees('Reports (2)');

  await desk.press('h', 'Enter');
  await expect(desk.toast).toContainText('Hidden');
  expect(await lastNotice(owner)).toMatchObject({ reason: 'Copied photos' });
});

test('markup in a title, a name, a note or a reason stays text', async ({ market, open }) => {
  const markup = (name) => `<marquee>${name}</marquee> {{x}}`;
  const owner = await market.member({ displayName: markup('owner') });
  const { id: targetId } = await owner.post({ title: markup('title') });
  const reporter = await market.member({ displayName: markup('reporter') });
  await reporter.report({
    body: { targetType: 'listing', targetId, reason: 'other', note: markup('note') },
  });
  const desk = await open();
  await desk.decide(markup('title'), 'hide', markup('reason'));
  await expect(desk.toast).toContainText(markup('title'));
  await desk.openCase(markup('title'), 'Decided');
  for (const name of ['owner', 'reporter', 'note', 'reason'])
    await expect(desk.pane).toContainText(markup(name));
  await expect(desk.page.locator('marquee')).toHaveCount(0);
});

test("an earlier snapshot outlives an edit, and a deleted account's case vanishes", async ({
  market,
  open,
}) => {
  const { owner, listing } = await reportedListing(market, 'Deposit first');
  await owner.editListing({ id: listing.id, body: { title: 'Honest truck' } });
  await market.reportBy(1, 'listing', listing.id);
  await owner.deleteAccount();
  const desk = await open();
  const snapshot = desk.pane.getByRole('region', { name: 'As it was reported' });
  await expect(snapshot).toContainText('Honest truck');
  await desk.press('v');
  await expect(snapshot).toContainText('Deposit first');
  await desk.press('p');
  await expect(desk.dialog.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalWidth', 640);
  await desk.press('Escape', 'h', '1', 'Enter');
  await desk.sees('The queue is clear');
  await expect(desk.toast).toHaveText('Hidden Honest truck');
  await desk.press('c');
  await desk.sees('No decisions yet');
});

test('an edit made after the last report is shown beside the reported version', async ({
  market,
  open,
}) => {
  const { owner, listing } = await reportedListing(market, 'Honest truck', 3);
  await owner.editListing({ id: listing.id, body: { title: 'Deposit first' } });
  const desk = await open();
  await desk.sees('Its owner edited it after the last report');
  await expect(desk.pane.getByRole('region', { name: 'As it is now' })).toContainText(
    'Deposit first',
  );
  await desk.press('v');
  await expect(desk.pane.getByRole('region', { name: 'As it was reported' })).toContainText(
    'Honest truck',
  );
});

test('a request without a note shows its type and route', async ({ market, open }) => {
  const { id } = await (await market.member()).postRequest({ body: transport(market) });
  await market.reportBy(1, 'request', id);
  const desk = await open();
  await expect(desk.pane.getByRole('region', { name: 'As it was reported' })).toContainText(
    /Transport\s*Riyadh to Jeddah/,
  );
});

test('a decided case still opens after its only reporter deletes their account', async ({
  market,
  open,
}) => {
  const { id, buyer, seller } = await market.chat();
  const { message } = await seller.send(id, 'Send a deposit first');
  await buyer.report({ body: { targetType: 'message', targetId: message.id, reason: 'fraud' } });
  const moderator = await market.moderator();
  await moderator.decide(message.id, 'suspend');
  await buyer.deleteAccount();

  const desk = await open({ moderator, search: '?state=decided' });
  await expect(desk.button('Unsuspend')).toBeVisible();
});

test("a case about an account links to that account's other open cases", async ({
  market,
  open,
}) => {
  const owner = await market.member({ displayName: 'Bargain dealer' });
  await market.reportBy(1, 'user', owner.id);
  await market.reportBy(1, 'listing', (await owner.post({ title: 'Half-price truck' })).id);
  const desk = await open();
  await desk.showsCase('Bargain dealer');
  await desk.pane.getByRole('link', { name: 'Half-price truck' }).click();
  await desk.showsCase('Half-price truck');
});

test("a usual reason reaches the owner in the owner's language", async ({ market, open }) => {
  const { owner } = await reportedListing(market, 'Banned goods');
  await owner.updateMe({ body: { language: 'ar' } });
  const desk = await open({ language: 'en' });
  await desk.showsCase('Banned goods');
  await desk.press('h', '2');
  await desk.sees('They use the app in Arabic');
  await desk.press('Enter');
  await expect(desk.toast).toContainText('Hidden');
  expect(await lastNotice(owner)).toMatchObject({ reason: 'سلعة أو خدمة ممنوعة.' });
});

test('a decision made offline fails at once and keeps its reason', async ({ market, open }) => {
  const { owner } = await reportedListing(market, 'Remote truck');
  const desk = await open();
  await desk.showsCase('Remote truck');
  await desk.page.context().setOffline(true);
  await desk.sees('You are offline');
  await desk.press('h', ...'Copied photos', 'Enter');
  await expect(desk.dialog).toContainText('No connection');
  await desk.page.context().setOffline(false);
  await desk.press('Enter');
  await expect(desk.toast).toContainText('Hidden');
  await expect(desk.page.getByText('You are offline')).toBeHidden();
  expect(await lastNotice(owner)).toMatchObject({ reason: 'Copied photos' });
});

test('a reported message is decided, and its author and its reporter are told', async ({
  market,
  open,
}) => {
  const { id, buyer, seller } = await market.chat();
  await buyer.send(id, 'Can I see it?');
  const { message } = await seller.send(id, 'Send a deposit first');
  const desk = await open();
  await desk.sees('The queue is clear');
  await buyer.report({ body: { targetType: 'message', targetId: message.id, reason: 'fraud' } });
  await desk.openCase('Send a deposit');
  await expect(desk.pane).toContainText(/Can I see it\?.*Reported message\s*Send a deposit first/);

  await desk.decide('Send a deposit', 'suspend', 'Asking for deposits');
  expect(await lastNotice(seller)).toMatchObject({
    outcome: 'suspended',
    reason: 'Asking for deposits',
  });
  expect(await lastNotice(buyer)).toMatchObject({ outcome: 'report_actioned', reason: null });
  await desk.decide('Send a deposit', 'unsuspend', 'For the log only');
  expect(await lastNotice(seller)).toMatchObject({ outcome: 'unsuspended', reason: null });
});

for (const language of ['ar', 'en']) {
  for (const colorScheme of ['light', 'dark']) {
    test(`axe finds nothing in ${language}, ${colorScheme}`, async ({ market, open }) => {
      const violations = async ({ page }) => (await new AxeBuilder({ page }).analyze()).violations;
      await reportedListing(market, 'شاحنة مشبوهة', 3);
      await reportedListing(market, 'Second truck');
      const guest = await open({ language, colorScheme, moderator: null });
      await expect(guest.page.getByRole('textbox')).toBeVisible();
      expect(await violations(guest)).toEqual([]);

      const desk = await open({ language, colorScheme });
      await desk.showsCase('شاحنة مشبوهة');
      for (const keys of [[], ['Shift+?'], ['Escape', 'p'], ['Escape', 's', '1']]) {
        await desk.press(...keys);
        await expect(desk.dialog).toBeVisible({ visible: keys.length > 0 });
        expect(await violations(desk)).toEqual([]);
      }
      await desk.press('Enter');
      await desk.showsCase('Second truck');
      await desk.press('c');
      await desk.showsCase('شاحنة مشبوهة');
      expect(await violations(desk)).toEqual([]);
    });
  }
}
