import { DOCUMENTS } from '../../../apps/server/src/modules/site/pages/documents';
import type { TourPhone } from './tour-phone';

/** The steps run in the order of these fields. Without a `path`, they continue from the previous screen. */
interface Screen {
  name: string;
  prepare?: (phone: TourPhone) => Promise<unknown>;
  /** A `:key` segment is replaced by that entry of the sample market's `ids`. */
  path?: string;
  /** Text keys of the controls to tap. */
  taps?: string[];
  /** The key of a text that is visible once the screen is open. */
  expectedText?: string;
  /** A CSS selector that is visible once the screen's web view has loaded. */
  webViewSelector?: string;
}

/** Screens that one account visits in one browser context. */
interface Tour {
  name: string;
  /** A key of the sample market's `accounts`. Without one, the tour is a guest's. */
  account?: string;
  isPublicSite?: boolean;
  screens: Screen[];
}

function mockResponse(urlPattern, status, json) {
  return ({ page }) => page.route(urlPattern, (route) => route.fulfill({ status, json }));
}

function mockAppVersion(minimum) {
  const storeUrl = 'https://store.example.com/qaris';
  return mockResponse('**/app-version?*', 200, {
    platform: 'android',
    latest: '99.0.0',
    minimum,
    storeUrl,
  });
}

