import { isOnMap, REQUEST_TYPES } from '@qaris/market';
import * as z from 'zod';
import type { RouteTable } from '../route';

const Choices = z.object({
  kinds: z
    .array(z.enum(REQUEST_TYPES))
    .max(REQUEST_TYPES.length)
    .describe('The kinds of work opted into.'),
  basePoint: z.object({ lat: z.number(), lng: z.number() }).refine(isOnMap, 'off_map').nullable(),
  isOnDuty: z.boolean(),
  wantsSms: z.boolean(),
});

const Provider = Choices.extend({
  listedKinds: z
    .array(z.enum(REQUEST_TYPES))
    .describe("The kinds that the caller's listings already bring."),
  isSmsOffered: z.boolean(),
});
export type Provider = z.infer<typeof Provider>;
export type ProviderChanges = Partial<z.infer<typeof Choices>>;

export const providerRoutes = {
  getProvider: {
    method: 'GET',
    path: '/me/provider',
    access: 'signed_in',
    summary: 'Which requests reach the caller',
    output: Provider,
  },
  updateProvider: {
    method: 'PATCH',
    path: '/me/provider',
    access: 'signed_in',
    summary: 'Change which requests reach the caller',
    body: Choices.partial(),
    output: Provider,
  },
} as const satisfies RouteTable;
