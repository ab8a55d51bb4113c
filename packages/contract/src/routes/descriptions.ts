import { LANGUAGES } from '@qaris/market';
import * as z from 'zod';
import type { RouteTable } from '../route';
import { ListingFields, SPEC_INPUTS } from './listing-input';

const Facts = ListingFields.omit({ categoryId: true, title: true, specs: true })
  .partial()
  .extend(SPEC_INPUTS)
  .transform((facts) =>
    Object.entries(facts).filter(
      (fact): fact is [string, string | number | true] => Boolean(fact[1]) || fact[1] === 0,
    ),
  )
  .refine((facts) => facts.length >= 2, 'too_few');

export const DescriptionInput = ListingFields.pick({ categoryId: true, title: true }).extend({
  fields: Facts,
  language: z.enum(LANGUAGES).optional().describe("The account's language by default."),
});
export type DescriptionInput = z.output<typeof DescriptionInput>;

export const descriptionRoutes = {
  describeListing: {
    method: 'POST',
    path: '/listings/describe',
    access: 'member',
    summary: 'Write a description from a title and at least two other fields',
    body: DescriptionInput,
    output: z.object({ text: z.string() }),
  },
} as const satisfies RouteTable;
