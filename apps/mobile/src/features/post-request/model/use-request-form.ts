import { RequestInput, type TypedRequest } from '@qaris/contract';
import { riyadhDay, type RequestType } from '@qaris/market';
import { useEffect } from 'react';
import { useMe } from '@/entities/session';
import { useSchemaForm, type SchemaForm } from '@/shared/form';
import { newId } from '@/shared/lib/new-id';
import { getRequestDraft, updateRequestDraft } from './request-drafts';

/** The request form, restored from its draft and saved to it on every change. */
export function useRequestForm(initialType: RequestType): SchemaForm<TypedRequest, RequestInput> {
  const profileCity = useMe().data?.city;
  // Only the first render's defaults count, so `clientId` is stable across retries and restarts.
  const defaults = {
    type: initialType,
    clientId: newId(),
    originCity: profileCity,
    pickupDate: riyadhDay(new Date().toISOString()),
  };
  const form = useSchemaForm(RequestInput, getRequestDraft(initialType)?.values ?? defaults);
  const { getValues, resetField, subscribe } = form;

  // After a cold start or a sign-in, the profile loads later than the first render.
  useEffect(() => {
    if (profileCity && !getValues('originCity'))
      resetField('originCity', { defaultValue: profileCity });
  }, [profileCity, getValues, resetField]);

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
