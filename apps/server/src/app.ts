import type { FastifyInstance } from 'fastify';
import type { Authenticate } from './core/access';
import { connectDatabase } from './core/db/database';
import { migrate } from './core/db/migrate';
import { openApiDocument } from './core/http/openapi';
import { serveRoutes } from './core/http/serve-routes';
import { createHttpServer } from './core/http/server';
import { serveFolder } from './core/http/static-files';
import { runJobs } from './core/job-runner';
import { createLog } from './core/log';
import { Realtime } from './core/realtime/realtime';
import { serveEvents } from './core/realtime/serve-events';
import type { Settings } from './core/settings';
import { reasonOf, SetupError } from './core/startup';
import { jobHandlers } from './job-handlers';
import { chatEvents } from './modules/chat/routes';
import { servePhotos } from './modules/media/routes';
import { serveSite } from './modules/site/routes';
import { CONSOLE_FOLDER } from './paths';
import { routeHandlers } from './route-handlers';
import { createServices, type Outside, type Services } from './services';

/** Inside the app's 15 seconds, so that it hears of a failure in time. */
const STATEMENT_TIMEOUT_MS = 10_000;

export interface App {
  http: FastifyInstance;
  services: Services;
  listen(): Promise<void>;
  /** Finishes the requests and jobs under way, then lets go of the database. */
  close(): Promise<void>;
}

export async function assembleApp(settings: Settings, outside: Outside): Promise<App> {
  const log = createLog(settings);
  await migrate(settings.DATABASE_URL);
  const db = await connectDatabase(settings.DATABASE_URL, {
    log,
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
  });

  const http = await createHttpServer(settings, log);
  const realtime = new Realtime(http.server, db, log);
  const services = createServices(settings, db, realtime, outside);
  const authenticate: Authenticate = (token) => services.sessions.authenticate(token);
  const openApi = JSON.stringify(openApiDocument(settings.PUBLIC_URL));

  serveRoutes(http, routeHandlers(services, settings), authenticate);
  serveEvents(realtime, chatEvents(services.chat), authenticate, log);
  serveSite(http, settings, services.catalogue);
  serveFolder(http, '/console', CONSOLE_FOLDER);
  servePhotos(http, services.media);
  http.get('/openapi.json', (_, reply) => reply.type('application/json').send(openApi));
  const stopJobs = runJobs(db, jobHandlers(services), log);

  return {
    http,
    services,
    async listen() {
      await http.listen({ host: settings.HOST, port: settings.PORT }).catch((error: unknown) => {
        throw new SetupError(`Cannot listen: ${reasonOf(error)}. Check HOST and PORT.`);
      });
    },
    async close() {
      await Promise.all([http.close(), realtime.close()]);
      await stopJobs();
      await db.pool.end();
    },
  };
}
