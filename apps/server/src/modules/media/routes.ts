import type { mediaRoutes } from '@qaris/contract';
import type { FastifyInstance } from 'fastify';
import type { Handlers } from '../../core/http/handlers';
import type { Media } from './service';

export function mediaHandlers(media: Media): Handlers<typeof mediaRoutes> {
  return { uploadPhoto: ({ viewer, body }) => media.upload(viewer.id, body) };
}

export function servePhotos(http: FastifyInstance, media: Media): void {
  http.get<{ Params: { name: string }; Querystring: Record<string, unknown> }>(
    '/media/:name',
    async ({ params, query }, reply) => {
      const { bytes, isPublic } = await media.read(params.name, query);
      return reply
        .type(params.name.endsWith('.webp') ? 'image/webp' : 'image/jpeg')
        .header(
          'cache-control',
          isPublic ? 'public, max-age=2592000, immutable' : 'private, max-age=21600',
        )
        .send(bytes);
    },
  );
}
