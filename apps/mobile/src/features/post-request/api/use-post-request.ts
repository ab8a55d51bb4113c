import type { QuickRequest, RequestInput, TypedRequest } from '@qaris/contract';
import type { RequestType } from '@qaris/market';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useWaitingPhotos } from '@/entities/request';
import { api, isFailure, queryClient, refresh } from '@/shared/api';
import { showRefusal, type SchemaForm } from '@/shared/form';
import { newId } from '@/shared/lib/new-id';
import { discardRequestDraft, getRequestDraft, updateRequestDraft } from '../model/request-drafts';

function hasSameContent(request: QuickRequest, { clientId, ...content }: RequestInput): boolean {
  // The server stores a blank field as null or as an empty string.
  return Object.entries(content).every(
    ([field, value]) => (value || null) === (request[field as keyof QuickRequest] || null),
  );
}

export function usePostRequest(
  draftKey: RequestType,
  form: SchemaForm<TypedRequest, RequestInput>,
): UseMutationResult<QuickRequest, Error, RequestInput> {
  /** Requests cannot be edited. `outdated` stays open only if a provider has answered it. */
  async function replaceRequest(outdated: QuickRequest, body: RequestInput): Promise<QuickRequest> {
    if (outdated.responseCount === 0) await api.closeRequest({ id: outdated.id });
    const clientId = newId();
    form.setValue('clientId', clientId);
    return api.postRequest({ body: { ...body, clientId } });
  }

  return useMutation({
    async mutationFn(body) {
      const isRetry = getRequestDraft(draftKey)?.isUnconfirmed;
      updateRequestDraft(draftKey, { values: form.getValues(), isUnconfirmed: true });
      const request = await api.postRequest({ body });
      // A known `clientId` returns the first attempt's request, without any later edits.
      return isRetry && !hasSameContent(request, body) ? replaceRequest(request, body) : request;
    },
    onSuccess(request) {
      if (request.type !== 'transport')
        useWaitingPhotos.setState({ [request.id]: getRequestDraft(draftKey)?.photoUri });
      discardRequestDraft(draftKey);
      // The next screen confirms the post even if the connection drops now.
      queryClient.setQueryData(['requests', request.id], request);
      refresh('requests');
      router.replace(`/request/${request.id}`);
    },
    onError(error) {
      if (!isFailure(error, 'offline', 'timeout', 'unavailable', 'server_error'))
        updateRequestDraft(draftKey, { isUnconfirmed: false });
      showRefusal(form, error);
    },
  });
}
