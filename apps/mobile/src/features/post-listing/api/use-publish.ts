import type { Listing, ListingDetails, TypedDetails } from '@qaris/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { refreshListings } from '@/entities/listing';
import { api, isFailure } from '@/shared/api';
import { showRefusal, type SchemaForm } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { goBack } from '@/shared/lib/navigation';
import { showToast } from '@/shared/ui';
import type { DraftHandle } from '../model/drafts';
import { forgetUploads } from '../model/uploads';

export function usePublish(
  draft: DraftHandle,
  form: SchemaForm<TypedDetails, ListingDetails>,
  listing?: Listing,
): UseMutationResult<Listing, Error, ListingDetails> {
  const t = useT();
  return useMutation({
    mutationFn(details) {
      const body = { ...details, photos: draft.read().photos.map(({ url }) => url!) };
      return listing
        ? api.editListing({ id: listing.id, body })
        : api.publishListing({ body: { ...body, draftId: draft.initial.id } });
    },
    onSuccess() {
      showToast(t(listing ? 'account.saved' : 'post.published'));
      if (listing) goBack();
      else router.dismissTo('/my-listings');
      draft.discard();
      refreshListings();
    },
    onError(error) {
      if (isFailure(error, 'invalid_input') && error.details.fields?.photos) {
        forgetUploads(draft);
        if (draft.read().photos.some(({ hasCopy }) => hasCopy))
          return showToast(t('post.waitForPhotos'), 'danger');
        // They were copied from a listing that has since been deleted.
        draft.change({ step: 'photos' });
        return showToast(t('fieldError.unknown_upload'), 'danger');
      }
      if (isFailure(error, 'invalid_input')) draft.change({ step: 'details' });
      showRefusal(form, error);
    },
  });
}
