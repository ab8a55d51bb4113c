import { CATEGORY_IDS, RATE_PERIODS, REQUEST_TYPES } from '@qaris/market';
import * as z from 'zod';
import { blankable, line, paragraphs } from '../inputs';
import { Sar, Timestamp, Uuid } from '../outputs';
import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { Photo } from './media';
import { LONGEST_REASON, Report } from './reports';
import { Person, User } from './users';

export const MODERATION_ACTIONS = ['dismiss', 'hide', 'unhide', 'suspend', 'unsuspend'] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** The reports on one target, which one decision settles together. */
const Case = Report.pick({
  id: true,
  targetType: true,
  targetId: true,
  status: true,
  createdAt: true,
}).extend({
  label: z.string().describe("The target's title, name or first words."),
  ownerName: z.string().nullable().describe('Null once that account is deleted.'),
  isAutoHidden: z.boolean(),
  reasons: z.array(Report.shape.reason).describe('One for each report.'),
});
export type Case = z.infer<typeof Case>;

/** The target's content at one point in time. */
const Snapshot = z.object({
  title: z.string(),
  text: z.string(),
  details: z.array(z.string()).describe('Short free-text fields, such as the make and the route.'),
  categoryId: z.enum(CATEGORY_IDS).nullable(),
  requestType: z.enum(REQUEST_TYPES).nullable(),
  city: z.string().nullable(),
  destination: z.string().nullable(),
  priceSar: Sar.nullable(),
  ratePeriod: z.enum(RATE_PERIODS).nullable(),
  photos: z.array(Photo),
  messages: z
    .array(
      z.object({
        text: z.string().nullable(),
        photo: Photo.nullable(),
        isByOwner: z.boolean(),
        isReported: z.boolean(),
        createdAt: Timestamp,
      }),
    )
    .describe('For a message: itself, and up to five on either side.'),
});
export type Snapshot = z.infer<typeof Snapshot>;

const Decision = z.object({
  caseId: Uuid,
  caseLabel: z.string(),
  action: z.enum(MODERATION_ACTIONS),
  reason: z.string(),
  moderatorName: z.string().nullable(),
  createdAt: Timestamp,
});
export type Decision = z.infer<typeof Decision>;

const CaseFile = Case.extend({
  owner: Person.extend(
    User.pick({ language: true, status: true, suspensionReason: true }).shape,
  ).nullable(),
  targetState: z.enum(['visible', 'hidden', 'deleted']),
  currentSnapshot: Snapshot.nullable().describe('Null for a deleted target, and for a message.'),
  reports: z.array(
    Report.pick({ id: true, reason: true, note: true, createdAt: true }).extend({
      reporterName: z.string().nullable(),
      snapshot: Snapshot,
    }),
  ),
  relatedCases: z.array(Case).describe("The owner's other open cases: the oldest 10."),
  history: z
    .array(Decision)
    .describe("Every decision about this case or its owner's others, newest first."),
  actions: z.array(z.enum(MODERATION_ACTIONS)).describe('What can be done now.'),
  revision: z.int(),
});
export type CaseFile = z.infer<typeof CaseFile>;

const CasesQuery = PageQuery.extend({
  state: z.enum(['open', 'decided']).default('open'),
  q: blankable(line(1, 100)),
});
export type CasesQuery = z.output<typeof CasesQuery>;

const CaseCounts = z.object({
  open: z.int(),
  autoHidden: z.int(),
  decidedToday: z.int(),
  suspendedUsers: z.int(),
});
export type CaseCounts = z.infer<typeof CaseCounts>;

export const DecisionInput = z.object({
  action: z.enum(MODERATION_ACTIONS),
  reason: paragraphs(LONGEST_REASON),
  revision: z
    .int32()
    .describe('From the case file. The call is refused if a report or a decision came since.'),
});
export type DecisionInput = z.output<typeof DecisionInput>;

export const moderationRoutes = {
  countCases: {
    method: 'GET',
    path: '/moderation/counts',
    access: 'moderator',
    summary: "The queue's headline numbers",
    output: CaseCounts,
  },
  listCases: {
    method: 'GET',
    path: '/moderation/cases',
    access: 'moderator',
    summary: 'Open cases, auto-hidden and oldest first; or decided ones, latest first',
    query: CasesQuery,
    output: pageOf(Case),
  },
  getCase: {
    method: 'GET',
    path: '/moderation/cases/:id',
    access: 'moderator',
    summary: 'A case with its evidence',
    output: CaseFile,
  },
  decideCase: {
    method: 'POST',
    path: '/moderation/cases/:id/decisions',
    access: 'moderator',
    summary: 'Decide a case, or undo a decision',
    body: DecisionInput,
  },
} as const satisfies RouteTable;
