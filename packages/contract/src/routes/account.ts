import * as z from 'zod';
import type { RouteTable } from '../route';

export const accountRoutes = {
  exportAccount: {
    method: 'GET',
    path: '/me/export',
    access: 'signed_in',
    summary: "A copy of the caller's data",
    output: z.record(z.string(), z.unknown()),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'signed_in',
    summary: "Delete the caller's account and everything that it made",
  },
} as const satisfies RouteTable;
