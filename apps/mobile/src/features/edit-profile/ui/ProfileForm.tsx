import { FirstProfile, ProfileChanges, type User } from '@qaris/contract';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { ProfileFields, useUpdateMe } from '@/entities/session';
import { FormToggle, useAskBeforeLeaving, useSchemaForm } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { goBack } from '@/shared/lib/navigation';
import { ActionBar, Body, Button, showToast } from '@/shared/ui';
import { AvatarPicker } from './AvatarPicker';

const Profile = FirstProfile.omit({ acceptTerms: true }).extend({
  showsPhone: ProfileChanges.shape.showsPhone,
});

export function ProfileForm({ me }: { me: User }): ReactNode {
  const t = useT();
  const form = useSchemaForm(Profile, {
    displayName: me.displayName,
    city: me.city ?? '',
    showsPhone: me.showsPhone,
  });
  const update = useUpdateMe();
  const allowLeaving = useAskBeforeLeaving(form.formState.isDirty);

  const save = form.handleSubmit((profile) =>
    update.mutate(profile, {
      onSuccess() {
        showToast(t('account.saved'));
        allowLeaving();
        goBack();
      },
    }),
  );

  return (
    <FormProvider {...form}>
      <Body>
        <AvatarPicker me={me} />
        <ProfileFields />
        {me.phone && (
          <FormToggle
            name="showsPhone"
            label={t('account.showsPhone')}
            hint={t('account.showsPhoneHint')}
          />
        )}
      </Body>
      <ActionBar>
        <Button
          flex={1}
          label={t('common.save')}
          isBusy={update.isPending}
          onPress={() => void save()}
        />
      </ActionBar>
    </FormProvider>
  );
}
