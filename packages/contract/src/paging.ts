import * as z from 'zod';
import { blankable, wholeNumber } from './inputs';

export const PAGE_SIZE = 20;
const LARGEST_PAGE_SIZE = 50;
const DEEPEST_PAGE = 1000;

export const PageQuery = z.object({
  page: wholeNumber(1, DEEPEST_PAGE).default(1),
  limit: wholeNumber(1, LARGEST_PAGE_SIZE).default(PAGE_SIZE),
  cursor: blankable(z.string().max(200)),
});
export type PageQuery = z.output<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
