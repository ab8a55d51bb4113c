import { ListingInput } from '@qaris/contract';
import { DAY, MINUTE } from '@qaris/market';
import type { DevApp } from '../dev-app';
import { SAMPLE_ACCOUNTS } from './accounts';
import { addChats } from './chats';
import { SAMPLE_LISTINGS } from './listings';
import { drawPicture } from './pictures';
import { addReports } from './reports';
import { addRequests } from './requests';
import type { UserIds } from './sample-ids';
import { addPastJobs, addTrade } from './trade';
import { sampleUser } from './users';

/** Fills a database that has no users, through the services that the API itself calls. */
export async function addSamples(app: DevApp): Promise<void> {
  if (await app.services.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  const userIds = await addAccounts(app);
  await addPastJobs(app, userIds);
  await addListings(app, userIds);
  await addTrade(app, userIds);
  await addRequests(app, userIds);
  await addChats(app, userIds);
  await addReports(app, userIds);
  app.clock.shift = 0;
}

async function addAccounts({ services, clock }: DevApp): Promise<UserIds> {
  const userIds: Record<string, string> = {};
  clock.shift = -420 * DAY;
  for (const [key, account] of Object.entries(SAMPLE_ACCOUNTS)) {
    clock.shift += 27 * DAY;
    userIds[key] = (await sampleUser(services, account)).id;
  }
  return userIds as UserIds;
}

async function addListings({ services, clock }: DevApp, userIds: UserIds): Promise<void> {
  clock.shift = 0;
  const uploaded = await Promise.all(
    SAMPLE_LISTINGS.map(async (listing) => {
      const uploads = listing.pictures.map(async (picture) =>
        services.media.upload(userIds[listing.owner], await drawPicture(picture)),
      );
      return { ...listing, photos: (await Promise.all(uploads)).map(({ url }) => url) };
    }),
  );
  for (const listing of uploaded.sort((a, b) => b.minutesAgo - a.minutesAgo)) {
    clock.shift = -listing.minutesAgo * MINUTE;
    await services.listings.publish(userIds[listing.owner], ListingInput.parse(listing));
  }
}
