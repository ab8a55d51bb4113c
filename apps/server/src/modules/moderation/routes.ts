import type { moderationRoutes, reportRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { Decisions } from './decisions';
import type { CaseQueue } from './queue';
import type { Reports } from './reports';

export function moderationHandlers(
  reports: Reports,
  queue: CaseQueue,
  decisions: Decisions,
): Handlers<typeof reportRoutes & typeof moderationRoutes> {
  return {
    report: ({ viewer, body }) => reports.file(viewer.id, body),
    countCases: () => queue.counts(),
    listCases: ({ query }) => queue.list(query),
    getCase: ({ id }) => queue.file(id),
    decideCase: ({ viewer, id, body }) => decisions.decide(viewer.id, id, body),
  };
}
