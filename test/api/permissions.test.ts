import { CLIENT_EVENTS, ERRORS, ROUTES } from '@qaris/contract';
import { DAY } from '@qaris/market';
import { expect, test } from 'vitest';
import { sharedMarket } from '../support/api-test';
import { callFor, setScene } from '../support/scene';

const market = sharedMarket();

// The owner calls last, since what they do changes the scene.
const ROLES = ['guest', 'stranger', 'blocked', 'suspended', 'moderator', 'owner'];

/** What each role gets, in that order, and the routes and events that answer so. */
const EXPECTED = {
  'ok ok ok ok ok ok':
    'checkHealth requestCode listCategories searchListings getAppVersion getSupportContact getPriceGuide gatewayCallback gatewayWebhook',
  'ok ok 404 ok ok ok': 'getListing getPerson listRatings',
  '400 400 400 400 400 400': 'verifyCode',
  '401 ok ok ok ok ok': `signOut getMe exportAccount deleteAccount listOwnListings listNotifications readNotification readAllNotifications
    getBadges listConversations getMarks getInterest listFavorites unsaveListing listFollows unfollow listBlocks unblock
    listRequests listOwnRequests listAnsweredRequests getProvider updateProvider listCommissions
    listSavedSearches saveSearch listOwnTrips listEnquirers getMuted setMuted`,
  '401 ok ok 403 ok ok': 'updateMe uploadPhoto publishListing describeListing postRequest postTrip',
  '401 ok ok 403 ok 409': 'requestPhoneCode',
  '401 400 400 403 400 400': 'changePhone',
  '401 ok 404 ok ok ok': 'saveListing getRequest listOffers',
  '401 ok 404 ok ok 403': 'follow withdrawOffer',
  '401 ok ok ok ok 403': 'block',
  '401 ok ok 403 ok 403': 'report',
  '401 ok 404 403 ok 403': 'openConversation makeOffer',
  '401 403 404 403 403 ok':
    'editListing deleteListing closeListing relistListing setRequestPhoto closeRequest reopenRequest acceptOffer',
  '401 403 404 403 403 409': 'repostRequest',
  '401 404 404 404 404 ok': `getConversation listMessages markRead conversation:join getCommission correctCommission payCommission checkCommission
 deleteSavedSearch deleteTrip listFittingLoads listFittingTrucks`,
  '401 404 404 403 404 ok': 'message:send chatWithDriver',
  '401 403 404 403 403 403': 'rate',
  '401 403 403 403 ok 403': 'countCases listCases getCase decideCase',
};

const expectationFor = (name) =>
  Object.keys(EXPECTED).find((outcomes) => EXPECTED[outcomes].split(/\s+/).includes(name));

async function outcomesOf(call) {
  // A new day for each, or one address would open more accounts than it may.
  market.passTime(DAY);
  const scene = await setScene(market);
  const cast = {
    guest: market.guest,
    stranger: await market.member(),
    blocked: await market.member(),
    suspended: await market.member(),
    moderator: await market.moderator(),
    owner: scene.owner,
  };
  await cast.stranger.follow({ userId: scene.owner.id });
  await cast.stranger.saveListing({ listingId: scene.sold.id });
  await scene.owner.block({ userId: cast.blocked.id });
  await market.sql(
    "update users set status = 'suspended', suspension_reason = 'x' where id = $1",
    cast.suspended.id,
  );

  const outcomes = [];
  for (const role of ROLES) {
    const reply = await call(scene, cast[role]).catch(({ code, message }) => ({
      code: code ?? message,
    }));
    if (role !== 'owner') expect(JSON.stringify(reply ?? ''), role).not.toMatch(scene.secrets);
    outcomes.push(reply?.code ? ERRORS[reply.code][0] : 'ok');
  }
  return outcomes.join(' ');
}

test.each(Object.keys(ROUTES))('%s', async (name) => {
  const outcomes = await outcomesOf(async (scene, caller) =>
    caller[name](await callFor(name, market, scene, caller)),
  );
  expect(outcomes).toBe(expectationFor(name));
});

test.each(Object.keys(CLIENT_EVENTS))('%s', async (event) => {
  const outcomes = await outcomesOf(async ({ chat }, caller) =>
    (await market.connect(caller)).socket.emitWithAck(event, {
      conversationId: chat.id,
      text: 'مرحبا',
    }),
  );
  expect(outcomes).toBe(expectationFor(event));
});

test('someone who chats and bids with the owner reads nothing private either', async () => {
  const scene = await setScene(market);
  for (const name of Object.keys(ROUTES).filter((route) => ROUTES[route].method === 'GET')) {
    const reply = await scene.partner[name](
      await callFor(name, market, scene, scene.partner),
    ).catch(({ code }) => code);
    expect(JSON.stringify(reply), name).not.toMatch(scene.secrets);
  }
});
