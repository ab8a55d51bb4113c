import { Id, type appRoutes } from '@qaris/contract';
import type { Language } from '@qaris/market';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Db } from '../../core/db/database';
import type { Handlers } from '../../core/http/handlers';
import { UNGUARDED_PAGE } from '../../core/http/security-headers';
import { found, Refusal } from '../../core/refusal';
import type { Settings } from '../../core/settings';
import type { Catalogue } from '../listings/catalogue';
import { associationFiles } from './app-links';
import { findVersions } from './app-versions';
import { documentPage, DOCUMENTS, MISSING_LISTING } from './pages/documents';
import { renderPage, type SitePage } from './pages/frame';
import { listingPage } from './pages/listing';

export function appHandlers(db: Db, settings: Settings): Handlers<typeof appRoutes> {
  const stores = { ios: settings.IOS_STORE_URL, android: settings.ANDROID_STORE_URL };
  return {
    getAppVersion: async ({ query: { platform } }) => ({
      ...(await findVersions(db, platform)),
      storeUrl: stores[platform] ?? null,
    }),
    getSupportContact: () => Promise.resolve({ email: settings.SUPPORT_EMAIL }),
  };
}

/** The pages for people who have no app. */
export function serveSite(http: FastifyInstance, settings: Settings, catalogue: Catalogue): void {
  function send(reply: FastifyReply, page: (language: Language) => SitePage): FastifyReply {
    const language = (reply.request.query as { lang?: string }).lang === 'en' ? 'en' : 'ar';
    return reply
      .type('text/html; charset=utf-8')
      .send(renderPage(page(language), language, settings));
  }

  for (const [path, document] of Object.entries(DOCUMENTS)) {
    // The gateway may show its return page inside a frame of its own.
    const options = path === '/payments/return' ? UNGUARDED_PAGE : {};
    http.get(path, options, (_, reply) =>
      send(reply, (language) => documentPage(document, language, settings.SUPPORT_EMAIL)),
    );
  }
  for (const [name, content] of Object.entries(associationFiles(settings)))
    http.get(`/.well-known/${name}`, () => content);

  http.get<{ Params: { id: string } }>('/listing/:id', async ({ params }, reply) => {
    try {
      const listing = await catalogue.get(null, found(Id.safeParse(params.id).data));
      return send(reply, (language) => listingPage(listing, language, settings.PUBLIC_URL));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return send(reply.code(404), (language) =>
        documentPage(MISSING_LISTING, language, settings.SUPPORT_EMAIL),
      );
    }
  });
}
