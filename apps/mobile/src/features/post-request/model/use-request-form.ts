import { RequestInput, type TypedRequest } from '@qaris/contract';
import { riyadhDay, type RequestType } from '@qaris/market';
import { useEffect } from 'react';
import { useMe } from '@/entities/session';
import { useSchemaForm, type SchemaForm } from '@/shared/form';
import { newId } from '@/shared/lib/new-id';
import { getRequestDraft, updateRequestDraft } from './request-drafts';

/** The request form, restored from its draft and saved to it on every change. */
export function useRequestForm(initialType: RequestType): SchemaForm<TypedRequest, RequestInput> {
  // Only the first render's defaults count, so `clientId` is stable across retries and restarts.
  const defaults = {
    type: initialType,
    clientId: newId(),
    originCity: useMe().data?.city,
    pickupDate: riyadhDay(new Date().toISOString()),
  };
  const form = useSchemaForm(RequestInput, getRequestDraft(initialType)?.values ?? defaults);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateRequestDraft(initialType, { values }),
      }),
    [subscribe, initialType],
  );
  return form;
}
