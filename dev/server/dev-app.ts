import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import { assembleApp, type App } from '@qaris/server/app';
import { readSettings, Settings, type Environment } from '@qaris/server/core/settings';
import { FolderSettings, folderStore } from '@qaris/server/outside/files/folder';
import { serveDesk } from './desk/routes';
import type { StandIns } from './stand-ins';

export interface DevApp extends App, StandIns {
  settings: Settings;
}

const DEV_DEFAULTS = {
  SECRET: 'a secret for development, never for production',
  LOG_LEVEL: 'warn',
  SUPPORT_EMAIL: 'support@example.com',
  ANDROID_STORE_URL: 'https://store.example.com/qaris',
  SMS_DAILY_REQUEST_ALERTS: '100',
};
const LOCAL_PAGES = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The real server with stand-ins for the outside world, and the dev desk beside it. */
export async function assembleDevApp(
  environment: Environment,
  standIns: StandIns,
  browserAppUrl?: string,
): Promise<DevApp> {
  const settings = readSettings(Settings.extend(FolderSettings.shape), {
    ...DEV_DEFAULTS,
    ...environment,
  });
  const app = await assembleApp(settings, {
    sms: standIns.outbox.sms,
    mail: standIns.outbox.mail,
    ...standIns,
    files: await folderStore(settings.FILES_FOLDER),
  });

  // A phone has no origin. The app in a browser does, and it is not the API's.
  await app.http.register(cors, {
    origin: LOCAL_PAGES,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  await app.http.register(formbody);
  serveDesk(app, standIns, browserAppUrl);
  return { ...app, ...standIns, settings };
}
