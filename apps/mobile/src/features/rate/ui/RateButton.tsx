import { LONGEST_COMMENT, RatingInput, type Trader } from '@qaris/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { PersonLine } from '@/entities/person';
import { api, refresh } from '@/shared/api';
import { FormText, useSchemaForm } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { Button, Sheet, showToast } from '@/shared/ui';
import { StarsField } from './StarsField';

export function RateButton({ trader }: { trader: Trader }): ReactNode {
  const t = useT();
  const [isRating, setIsRating] = useState(false);
  if (!trader.mayBeRated) return null;
  return (
    <>
      <Button
        isSmall
        look="strong"
        icon="star-outline"
        label={t('rating.rate')}
        onPress={() => setIsRating(true)}
      />
      {isRating && <RatingSheet trader={trader} onClose={() => setIsRating(false)} />}
    </>
  );
}

function RatingSheet({ trader, onClose }: { trader: Trader; onClose: () => void }): ReactNode {
  const t = useT();
  const form = useSchemaForm(RatingInput, {});
  const { mutate, isPending } = useMutation({
    mutationFn: (body: RatingInput) => api.rate({ id: trader.id, body }),
    onSuccess() {
      onClose();
      showToast(t('rating.sent'));
      refresh('person', 'listing', 'requests');
    },
  });
  const send = (
    <Button
      flex={1}
      label={t('rating.send')}
      isBusy={isPending}
      onPress={() => void form.handleSubmit((rating) => mutate(rating))()}
    />
  );
  return (
    <Sheet title={t('rating.rate')} actions={send} onClose={onClose}>
      <FormProvider {...form}>
        <PersonLine person={trader} />
        <StarsField />
        <FormText
          name="comment"
          label={t('rating.comment')}
          isOptional
          multiline
          isGrowing
          bounds={{ max: LONGEST_COMMENT }}
        />
      </FormProvider>
    </Sheet>
  );
}
