import { FirstProfile } from '@qaris/contract';
import { TERMS_OF_USE } from '@qaris/market';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { ProfileFields, useUpdateMe } from '@/entities/session';
import { FormToggle, useSchemaForm } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { ActionBar, Body, Button, Headline, PolicyClauses, Sheet } from '@/shared/ui';

export function FirstProfileStep(): ReactNode {
  const t = useT();
  const form = useSchemaForm(FirstProfile, { displayName: '', city: '', acceptTerms: false });
  const update = useUpdateMe();
  const [isReadingTerms, setIsReadingTerms] = useState(false);
  return (
    <FormProvider {...form}>
      <Body>
        <Headline title={t('signIn.profileHeadline')} hint={t('signIn.profileIntro')} />
        <ProfileFields />
        <FormToggle
          name="acceptTerms"
          label={t('signIn.acceptTerms')}
          hint={t('signIn.termsSummary')}
          error={form.formState.errors.acceptTerms && t('signIn.termsRequired')}
        />
        <Button
          look="link"
          icon="document-text-outline"
          label={t('signIn.readTerms')}
          onPress={() => setIsReadingTerms(true)}
        />
      </Body>
      <ActionBar>
        <Button
          flex={1}
          label={t('signIn.finish')}
          isBusy={update.isPending}
          onPress={() => void form.handleSubmit((profile) => update.mutate(profile))()}
        />
      </ActionBar>
      {isReadingTerms && (
        <Sheet title={t('account.terms')} onClose={() => setIsReadingTerms(false)}>
          <PolicyClauses policy={TERMS_OF_USE} />
        </Sheet>
      )}
    </FormProvider>
  );
}
