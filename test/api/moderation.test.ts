import { setRole } from '@qaris/server/admin/commands';
import { expect, test } from 'vitest';
import { refusalsAmong } from '../support/api-client';
import { freshMarket, ids } from '../support/api-test';
import { REPAIR } from '../support/requests';

const market = freshMarket();
const outcomes = async (person) =>
  (await person.listNotifications()).items.flatMap(({ moderation }) => moderation?.outcome ?? []);
const reportOf = (targetType, targetId) => ({ body: { targetType, targetId, reason: 'spam' } });
const getFirstCase = async (moderator) => moderator.getCase((await moderator.listCases()).items[0]);

test('it takes three different people to hide a listing, and moderators are mailed', async () => {
  const [owner, moderator] = [
    await market.member(),
    await market.moderator({ email: 'mod@example.com' }),
  ];
  const [older, listing] = [await owner.post(), await owner.post({ title: '<b>دينة</b> رخيصة' })];
  await market.reportBy(1, 'listing', older.id);
  await expect(owner.report(reportOf('listing', listing.id))).rejects.toMatchObject({
    code: 'own_content',
  });
  const [first] = await market.reportBy(2, 'listing', listing.id);
  await first.report(reportOf('listing', listing.id));
  expect(ids(await market.guest.searchListings())).toContain(listing.id);

  await market.reportBy(1, 'listing', listing.id);
  await market.jobsDone();
  expect(ids(await market.guest.searchListings())).toEqual([older.id]);
  expect([await owner.getListing(listing), await outcomes(owner)]).toMatchObject([
    { status: 'hidden', hiddenReason: null },
    ['auto_hidden'],
  ]);
  expect(market.app.outbox.items[0]).toMatchObject({
    to: moderator.email,
    text: expect.stringContaining(listing.title),
  });
  expect((await moderator.listCases()).items).toMatchObject([
    { targetId: listing.id, isAutoHidden: true },
    { targetId: older.id },
  ]);
  expect((await moderator.listCases({ query: { q: 'دينه' } })).items).toHaveLength(1);
  await expect(owner.listCases()).rejects.toMatchObject({ status: 403 });
});

test('a dismissal restores the earlier status, tells everyone, and holds until the listing changes', async () => {
  const { seller, listing } = await market.deal();
  const [reporter] = await market.reportBy(3, 'listing', listing.id);
  await (await market.moderator()).decide(listing.id, 'dismiss', 'المبلّغ منافس');

  expect(await market.guest.getListing(listing)).toMatchObject({ status: 'closed' });
  expect([await outcomes(seller), await outcomes(reporter)]).toEqual([
    ['cleared', 'auto_hidden'],
    ['report_dismissed'],
  ]);
  expect(JSON.stringify(await seller.listNotifications())).not.toMatch(
    new RegExp(`المبلّغ|${reporter.id}`),
  );
  await expect(reporter.report(reportOf('listing', listing.id))).rejects.toMatchObject({
    code: 'already_reviewed',
  });
  await seller.editListing({ id: listing.id, body: { title: 'عنوان جديد' } });
  expect(await reporter.report(reportOf('listing', listing.id))).toMatchObject({ status: 'open' });
});

test('the first of two simultaneous decisions stands', async () => {
  const listing = await (await market.member()).post();
  await market.reportBy(1, 'listing', listing.id);
  const moderator = await market.moderator();
  const [id] = ids(await moderator.listCases());
  const decisions = ['dismiss', 'hide'].map((action) =>
    moderator.decideCase({ id, body: { action, reason: 'سبب', revision: 0 } }),
  );
  expect(await refusalsAmong(decisions)).toEqual(['wrong_state']);
  expect((await moderator.getCase({ id })).history).toHaveLength(1);
});

test('a decision is refused if a report arrived after the case was read', async () => {
  const listing = await (await market.member()).post();
  await market.reportBy(1, 'listing', listing.id);
  const moderator = await market.moderator();
  const { id, revision } = await getFirstCase(moderator);
  await market.reportBy(1, 'listing', listing.id);

  await expect(
    moderator.decideCase({ id, body: { action: 'dismiss', reason: 'سبب', revision } }),
  ).rejects.toMatchObject({ code: 'wrong_state' });
});

test('a repeated report does not change the revision', async () => {
  const listing = await (await market.member()).post();
  const [reporter] = await market.reportBy(1, 'listing', listing.id);
  const moderator = await market.moderator();
  const { revision } = await getFirstCase(moderator);
  await reporter.report(reportOf('listing', listing.id));

  expect(await getFirstCase(moderator)).toMatchObject({ revision });
});

test('the evidence outlasts an edit and a deletion, until the decision', async () => {
  const [owner, moderator] = [await market.member(), await market.moderator()];
  const listing = await owner.post({ title: 'العنوان الأصلي' });
  await market.reportBy(1, 'listing', listing.id);
  await owner.deleteListing(listing);
  await market.jobsDone();

  const {
    reports: [{ snapshot }],
    targetState,
  } = await moderator.getCase((await moderator.listCases()).items[0]);
  expect([snapshot.title, targetState]).toEqual(['العنوان الأصلي', 'deleted']);
  expect([
    (await fetch(snapshot.photos[0].url)).status,
    (await fetch(listing.photos[0])).status,
  ]).toEqual([200, 404]);
  await moderator.decide(listing.id, 'hide');
  await market.jobsDone();
  expect(await market.storedFiles()).toEqual([]);
});

test('the case file has the current content of a listing that was edited while hidden', async () => {
  const owner = await market.member();
  const { id } = await owner.post({ title: 'العنوان الأصلي' });
  await market.reportBy(3, 'listing', id);
  await owner.editListing({ id, body: { title: 'عنوان جديد' } });

  const { reports, currentSnapshot } = await getFirstCase(await market.moderator());
  expect(reports[0].snapshot.title).toBe('العنوان الأصلي');
  expect(currentSnapshot.title).toBe('عنوان جديد');
});

