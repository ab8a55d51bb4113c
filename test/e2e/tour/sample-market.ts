import { addSamples } from '../../../dev/server/samples';
import { SAMPLE_ACCOUNTS } from '../../../dev/server/samples/accounts';

/** Fills `market` with the dev samples. `accounts` and `ids` hold what the tours refer to by key. */
export async function seedSampleMarket(market) {
  await addSamples(market.app);
  await market.jobsDone();
  const accounts = {};
  for (const [key, { phone }] of Object.entries(SAMPLE_ACCOUNTS))
    accounts[key] = await market.signIn({ phone });
  return { market, accounts, ids: await findSampleIds(accounts) };
}

async function findSampleIds({ distributor, driver, fleet, haulier }) {
  const { items: listings } = await driver.listOwnListings();
  const { items: conversations } = await distributor.listConversations();
  return {
    fleet: fleet.id,
    dailyRental: listings.find(({ ratePeriod }) => ratePeriod === 'day').id,
    listingChat: conversations.find(({ listing }) => listing).id,
    requestChat: conversations.find(({ request }) => request).id,
    transportRequest: (await distributor.listOwnRequests()).items[0].id,
    repairRequest: (await haulier.listOwnRequests()).items[0].id,
    returnTrip: (await haulier.listOwnTrips()).items[0].id,
  };
}
