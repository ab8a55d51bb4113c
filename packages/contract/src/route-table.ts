import { accountRoutes } from './routes/account';
import { alertRoutes } from './routes/alerts';
import { appRoutes } from './routes/app';
import { authRoutes } from './routes/auth';
import { blockRoutes } from './routes/blocks';
import { chatRoutes } from './routes/chat';
import { dealRoutes } from './routes/deals';
import { descriptionRoutes } from './routes/descriptions';
import { followingRoutes } from './routes/following';
import { listingRoutes } from './routes/listings';
import { mediaRoutes } from './routes/media';
import { moderationRoutes } from './routes/moderation';
import { notificationRoutes } from './routes/notifications';
import { offerRoutes } from './routes/offers';
import { priceGuideRoutes } from './routes/price-guide';
import { providerRoutes } from './routes/providers';
import { ratingRoutes } from './routes/ratings';
import { reportRoutes } from './routes/reports';
import { requestRoutes } from './routes/requests';
import { serviceRoutes } from './routes/service';
import { tripRoutes } from './routes/trips';
import { userRoutes } from './routes/users';

/** Every route, once. Validation, access checks, the clients and OpenAPI are made from it. */
export const ROUTES = {
  ...serviceRoutes,
  ...authRoutes,
  ...userRoutes,
  ...mediaRoutes,
  ...listingRoutes,
  ...notificationRoutes,
  ...chatRoutes,
  ...followingRoutes,
  ...blockRoutes,
  ...requestRoutes,
  ...offerRoutes,
  ...providerRoutes,
  ...dealRoutes,
  ...descriptionRoutes,
  ...reportRoutes,
  ...moderationRoutes,
  ...appRoutes,
  ...accountRoutes,
  ...alertRoutes,
  ...tripRoutes,
  ...ratingRoutes,
  ...priceGuideRoutes,
};

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