test('a deleted listing has no current content', async () => {
  const owner = await market.member();
  const listing = await owner.post();
  await market.reportBy(1, 'listing', listing.id);
  await owner.deleteListing(listing);

  expect(await getFirstCase(await market.moderator())).toMatchObject({ currentSnapshot: null });
});

test("related cases are the same owner's other open cases", async () => {
  const [owner, moderator] = [await market.member(), await market.moderator()];
  const [openListing, decidedListing] = [await owner.post(), await owner.post()];
  const unrelatedListing = await (await market.member()).post();
  await market.reportBy(1, 'user', owner.id);
  for (const { id } of [openListing, decidedListing, unrelatedListing])
    await market.reportBy(1, 'listing', id);
  await moderator.decide(decidedListing.id, 'dismiss');

  expect((await getFirstCase(moderator)).relatedCases).toMatchObject([
    { targetId: openListing.id },
  ]);
});

test('a message is shown with five on either side, can be reported after a block, and hidden', async () => {
  const { id, buyer, seller } = await market.chat();
  const sent = [];
  for (let n = 1; n <= 15; n++) sent.push((await seller.send(id, String(n))).message.id);
  await expect((await market.member()).report(reportOf('message', sent[7]))).rejects.toMatchObject({
    status: 404,
  });
  await buyer.block({ userId: seller.id });
  await buyer.report(reportOf('message', sent[7]));

  const moderator = await market.moderator();
  const { reports } = await moderator.getCase((await moderator.listCases()).items[0]);
  expect(reports[0].snapshot.messages.map(({ text }) => Number(text))).toEqual([
    3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13,
  ]);
  await expect(moderator.listMessages({ id })).rejects.toMatchObject({ status: 404 });

  await moderator.decide(sent[7], 'hide');
  expect((await buyer.listMessages({ id })).items[7]).toMatchObject({ isHidden: true, text: null });
  await moderator.decide(sent[7], 'unhide');
  expect((await buyer.listMessages({ id })).items[7]).toMatchObject({ text: '8' });
});

test('a request is hidden only by a moderator', async () => {
  const request = await (await market.member()).postRequest({ body: REPAIR });
  const [reporter] = await market.reportBy(3, 'request', request.id);
  expect(ids(await reporter.listRequests())).toEqual([request.id]);
  await (await market.moderator()).decide(request.id, 'hide');
  expect(ids(await reporter.listRequests())).toEqual([]);
});

test('a suspension refuses every post with its reason, withholds what is up, and can be undone', async () => {
  const { id, listing, buyer, seller } = await market.chat();
  const commission = await seller.closeListing({
    id: (await seller.post({ priceSar: 100 })).id,
    body: {},
  });
  const [theirRequest, theirListing] = [
    await buyer.postRequest({ body: REPAIR }),
    await buyer.post(),
  ];
  await seller.postRequest({ body: REPAIR });
  const moderator = await market.moderator();
  await buyer.report(reportOf('user', seller.id));
  await moderator.decide(seller.id, 'suspend', 'احتيال متكرر');

  const refusal = { code: 'suspended', reason: 'احتيال متكرر' };
  expect(await seller.send(id, 'مرحبا')).toMatchObject(refusal);
  for (const post of [
    () => seller.post({ photos: listing.photos }),
    () => seller.upload(),
    () => seller.editListing({ id: listing.id, body: {} }),
    () => seller.postRequest({ body: REPAIR }),
    () => seller.makeOffer({ id: theirRequest.id, body: {} }),
    () => seller.openConversation({ body: { listingId: theirListing.id } }),
    () => seller.updateMe({ body: { displayName: 'اسم آخر' } }),
  ]) {
    await expect(post()).rejects.toMatchObject({ status: 403, ...refusal });
  }
  expect([ids(await buyer.searchListings()), ids(await buyer.listRequests())]).toEqual([
    [theirListing.id],
    [],
  ]);
  await seller.payCommission(commission);

  await moderator.decide(seller.id, 'unsuspend');
  expect(await seller.send(id, 'رجعت')).toMatchObject({ ok: true });
  expect(ids(await buyer.searchListings())).toContain(listing.id);
});

test('lifting a suspension leaves the case actioned while its target is hidden', async () => {
  const listing = await (await market.member()).post();
  await market.reportBy(3, 'listing', listing.id);
  const moderator = await market.moderator();
  await moderator.decide(listing.id, 'suspend');
  await moderator.decide(listing.id, 'unsuspend');

  const { items } = await moderator.listCases({ query: { state: 'decided' } });
  expect(items).toMatchObject([{ status: 'actioned' }]);
});

test('the history identifies a moderator who has no name by their address', async () => {
  await market.reportBy(1, 'user', (await market.member()).id);
  const moderator = await market.signIn({ email: 'mod@example.com' });
  await setRole(market.app.services.db, moderator.email, 'moderator');
  const { id, revision } = await getFirstCase(moderator);
  await moderator.decideCase({ id, body: { action: 'dismiss', reason: 'سبب', revision } });

  expect((await moderator.getCase({ id })).history).toMatchObject([
    { moderatorName: 'mod@example.com' },
  ]);
});

test('a user files twenty reports a day', async () => {
  market.passTimeUntilMorning();
  const { id, buyer, seller } = await market.chat();
  const reports = Array.from({ length: 21 }, async () =>
    buyer.report(reportOf('message', (await seller.send(id, 'إزعاج')).message.id)),
  );
  expect(await refusalsAmong(reports)).toEqual(['daily_limit']);
});
