import send from '@fastify/send';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

export function serveFolder(http: FastifyInstance, prefix: string, root: string): void {
  http.get(prefix, (_, reply) => reply.redirect(`${prefix}/`));
  http.get<{ Params: { '*': string } }>(`${prefix}/*`, async ({ raw, params }, reply) => {
    const file = await send(raw, `/${encodeURI(params['*'])}`, { root });
    if (file.type !== 'file') throw new Refusal('not_found');
    return reply.code(file.statusCode).headers(file.headers).send(file.stream);
  });
}
