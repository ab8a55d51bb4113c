import type { Listing } from '@qaris/contract';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useIsOnline } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { ActionBar, Body, Button, Notice, Screen, showToast, Spinner } from '@/shared/ui';
import { usePublish } from '../api/use-publish';
import { STEPS, useDraft, type DraftHandle } from '../model/drafts';
import { retryFailedUploads, useUploads } from '../model/uploads';
import { useDraftForm } from '../model/use-draft-form';
import { CategoryStep } from './CategoryStep';
import { DescriptionStep } from './DescriptionStep';
import { DetailsStep } from './DetailsStep';
import { PhotosStep } from './PhotosStep';
import { StepBar } from './StepBar';

interface Props {
  draft: DraftHandle;
  listing?: Listing;
  onStartOver: () => void;
}

export function DraftSteps({ draft, listing, onStartOver }: Props): ReactNode {
  const t = useT();
  const { step, photos } = useDraft(draft);
  const form = useDraftForm(draft, listing);
  const publish = usePublish(draft, form, listing);
  const uploads = useUploads(draft);
  const isAddingPhotos = useIsMutating({ mutationKey: ['add-photos'] }) > 0;
  const isOnline = useIsOnline();
  const [lacksPhotos, setLacksPhotos] = useState(false);
  const isLast = step === 'description';
  // An edit opens on the details, and most end there with a new price.
  const isEditingDetails = listing !== undefined && step === 'details';
  const canPublish = isLast || isEditingDetails;
  const hasCopiedPhotos = !listing && photos.some(({ hasCopy }) => !hasCopy);
  const isWaitingForPhotos = uploads !== 'done' || isAddingPhotos;
  const move = (by: number): void => draft.change({ step: STEPS[STEPS.indexOf(step) + by] });

  function submitStep(shouldPublish: boolean): void {
    setLacksPhotos(photos.length === 0);
    if (photos.length === 0) return draft.change({ step: 'photos' });
    if (step === 'photos') return move(1);
    void form.handleSubmit(
      (details) => (shouldPublish ? publish.mutate(details) : move(1)),
      ({ description, ...others }) => {
        draft.change({
          step: description && Object.keys(others).length === 0 ? 'description' : 'details',
        });
        showToast(t('post.fixFields'), 'danger');
      },
    )();
  }

  function notice(): ReactNode {
    if (!isOnline) return <Notice tone="warning" text={t('post.offline')} />;
    if (lacksPhotos && photos.length === 0)
      return <Notice tone="danger" text={t('post.photosRequired')} />;
    if (uploads === 'failed')
      return (
        <Notice
          tone="danger"
          text={t('post.photosFailed')}
          action={{ label: t('common.retry'), onPress: () => retryFailedUploads(draft) }}
        />
      );
    return canPublish && isWaitingForPhotos && <Notice text={t('post.waitForPhotos')} />;
  }

  const title = t(listing ? 'post.editTitle' : 'post.title');
  if (publish.isSuccess)
    return (
      <Screen title={title}>
        <Spinner />
      </Screen>
    );
  return (
    <Screen
      title={title}
      tools={
        draft.isSaved() && <Button look="link" label={t('post.startOver')} onPress={onStartOver} />
      }
      pinned={<StepBar step={step} onChange={(chosen) => draft.change({ step: chosen })} />}
    >
      <FormProvider {...form}>
        <Body key={step}>
          {step === 'category' && <CategoryStep onChosen={() => move(1)} />}
          {step === 'photos' && <PhotosStep draft={draft} />}
          {step === 'details' && hasCopiedPhotos && (
            <Notice
              tone="cold"
              icon="copy-outline"
              text={t('post.copiedPhotos')}
              action={{ label: t('post.changePhotos'), onPress: () => move(-1) }}
            />
          )}
          {step === 'details' && <DetailsStep listing={listing} />}
          {step === 'description' && <DescriptionStep photos={photos} listing={listing} />}
        </Body>
      </FormProvider>
      {step !== 'category' && (
        <ActionBar notice={notice()}>
          <Button flex={1} look="outlined" label={t('common.previous')} onPress={() => move(-1)} />
          {isEditingDetails && (
            <Button
              flex={1}
              look="outlined"
              label={t('common.next')}
              onPress={() => submitStep(false)}
            />
          )}
          <Button
            flex={isEditingDetails ? 1 : 2}
            label={t(!canPublish ? 'common.next' : listing ? 'common.save' : 'post.publish')}
            isDisabled={canPublish && (!isOnline || isWaitingForPhotos)}
            isBusy={publish.isPending}
            onPress={() => submitStep(canPublish)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
