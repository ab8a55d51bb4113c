import { AxeBuilder } from '@axe-core/playwright';
import { MINUTE } from '@qaris/market';
import { apiClient } from '../support/api-client';
import { createReportedListing, expect, test } from './support/console-fixtures';

const lastNotice = async (person) => (await person.listNotifications()).items[0].moderation;
const publicTitles = async (market) =>
  (await market.guest.searchListings()).items.map(({ title }) => title).sort();

test('a link to a case survives signing in, and signing out revokes the token', async ({
  market,
  open,
}) => {
  const moderator = await market.moderator({ email: 'noura@example.com' });
  await createReportedListing(market, 'First truck');
  await createReportedListing(market, 'Linked truck');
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
  await createReportedListing(market, 'Oldest truck');
  await createReportedListing(market, 'ثلاجة للإيجار', 2);
  await createReportedListing(market, 'Hidden truck', 3);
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
  await createReportedListing(market, 'Alpha truck', 3);
  await createReportedListing(market, 'Bravo truck');
  const { owner } = await createReportedListing(market, 'Charlie truck');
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
  await createReportedListing(market, 'Contested truck');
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
  const { owner, listing } = await createReportedListing(market, 'Disputed truck');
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

test("a usual reason reaches the owner in the owner's language", async ({ market, open }) => {
  const { owner } = await createReportedListing(market, 'Banned goods');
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
  const { owner } = await createReportedListing(market, 'Remote truck');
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
      await createReportedListing(market, 'شاحنة مشبوهة', 3);
      await createReportedListing(market, 'Second truck');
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
