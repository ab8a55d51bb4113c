import type {
  Commission,
  ListingFilters,
  ModerationAction,
  Notification,
  NotificationType,
  PaymentFailure,
  Platform,
  Report,
  Snapshot,
  User,
} from '@qaris/contract';
import type {
  CategoryId,
  DealKind,
  Instant,
  Language,
  ListingStatus,
  ListingType,
  Money,
  RatePeriod,
  ReportTarget,
  RequestType,
  Specs,
  TempClass,
} from '@qaris/market';
import type { Generated, GeneratedAlways } from 'kysely';

/** `pg` hands 64-bit integers over as text. */
type BigInteger = string;

export interface StoredSnapshot extends Omit<Snapshot, 'photos' | 'messages'> {
  photoIds: string[];
  messages: (Omit<Snapshot['messages'][number], 'photo'> & { photoId: string | null })[];
}

/** The tables as `migrations/` leaves them, with their names in camel case. */
export interface Tables {
  users: {
    id: Generated<string>;
    phone: string | null;
    email: string | null;
    showsPhone: Generated<boolean>;
    displayName: Generated<string>;
    city: string | null;
    avatarId: string | null;
    language: Language;
    role: Generated<User['role']>;
    status: Generated<User['status']>;
    suspensionReason: string | null;
    termsAcceptedAt: Instant | null;
    isProfileComplete: GeneratedAlways<boolean>;
    createdAt: Instant;
  };
  blocks: {
    blockerId: string;
    blockedId: string;
    seq: GeneratedAlways<BigInteger>;
    createdAt: Instant;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Instant };
  signInCodes: { key: string; codeHash: string; tries: Generated<number>; sentAt: Instant };
  dailyQuotas: { day: string; key: string; used: number };
  uploads: { id: string; ownerId: string | null; discardAfter: Instant | null };
  attachments: { recordId: string; uploadId: string; isPublic: boolean };
  listings: {
    id: Generated<string>;
    seq: Generated<BigInteger>;
    ownerId: string;
    ownerStatus: Generated<User['status']>;
    draftId: string | null;
    status: Generated<ListingStatus>;
    statusBeforeHiding: ListingStatus | null;
    hiddenReason: string | null;
    isListed: GeneratedAlways<boolean>;
    categoryId: CategoryId;
    dealKind: DealKind;
    type: ListingType | null;
    city: string;
    priceSar: Money | null;
    ratePeriod: RatePeriod | null;
    cheapRank: GeneratedAlways<BigInteger>;
    dearRank: GeneratedAlways<BigInteger>;
    makeKey: string | null;
    year: GeneratedAlways<number | null>;
    capacityTons: GeneratedAlways<string | null>;
    lowestTemp: GeneratedAlways<number | null>;
    createdAt: Instant;
    updatedAt: Instant;
    title: string;
    specs: Specs;
    cargoType: string | null;
    route: string | null;
    photoIds: string[];
    words: string;
    description: string;
  };
  conversations: {
    id: Generated<string>;
    listingId: string | null;
    requestId: string | null;
    visitorId: string | null;
    lastSeq: Generated<number>;
    lastMessageAt: Instant;
  };
  conversationMembers: {
    conversationId: string;
    userId: string;
    inboxSeq: BigInteger | null;
    readSeq: Generated<number>;
    receivedSeq: Generated<number>;
  };
  messages: {
    id: string;
    conversationId: string;
    seq: number;
    senderId: string;
    clientId: string;
    text: string | null;
    imageId: string | null;
    isHidden: Generated<boolean>;
    createdAt: Instant;
  };
  notifications: {
    userId: string;
    seq: Generated<BigInteger>;
    id: string;
    type: NotificationType;
    refId: string;
    actorId: string | null;
    listingId: string | null;
    moderation: Notification['moderation'];
    read: Generated<boolean>;
    createdAt: Instant;
  };
  favorites: {
    userId: string;
    listingId: string;
    seq: GeneratedAlways<BigInteger>;
    createdAt: Instant;
  };
  follows: {
    followerId: string;
    sellerId: string;
    seq: GeneratedAlways<BigInteger>;
    createdAt: Instant;
  };
  postingHistory: { userId: string; categoryId: CategoryId; city: string };
  providers: {
    userId: string;
    kinds: Generated<RequestType[]>;
    baseLat: number | null;
    baseLng: number | null;
    isOnDuty: Generated<boolean>;
    wantsSms: Generated<boolean>;
  };
  requests: {
    id: string;
    seq: GeneratedAlways<BigInteger>;
    ownerId: string;
    clientId: string | null;
    type: RequestType;
    status: Generated<'open' | 'matched' | 'closed'>;
    isHidden: Generated<boolean>;
    originCity: string;
    destination: string | null;
    tempClass: TempClass | null;
    pickupDate: string | null;
    tons: number | null;
    cargo: string | null;
    note: string;
    isLoaded: boolean | null;
    unitBrand: string | null;
    alarmCode: string | null;
    photoId: string | null;
    lat: number | null;
    lng: number | null;
    roughLat: number;
    roughLng: number;
    notifiedCount: number | null;
    acceptedId: string | null;
    createdAt: Instant;
    expiresAt: Instant;
  };
  offers: {
    id: Generated<string>;
    seq: GeneratedAlways<BigInteger>;
    requestId: string;
    responderId: string;
    conversationId: string;
    priceSar: Money | null;
    arrivalMinutes: number | null;
    note: string | null;
    distanceKm: number;
    createdAt: Instant;
  };
  commissions: {
    id: Generated<string>;
    seq: GeneratedAlways<BigInteger>;
    listingId: string | null;
    sellerId: string | null;
    dealAmountSar: Money;
    amountSar: Money;
    status: Generated<Commission['status']>;
    failure: PaymentFailure | null;
    gatewayRef: string | null;
    receiptNumber: number | null;
    paidAt: Instant | null;
    createdAt: Instant;
  };
  commissionCorrections: {
    commissionId: string;
    oldDealAmountSar: Money;
    newDealAmountSar: Money;
    createdAt: Instant;
  };
  paymentSessions: {
    id: string;
    commissionId: string;
    amountSar: Money;
    isLive: Generated<boolean>;
    gatewayId: string | null;
    creatingUntil: Instant;
    checkAfter: Instant | null;
    createdAt: Instant;
  };
  paymentAttempts: {
    seq: GeneratedAlways<BigInteger>;
    sessionId: string;
    status: Generated<'pending' | 'paid' | 'failed'>;
    failure: PaymentFailure | null;
    earlierDeclines: string[];
    createdAt: Instant;
  };
  refundsDue: { paymentId: string; sessionId: string; minorUnits: BigInteger; currency: string };
  cases: {
    id: Generated<string>;
    seq: Generated<BigInteger>;
    targetType: ReportTarget;
    targetId: string;
    refId: string;
    ownerId: string | null;
    label: string;
    searchText: string;
    status: Generated<Report['status']>;
    isAutoHidden: Generated<boolean>;
    revision: Generated<number>;
    createdAt: Instant;
  };
  reports: {
    id: string;
    caseId: string;
    reporterId: string | null;
    reason: Report['reason'];
    note: string | null;
    snapshot: StoredSnapshot;
    createdAt: Instant;
  };
  decisions: {
    seq: GeneratedAlways<BigInteger>;
    caseId: string;
    moderatorId: string | null;
    action: ModerationAction;
    reason: string;
    createdAt: Instant;
  };
  unsettledIdentities: {
    identityHash: string;
    suspensionReason: string | null;
    commissionIds: string[];
  };
  appVersions: { platform: Platform; latest: string; minimum: string };
  mutedNotifications: { userId: string; type: NotificationType };
  /** Its other columns are the criteria of `modules/listings/filters.ts`. */
  savedSearches: {
    id: Generated<string>;
    userId: string;
    filters: ListingFilters;
    createdAt: Instant;
  };
  cities: { id: string; lat: number; lng: number };
  trips: {
    id: Generated<string>;
    seq: GeneratedAlways<BigInteger>;
    driverId: string;
    originCity: string;
    destination: string;
    day: string;
    tons: number;
    tempClass: TempClass;
  };
  ratings: {
    id: Generated<string>;
    seq: Generated<BigInteger>;
    ratedId: string;
    raterId: string;
    raterStatus: User['status'];
    mayRate: Generated<boolean>;
    stars: number | null;
    comment: string | null;
    isHidden: Generated<boolean>;
    isCounted: GeneratedAlways<boolean>;
    ratedAt: Instant | null;
  };
  categoryCounts: { categoryId: CategoryId; activeCount: number };
}