export const TOURS: Tour[] = [
  {
    name: 'guest',
    screens: [
      { name: 'guest-home', path: '/', expectedText: 'home.latest' },
      { name: 'guest-requests', path: '/requests', expectedText: 'board.guestHint' },
      { name: 'guest-chats', path: '/chats', expectedText: 'chat.guestHint' },
      { name: 'guest-account', path: '/account', expectedText: 'account.guestTitle' },
      { name: 'about', path: '/about', expectedText: 'about.credits' },
      { name: 'not-found', path: '/no-such-page', expectedText: 'common.gone' },
      { name: 'sign-in', path: '/sign-in', expectedText: 'signIn.intro' },
      {
        name: 'sign-in-code',
        prepare: (phone) => phone.field(phone.getText('signIn.phone')).fill('0512345678'),
        taps: ['signIn.sendCode'],
        expectedText: 'signIn.codeHeadline',
      },
      {
        name: 'load-error',
        prepare: mockResponse('**/listings/*', 500, {
          code: 'internal',
          message: 'Internal error',
        }),
        path: '/listing/:dailyRental',
        expectedText: 'common.loadFailed',
      },
      {
        name: 'update-available',
        prepare: mockAppVersion('0.0.0'),
        path: '/',
        expectedText: 'update.available',
      },
      {
        name: 'update-required',
        prepare: mockAppVersion('99.0.0'),
        path: '/',
        expectedText: 'update.required',
      },
    ],
  },
  {
    name: 'first profile',
    account: 'noProfile',
    screens: [
      {
        name: 'first-profile-errors',
        path: '/sign-in',
        taps: ['signIn.finish'],
        expectedText: 'signIn.termsRequired',
      },
      { name: 'terms-sheet', taps: ['signIn.readTerms'], expectedText: 'account.terms' },
    ],
  },
  {
    name: 'browsing',
    account: 'distributor',
    screens: [
      { name: 'home', path: '/', expectedText: 'home.latest' },
      { name: 'city-sheet', taps: ['city.all'], expectedText: 'city.choose' },
      { name: 'categories', path: '/categories', expectedText: 'categoryHint.sale' },
      {
        name: 'search',
        path: '/search?category=rent&city=riyadh&reachesFrozen=true',
        expectedText: 'savedSearch.isSaved',
      },
      { name: 'sort-sheet', taps: ['sort.newest'], expectedText: 'sort.price_asc' },
      {
        name: 'filter-sheet',
        taps: ['common.close', 'search.filters'],
        expectedText: 'search.showResults',
      },
      { name: 'listing', path: '/listing/:dailyRental', expectedText: 'chat.start' },
      {
        name: 'price-guide',
        prepare: (phone) => phone.text(phone.getText('priceGuide.title')).scrollIntoViewIfNeeded(),
      },
      {
        name: 'photo-viewer',
        prepare: (phone) =>
          phone.control(phone.getText('photo.numbered', { number: 1, total: '' })).click(),
      },
      {
        name: 'listing-menu',
        taps: ['common.close', 'common.more'],
        expectedText: 'listing.copyLink',
      },
      { name: 'report-sheet', taps: ['report.report'], expectedText: 'report.anonymous' },
      {
        name: 'block-dialog',
        taps: ['common.close', 'common.more', 'block.block'],
        expectedText: 'block.hint',
      },
      { name: 'seller', path: '/seller/:fleet', expectedText: 'saved.following' },
      { name: 'seller-ratings', taps: ['rating.title'] },
    ],
  },
  {
    name: 'account',
    account: 'distributor',
    screens: [
      { name: 'chats', path: '/chats', expectedText: 'tabs.chats' },
      { name: 'notifications', path: '/notifications', expectedText: 'notices.readAll' },
      { name: 'chat', path: '/chat/:listingChat', expectedText: 'chat.depositWarning' },
      { name: 'photo-source-sheet', taps: ['photo.add'], expectedText: 'photo.library' },
      { name: 'request-chat', path: '/chat/:requestChat', expectedText: 'chat.anyDetails' },
      { name: 'request-board', path: '/requests', expectedText: 'tempClass.chilled' },
      { name: 'saved-searches', path: '/saved-searches', expectedText: 'savedSearch.title' },
      {
        name: 'notification-settings',
        path: '/notification-settings',
        expectedText: 'noticeKind.price_drop',
      },
      { name: 'change-phone', path: '/phone', expectedText: 'account.newPhoneHeadline' },
      {
        name: 'own-request',
        path: '/request/:transportRequest',
        expectedText: 'ownRequest.choose',
      },
      { name: 'accept-offer-dialog', taps: ['offer.accept'], expectedText: 'common.cancel' },
    ],
  },
  {
    name: 'long texts',
    account: 'haulier',
    screens: [
      { name: 'favorites', path: '/saved', expectedText: 'dealKind.rent' },
      { name: 'follows', taps: ['saved.follows'], expectedText: 'saved.following' },
      { name: 'long-listing', path: '/listing/:longListing', expectedText: 'chat.start' },
      { name: 'empty-chat', path: '/chat/:emptyChat', expectedText: 'chat.bestPrice' },
      { name: 'long-seller', path: '/seller/:longName', expectedText: 'rating.rate' },
      { name: 'rating-sheet', taps: ['rating.rate'], expectedText: 'rating.howWasIt' },
    ],
  },
  {
    name: 'requests',
    account: 'haulier',
    screens: [
      { name: 'empty-request-board', path: '/requests', expectedText: 'board.nearbyEmpty' },
      { name: 'my-requests', taps: ['board.mine'], expectedText: 'request.needTruck' },
      { name: 'my-offers', taps: ['board.answered'] },
      { name: 'return-trips', taps: ['board.trips'], expectedText: 'trip.add' },
      { name: 'return-trip-sheet', taps: ['trip.add'], expectedText: 'trip.find' },
      { name: 'return-trip-loads', path: '/trip/:returnTrip', expectedText: 'trip.loadsTitle' },
      { name: 'request', path: '/request/:transportRequest', expectedText: 'offer.make' },
      { name: 'offer-sheet', taps: ['offer.make'], expectedText: 'offer.send' },
      { name: 'accepted-offer', path: '/request/:matchedRequest', expectedText: 'offer.youWon' },
      { name: 'own-repair-request', path: '/request/:repairRequest', expectedText: 'place.show' },
      { name: 'provider-settings', path: '/provider', expectedText: 'provider.kinds' },
      { name: 'new-transport-request', path: '/new-request', expectedText: 'newRequest.send' },
      {
        name: 'new-repair-request',
        path: '/new-request?type=repair',
        expectedText: 'newRequest.repairNote',
      },
      { name: 'map-sheet', taps: ['place.setOnMap'], webViewSelector: 'canvas' },
    ],
  },
  {
    name: 'selling',
    account: 'longName',
    screens: [
      { name: 'post-category', path: '/post', expectedText: 'post.categoryHeadline' },
      {
        name: 'post-photos',
        prepare: (phone) => phone.openCard(phone.getText('categoryHint.sale')),
        expectedText: 'post.photosHeadline',
      },
      { name: 'edit-details', path: '/edit/:longListing', expectedText: 'post.titleLabel' },
      { name: 'edit-description', taps: ['common.next'], expectedText: 'post.preview' },
      {
        name: 'edit-photos',
        taps: ['common.previous', 'common.previous'],
        expectedText: 'post.photosHeadline',
      },
      { name: 'own-listing', path: '/listing/:longListing', expectedText: 'markClosed.rent' },
      { name: 'close-deal-sheet', taps: ['markClosed.rent'], expectedText: 'deal.confirm' },
      { name: 'my-listings', path: '/my-listings', expectedText: 'post.copy' },
      { name: 'closed-deals', taps: ['myListings.closed'], expectedText: 'payment.pay' },
      {
        name: 'commission',
        path: '/commission/:dueCommission',
        expectedText: 'payment.dueHeadline',
      },
      { name: 'checkout', path: '/commission/:pendingCommission?pay=now', webViewSelector: 'form' },
      {
        name: 'receipt',
        path: '/commission/:paidCommission',
        expectedText: 'payment.paidHeadline',
      },
      { name: 'account', path: '/account', expectedText: 'account.activity' },
      { name: 'edit-profile', path: '/profile', expectedText: 'account.showsPhone' },
      { name: 'delete-account', path: '/delete-account', expectedText: 'leaving.owes' },
    ],
  },
  {
    name: 'empty states',
    account: 'newMember',
    screens: [
      { name: 'empty-search', path: '/search?q=zzzz', expectedText: 'search.empty' },
      { name: 'empty-my-listings', path: '/my-listings', expectedText: 'myListings.activeEmpty' },
      { name: 'empty-favorites', path: '/saved', expectedText: 'saved.favoritesEmpty' },
      { name: 'empty-chats', path: '/chats', expectedText: 'chat.empty' },
      {
        name: 'offline-banner',
        prepare: (phone) => phone.setOffline(true),
        expectedText: 'common.offlineBanner',
      },
      {
        name: 'offline-page',
        prepare: (phone) => phone.openTab(phone.getText('tabs.categories')),
        expectedText: 'common.offlineTitle',
      },
    ],
  },
  {
    name: 'reported seller',
    account: 'suspect',
    screens: [
      {
        name: 'hidden-listings',
        path: '/my-listings?tab=hidden',
        expectedText: 'listing.awaitingReview',
      },
      { name: 'blocked-users', path: '/blocked', expectedText: 'block.unblock' },
    ],
  },
  {
    name: 'suspended account',
    account: 'suspended',
    screens: [{ name: 'suspended-home', path: '/', expectedText: 'about.support' }],
  },
  {
    name: 'public site',
    isPublicSite: true,
    screens: [
      { name: 'site-listing', path: '/listing/:dailyRental' },
      { name: 'site-long-listing', path: '/listing/:longListing' },
      { name: 'site-missing-listing', path: '/listing/missing' },
      ...Object.keys(DOCUMENTS).map((path) => ({
        name: path === '/' ? 'site-home' : `site${path.replaceAll('/', '-')}`,
        path,
      })),
    ],
  },
];
