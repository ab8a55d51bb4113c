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
  // One listing at a time: a long queue of sharp jobs fills Node's thread pool, and a new database
  // connection then times out waiting there for its DNS lookup.
  for (const listing of SAMPLE_LISTINGS) {
    const ownerId = userIds[listing.owner];
    clock.shift = -listing.minutesAgo * MINUTE;
    const uploads = await Promise.all(
      listing.pictures.map(async (picture) =>
        services.media.upload(ownerId, await drawPicture(picture)),
      ),
    );
    const photos = uploads.map(({ url }) => url);
    await services.listings.publish(ownerId, ListingInput.parse({ ...listing, photos }));
  }
}
