import type { Clock } from './core/clock';
import type { Database } from './core/db/database';
import { Keyring } from './core/keyring';
import { DailyQuotas } from './core/quotas';
import type { Realtime } from './core/realtime/realtime';
import type { Settings } from './core/settings';
import { SavedSearches } from './modules/alerts/saved-searches';
import { ListingAlerts } from './modules/alerts/service';
import { Codes } from './modules/auth/codes';
import { CodeCourier } from './modules/auth/courier';
import { Sessions } from './modules/auth/sessions';
import { UnsettledIdentities } from './modules/auth/unsettled';
import { Inbox } from './modules/chat/inbox';
import { Chat } from './modules/chat/service';
import { Checkouts } from './modules/deals/checkout';
import { Commissions } from './modules/deals/commissions';
import { Reconciler } from './modules/deals/reconciler';
import { Descriptions } from './modules/descriptions/service';
import { Favorites } from './modules/following/favorites';
import { Follows } from './modules/following/follows';
import { Catalogue } from './modules/listings/catalogue';
import { Listings } from './modules/listings/service';
import { MediaLinks } from './modules/media/links';
import { Media } from './modules/media/service';
import { ModeratorAlerts } from './modules/moderation/alerts';
import { Decisions } from './modules/moderation/decisions';
import { CaseQueue } from './modules/moderation/queue';
import { Reports } from './modules/moderation/reports';
import { Notifications } from './modules/notifications/service';
import { Ratings } from './modules/ratings/service';
import { Board } from './modules/requests/board';
import { Dispatch } from './modules/requests/dispatch';
import { Offers } from './modules/requests/offers';
import { Providers } from './modules/requests/providers';
import { Requests } from './modules/requests/service';
import { RequestTexts } from './modules/requests/texts';
import { TripMatches } from './modules/trips/matches';
import { Trips } from './modules/trips/service';
import { Blocks } from './modules/users/blocks';
import { Users } from './modules/users/service';
import type { FileStore } from './outside/files/file-store';
import type { Mail } from './outside/mail/mail';
import type { PaymentGateway } from './outside/payments/gateway';
import type { Sms } from './outside/sms/sms';
import type { DescriptionWriter } from './outside/writer/writer';

/** The world beyond the database. An entry point hands it in. */
export interface Outside {
  sms: Sms;
  mail: Mail;
  files: FileStore;
  clock: Clock;
  gateway: PaymentGateway | undefined;
  writer: DescriptionWriter | undefined;
}

export type Services = ReturnType<typeof createServices>;

/** Builds the modules from the lowest up. Each can use only those before it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- It defines `Services`.
export function createServices(
  settings: Settings,
  db: Database,
  realtime: Realtime,
  { sms, mail, files, clock, gateway, writer }: Outside,
) {
  const keyring = new Keyring(settings.SECRET);
  const quotas = new DailyQuotas(clock, keyring);
  const links = new MediaLinks(settings.PUBLIC_URL, keyring, clock);
  const media = new Media(db, files, clock, quotas, links);
  const users = new Users(db, clock, media);
  const blocks = new Blocks(db, clock, links, realtime);
  const notifications = new Notifications(db, clock, realtime);
  const ratings = new Ratings(db, clock, links, users);
  const codes = new Codes(
    db,
    clock,
    keyring,
    new CodeCourier(sms, mail, quotas, settings.SMS_DAILY_CODES),
  );
  const sessions = new Sessions(db, clock, realtime);
  const catalogue = new Catalogue(db, links);
  const listings = new Listings(db, clock, quotas, media, users);
  const inbox = new Inbox(db, clock, links, catalogue);
  const chat = new Chat(db, clock, realtime, quotas, media, notifications);
  const favorites = new Favorites(db, clock, catalogue);
  const follows = new Follows(db, clock, links, users);
  const providers = new Providers(db, settings.SMS_DAILY_REQUEST_ALERTS > 0);
  const board = new Board(db, clock, links);
  const requests = new Requests(db, clock, realtime, quotas, media, users);
  const offers = new Offers(
    db,
    clock,
    realtime,
    quotas,
    links,
    notifications,
    ratings,
    inbox,
    requests,
  );
  const requestTexts = new RequestTexts(db, clock, sms, quotas, settings.SMS_DAILY_REQUEST_ALERTS);
  const dispatch = new Dispatch(db, clock, notifications, requests, requestTexts);
  const descriptions = new Descriptions(db, quotas, writer);
  const reconciler = new Reconciler(db, clock, gateway);
  const checkouts = new Checkouts(db, clock, settings.PUBLIC_URL, reconciler);
  const commissions = new Commissions(db, clock, notifications, catalogue, reconciler);
  const unsettled = new UnsettledIdentities(keyring);
  const reports = new Reports(db, clock, quotas, media, notifications, listings);
  const decisions = new Decisions(db, clock, media, notifications, {
    users,
    listings,
    chat,
    requests,
    ratings,
  });
  const caseQueue = new CaseQueue(db, clock, links);
  const moderatorAlerts = new ModeratorAlerts(db, mail, settings.PUBLIC_URL);
  const savedSearches = new SavedSearches(db, clock);
  const listingAlerts = new ListingAlerts(db, notifications);
  const trips = new Trips(db, clock, users);
  const tripMatches = new TripMatches(db, clock, links, notifications, inbox, board, requests);
  return {
    db,
    realtime,
    quotas,
    media,
    users,
    blocks,
    notifications,
    codes,
    sessions,
    catalogue,
    listings,
    inbox,
    chat,
    favorites,
    follows,
    providers,
    board,
    requests,
    offers,
    requestTexts,
    dispatch,
    descriptions,
    reconciler,
    checkouts,
    commissions,
    unsettled,
    reports,
    decisions,
    caseQueue,
    moderatorAlerts,
    ratings,
    savedSearches,
    listingAlerts,
    trips,
    tripMatches,
  };
}
