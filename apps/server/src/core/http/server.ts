import multipart from '@fastify/multipart';
import { PHOTO_LIMITS, type ErrorCode } from '@qaris/contract';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { isOutage, lostItsRecord } from '../db/failures';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { addSecurityHeaders } from './security-headers';

const LARGEST_JSON_BYTES = 64 * 1024;
/** Long enough for a photo to arrive over highway signal. */
const REQUEST_TIMEOUT_MS = 120_000;

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  400: 'invalid_input',
  403: 'not_found',
  404: 'not_found',
  406: 'wrong_content_type',
  413: 'too_large',
  414: 'not_found',
  415: 'wrong_content_type',
};

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return new Refusal('unavailable', {}, error);
  if (lostItsRecord(error)) return new Refusal('not_found');
  const { statusCode = 500 } = error as FastifyError;
  return new Refusal(CODES_BY_STATUS[statusCode] ?? 'server_error', {}, error);
}

export async function createHttpServer(
  settings: Settings,
  log: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const http = Fastify({
    loggerInstance: log,
    childLoggerFactory: () => log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: LARGEST_JSON_BYTES,
    // A request that arrives during a graceful stop is answered like any other.
    return503OnClosing: false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendRefusal,
  });
  addSecurityHeaders(http, settings);
  await http.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 10 },
  });

  // Many clients name JSON as the type of a request that has no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text === '' ? done(null, undefined) : void parseJson(request, text, done),
  );

  http.setErrorHandler(sendRefusal);
  http.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  // The route's pattern is logged and never its address, which can hold search words or a signature.
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });
  // Closing drops idle connections once. Those still answering would then idle until they time out.
  http.addHook('preClose', (done) => {
    const sweep = setInterval(() => http.server.closeIdleConnections(), 100).unref();
    http.server.once('close', () => clearInterval(sweep));
    done();
  });
  return http;
}

function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body, cause } = asRefusal(error);
  if (status >= 500) request.log.error({ err: cause, route: request.routeOptions.url }, body.code);
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  reply.code(status).send(body);
}
