import * as z from 'zod';
import type { RouteTable } from '../route';

export const serviceRoutes = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    access: 'anyone',
    summary: '200 once the database answers',
    output: z.object({ status: z.literal('ok') }),
  },
} as const satisfies RouteTable;
