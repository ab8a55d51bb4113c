import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

declare module 'fastify' {
  interface FastifyContextConfig {
    isUnguarded?: boolean;
  }
}

/** All that applies to JSON. The rest governs pages, and would add 500 bytes to every answer. */
const FOR_JSON = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Route options for a page that other sites may frame, and that holds nothing of a user's. */
export const UNGUARDED_PAGE = { config: { isUnguarded: true } };

export function addSecurityHeaders(http: FastifyInstance, { PUBLIC_URL }: Settings): void {
  const forPages = helmet({
    crossOriginResourcePolicy: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', new URL(PUBLIC_URL).origin],
      },
    },
  });
  http.addHook('onSend', (request, reply, _payload, done) => {
    if (String(reply.getHeader('content-type')).startsWith('application/json'))
      reply.headers(FOR_JSON);
    else if (!request.routeOptions.config.isUnguarded)
      return forPages(request.raw, reply.raw, () => done());
    done();
  });
}
