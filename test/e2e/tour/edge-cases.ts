import { ask, transport } from '../../support/requests';

const LONG_NAME = 'مؤسسة عبدالرحمن بن عبدالعزيز Cold Chain';
const MIXED_SCRIPT_TITLE =
  'Isuzu NPR 2022 دينا ثلاجة مع وحدة Thermo King T-880 تبرّد حتى -18 °C نظيفة';

/** Adds the accounts and records that the dev samples lack, and returns the extended sample market. */
export async function addEdgeCases({ market, accounts: sampleAccounts, ids: sampleIds }) {
  const accounts = {
    ...sampleAccounts,
    noProfile: await market.signIn(),
    newMember: await market.member({ city: 'tabuk' }),
    longName: await market.member({
      displayName: LONG_NAME,
      city: 'khamis-mushait',
      showsPhone: true,
    }),
    suspended: await addSuspendedAccount(market),
  };
  const ids = {
    ...sampleIds,
    ...(await addLongTextRecords(market, accounts)),
    ...(await addCommissions(market, accounts.longName)),
  };
  await market.jobsDone();
  return { market, accounts, ids };
}

async function addSuspendedAccount(market) {
  const account = await market.member();
  await market.reportBy(1, 'user', account.id);
  await (await market.moderator()).decide(account.id, 'suspend');
  return account;
}

async function addLongTextRecords(market, { longName, haulier, suspect }) {
  const listing = await longName.post({
    categoryId: 'rent',
    title: MIXED_SCRIPT_TITLE,
    city: 'khamis-mushait',
    priceSar: 125_500,
    ratePeriod: 'month',
    specs: { make: 'Isuzu', year: 2022, capacityTons: 4.5, unitTempMinC: -18 },
  });
  await haulier.follow({ userId: longName.id });
  await haulier.saveListing({ listingId: listing.id });
  await suspect.block({ userId: longName.id });
  const emptyChat = await haulier.openConversation({ body: { listingId: listing.id } });

  // An accepted offer lets the two accounts rate each other.
  const request = await ask(market, longName, transport(market, { originCity: 'khamis-mushait' }));
  const offer = await haulier.makeOffer({ id: request.id, body: { priceSar: 2400 } });
  await longName.acceptOffer({ id: request.id, responseId: offer.id });
  return {
    longName: longName.id,
    longListing: listing.id,
    emptyChat: emptyChat.id,
    matchedRequest: request.id,
  };
}

async function addCommissions(market, seller) {
  const ids = {};
  for (const key of ['paidCommission', 'pendingCommission', 'dueCommission']) {
    const listing = await seller.post({ title: MIXED_SCRIPT_TITLE, priceSar: 118_000 });
    ids[key] = (await seller.closeListing({ id: listing.id, body: {} })).id;
  }
  await seller.payCommission({ id: ids.pendingCommission });
  const { reference } = await seller.payCommission({ id: ids.paidCommission });
  market.app.gateway.settle(reference, 'paid');
  await market.guest.gatewayCallback({ body: { id: reference } });
  return ids;
}
