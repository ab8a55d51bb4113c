import { ListingDetails, type Listing, type TypedDetails } from '@qaris/contract';
import { CATEGORIES, fitToCategory, type CategoryId, type SpecKey } from '@qaris/market';
import { useEffect } from 'react';
import * as z from 'zod';
import { useSchemaForm, type SchemaForm } from '@/shared/form';
import type { DraftHandle } from './drafts';

/** The category's specifications, and any others that the listing being edited already states. */
export function specsAskedFor(categoryId: CategoryId, listing?: Listing): SpecKey[] {
  const stated =
    listing?.categoryId === categoryId ? (Object.keys(listing.specs) as SpecKey[]) : [];
  return [...new Set([...CATEGORIES[categoryId].specs, ...stated])];
}

/** A draft remembers what was typed under another category, but only what is on screen is sent. */
export function visibleValues(values: TypedDetails, listing?: Listing): TypedDetails {
  const specs = specsAskedFor(values.categoryId, listing).map(
    (key) => [key, values.specs?.[key]] as const,
  );
  return fitToCategory({ ...values, specs: Object.fromEntries(specs) });
}

/** The listing's form, saved to its draft at every keystroke. */
export function useDraftForm(
  draft: DraftHandle,
  listing?: Listing,
): SchemaForm<TypedDetails, ListingDetails> {
  const schema = z.preprocess(
    (values: TypedDetails) => visibleValues(values, listing),
    ListingDetails,
  );
  const form = useSchemaForm<TypedDetails, ListingDetails>(schema, draft.initial.values);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.change({ values }),
      }),
    [subscribe, draft],
  );
  return form;
}
