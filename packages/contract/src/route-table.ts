import { authRoutes } from './routes/auth';
import { listingRoutes } from './routes/listings';
import { mediaRoutes } from './routes/media';
import { serviceRoutes } from './routes/service';
import { userRoutes } from './routes/users';

/** Every route, once. Validation, access checks, the clients and OpenAPI are made from it. */
export const ROUTES = {
  ...serviceRoutes,
  ...authRoutes,
  ...userRoutes,
  ...mediaRoutes,
  ...listingRoutes,
};

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
