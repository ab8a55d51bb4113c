import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { Person } from './users';

export const blockRoutes = {
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'signed_in',
    summary: 'The users whom the caller has blocked',
    query: PageQuery,
    output: pageOf(Person),
  },
  block: { method: 'PUT', path: '/blocks/:userId', access: 'signed_in', summary: 'Block a user' },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    access: 'signed_in',
    summary: 'Unblock a user',
  },
} as const satisfies RouteTable;
