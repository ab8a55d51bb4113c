import { randomUUID } from 'node:crypto';
import { ERRORS, ROUTES } from '@qaris/contract';
import { AxiosError } from 'axios';

const NOW = new Date().toISOString();
const page = (items) => ({ items, nextCursor: null });

/**
 * The contract's routes over plain arrays, as an axios adapter. It holds records and checks each
 * call and reply against the contract. The rules belong to the real server, and are tested there.
 */
export class InMemoryServer {
  calls = [];
  listings = [];
  conversations = [];
  token = 'sample-token';
  isReachable = true;
  user = {
    id: randomUUID(),
    displayName: 'أبو فهد',
    avatarUrl: null,
    city: 'riyadh',
    createdAt: NOW,
    authSubject: '+966500000001',
    phone: '+966500000001',
    email: null,
    language: 'ar',
    role: 'user',
    status: 'active',
    suspensionReason: null,
    isProfileComplete: true,
    showsPhone: false,
    shownPhone: null,
    rating: null,
    mayBeRated: false,
  };

  handlers = {
    checkHealth: () => ({ status: 'ok' }),
    requestCode: () => ({ resendInSeconds: 60, expiresInSeconds: 300 }),
    verifyCode: () => ({ accessToken: this.token, user: this.user }),
    getMe: () => this.user,
    updateMe: ({ body }) => Object.assign(this.user, body),
    uploadPhoto: () => ({ url: `https://qaris.test/media/${randomUUID()}.jpg`, thumbnailUrl: '' }),
    searchListings: () => page(this.listings),
    listOwnListings: () => page(this.listings.filter(({ ownerId }) => ownerId === this.user.id)),
    getListing: ({ id }) => this.listings.find((listing) => listing.id === id),
    getAppVersion: ({ query }) => ({ ...query, latest: '1.0.0', minimum: '1.0.0', storeUrl: null }),
    getPriceGuide: () => ({ guide: null }),
    getBadges: () => ({ notifications: 0, chats: 0 }),
    getMarks: () => ({ favorites: [], follows: [] }),
    getInterest: () => ({ categoryId: null }),
    getConversation: ({ id }) => this.conversations.find((conversation) => conversation.id === id),
    publishListing: ({ body }) => this.addListing({ ...body, seller: this.user }),
  };

  addListing({
    seller = { ...this.user, id: randomUUID(), displayName: 'أسطول نجد' },
    photos = ['https://qaris.test/a.jpg'],
    ...fields
  }) {
    const listing = {
      id: randomUUID(),
      ownerId: seller.id,
      seller,
      categoryId: 'sale',
      dealKind: 'sale',
      type: null,
      priceSar: null,
      ratePeriod: null,
      city: 'riyadh',
      specs: {},
      route: null,
      cargoType: null,
      saveCount: 0,
      chatCount: 0,
      hiddenReason: null,
      dealAmountSar: null,
      description: '',
      photos,
      thumbnailUrl: photos[0],
      photoCount: photos.length,
      status: 'active',
      createdAt: NOW,
      updatedAt: NOW,
      ...fields,
    };
    this.listings.unshift(listing);
    return listing;
  }

  addConversation(listing) {
    const conversation = {
      id: randomUUID(),
      listingId: listing.id,
      requestId: null,
      request: null,
      listing,
      memberIds: [this.user.id, listing.ownerId],
      other: listing.seller,
      lastMessage: null,
      lastMessageAt: NOW,
      unreadCount: 0,
      otherReadSeq: 0,
      isBlocked: false,
      isBlockedByMe: false,
    };
    this.conversations.unshift(conversation);
    return conversation;
  }

  callsTo(name) {
    return this.calls.filter((call) => call.name === name);
  }

  async answer(config) {
    if (!this.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK');
    const [name, route, ids] = findRoute(config);
    const { Authorization: authorization } = config.headers;
    if (authorization ? authorization !== `Bearer ${this.token}` : route.access !== 'anyone')
      refuse('signed_out');

    const call = {
      name,
      ...ids,
      headers: config.headers,
      query: route.query?.parse(config.params ?? {}),
      body: route.body?.parse(JSON.parse(config.data)) ?? config.data,
    };
    this.calls.push(call);
    // A list that no test has filled is empty.
    const result = (await (this.handlers[name] ?? (() => page([])))(call)) ?? refuse('not_found');
    return { status: 200, data: route.output?.parse(result), headers: {}, config };
  }
}

function findRoute({ method, url }) {
  const { pathname } = new URL(url, 'https://qaris.test');
  for (const [name, route] of Object.entries(ROUTES)) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[\\da-f-]{36})')}$`).exec(
      pathname,
    );
    if (match && route.method === method.toUpperCase()) return [name, route, match.groups];
  }
  return refuse('not_found');
}

function refuse(code) {
  const [status, message] = ERRORS[code];
  throw new AxiosError(message, 'ERR_BAD_REQUEST', undefined, undefined, {
    status,
    data: { code, message },
  });
}
