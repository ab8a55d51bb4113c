import * as z from 'zod';
import type { RouteTable } from '../route';

export const PHOTO_LIMITS = { bytes: 15 * 1024 * 1024, pixels: 50_000_000, longEdge: 1600 };

export const Photo = z.object({ url: z.string(), thumbnailUrl: z.string() });
export type Photo = z.infer<typeof Photo>;

export const mediaRoutes = {
  uploadPhoto: {
    method: 'POST',
    path: '/media',
    access: 'unsuspended',
    summary: 'Upload a JPEG or PNG as the multipart field `file`',
    takesFile: true,
    output: Photo,
  },
} as const satisfies RouteTable;
