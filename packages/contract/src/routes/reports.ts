import { REPORT_REASONS, REPORT_TARGETS } from '@qaris/market';
import * as z from 'zod';
import { blankable, Id, paragraphs } from '../inputs';
import { Timestamp, Uuid } from '../outputs';
import type { RouteTable } from '../route';

export const LONGEST_REASON = 500;

export const Report = z.object({
  id: Uuid,
  reporterId: Uuid,
  targetType: z.enum(REPORT_TARGETS),
  targetId: Uuid,
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: Timestamp,
});
export type Report = z.infer<typeof Report>;

export const ReportInput = Report.pick({ targetType: true, reason: true }).extend({
  targetId: Id,
  note: blankable(paragraphs(LONGEST_REASON)),
});
export type ReportInput = z.output<typeof ReportInput>;

export const reportRoutes = {
  report: {
    method: 'POST',
    path: '/reports',
    access: 'member',
    summary: 'Report a listing, user, message or request',
    body: ReportInput,
    output: Report,
  },
} as const satisfies RouteTable;
