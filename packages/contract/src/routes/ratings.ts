import * as z from 'zod';
import { blankable, paragraphs, wholeNumber } from '../inputs';
import { Timestamp, Uuid } from '../outputs';
import { pageOf, PageQuery } from '../paging';
import type { RouteTable } from '../route';
import { Person } from './users';

export const LONGEST_COMMENT = 200;

export const RatingInput = z.object({
  stars: wholeNumber(1, 5),
  comment: blankable(paragraphs(LONGEST_COMMENT)),
});
export type RatingInput = z.output<typeof RatingInput>;

const Rating = z.object({
  id: Uuid,
  rater: Person,
  stars: z.int(),
  comment: z.string().nullable(),
  ratedAt: Timestamp,
});
export type Rating = z.infer<typeof Rating>;

export const ratingRoutes = {
  listRatings: {
    method: 'GET',
    path: '/users/:id/ratings',
    access: 'anyone',
    summary: 'The ratings that a user has received',
    query: PageQuery,
    output: pageOf(Rating),
  },
  rate: {
    method: 'PUT',
    path: '/users/:id/rating',
    access: 'member',
    summary: 'Rate someone, once after each deal with them',
    body: RatingInput,
  },
} as const satisfies RouteTable;
