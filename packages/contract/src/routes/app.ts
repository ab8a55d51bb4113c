import * as z from 'zod';
import type { RouteTable } from '../route';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const AppVersion = z.object({
  platform: z.enum(PLATFORMS),
  latest: z.string(),
  minimum: z.string(),
  storeUrl: z.string().nullable(),
});
export type AppVersion = z.infer<typeof AppVersion>;

export const appRoutes = {
  getAppVersion: {
    method: 'GET',
    path: '/app-version',
    access: 'anyone',
    summary: "The app's latest and lowest allowed versions",
    query: AppVersion.pick({ platform: true }),
    output: AppVersion,
  },
  getSupportContact: {
    method: 'GET',
    path: '/support-contact',
    access: 'anyone',
    summary: 'How to reach support',
    output: z.object({ email: z.string() }),
  },
} as const satisfies RouteTable;
