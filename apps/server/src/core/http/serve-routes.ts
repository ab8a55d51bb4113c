import { Id, ROUTES, type Route, type RouteName, type Routes } from '@qaris/contract';
import type { FastifyError, FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import { checkAccess, type Authenticate, type Viewer } from '../access';
import { found, invalid, parseInput, Refusal } from '../refusal';
import type { Handlers } from './handlers';

type AnyHandler = (call: object) => Promise<unknown>;

/** Serves the contract's route table. The types insist on a handler for every route. */
export function serveRoutes(
  http: FastifyInstance,
  handlers: Handlers<Routes>,
  authenticate: Authenticate,
): void {
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    const handle = handlers[name as RouteName] as AnyHandler;
    http.route({
      method: route.method,
      url: route.path,
      // Fastify writes only the fields that this names, so a private column cannot slip out.
      schema: route.output && replySchema(route.output),
      async handler(request, reply) {
        const viewer = await viewerOf(request, authenticate);
        checkAccess(route.access, viewer);
        const ids = pathIds(request);
        const result = await handle({
          viewer,
          query: route.query && parseInput(route.query, request.query),
          body: route.takesFile
            ? await readFile(request)
            : route.body && parseInput(route.body, request.body ?? {}),
          ip: request.ip,
          ...ids,
        });
        return route.output ? result : reply.code(204).send();
      },
    });
  }
}

function replySchema(output: z.ZodType): FastifySchema {
  return { response: { 200: z.toJSONSchema(output, { target: 'openapi-3.0' }) } };
}

function viewerOf({ headers }: FastifyRequest, authenticate: Authenticate): Promise<Viewer> | null {
  return headers.authorization
    ? authenticate(headers.authorization.replace(/^Bearer +/i, ''))
    : null;
}

function pathIds({ params }: FastifyRequest): Record<string, string> {
  const ids = Object.entries(params as object).map(
    ([name, id]) => [name, found(Id.safeParse(id).data)] as const,
  );
  return Object.fromEntries(ids);
}

async function readFile(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file().catch(refuseForm);
  if (!part) throw invalid({ file: 'required' });
  const bytes = await part.toBuffer().catch(refuseForm);
  // A file that passes the limit can arrive cut short, with no error.
  if (part.file.truncated) throw new Refusal('image_too_large');
  return bytes;
}

/** The parser reports a malformed form with a bare error. */
function refuseForm(error: FastifyError): never {
  throw error.statusCode ? error : invalid({ file: 'invalid' });
}
