import { transport } from '../support/requests';
import { createReportedListing, expect, test } from './support/console-fixtures';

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
  const { owner, listing } = await createReportedListing(market, 'Deposit first');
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
  const { owner, listing } = await createReportedListing(market, 'Honest truck', 3);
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
