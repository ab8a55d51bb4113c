import { LONGEST_REASON, ReportInput } from '@qaris/contract';
import { REPORT_REASONS } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { create } from 'zustand';
import { asMember } from '@/entities/session';
import { api, refresh } from '@/shared/api';
import { FormChoice, FormText, useSchemaForm } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { Button, MenuAction, Notice, Sheet, showToast } from '@/shared/ui';

type Target = Pick<ReportInput, 'targetType' | 'targetId'>;

// The sheet lives at the root, since the menu that opens it closes at once.
const useReporting = create<{ target: Target | null }>(() => ({ target: null }));

export function ReportAction(target: Target): ReactNode {
  const t = useT();
  return (
    <MenuAction
      icon="flag-outline"
      label={t('report.report')}
      onPress={() => asMember(() => useReporting.setState({ target }))}
    />
  );
}

export function ReportHost(): ReactNode {
  const { target } = useReporting();
  return (
    target && (
      <ReportSheet target={target} onClose={() => useReporting.setState({ target: null })} />
    )
  );
}

function ReportSheet({ target, onClose }: { target: Target; onClose: () => void }): ReactNode {
  const t = useT();
  const form = useSchemaForm(ReportInput, target);
  const { mutate, isPending } = useMutation({
    mutationFn: (body: ReportInput) => api.report({ body }),
    onSuccess() {
      onClose();
      showToast(t('report.sent'));
      refresh('listings', 'categories');
    },
  });
  const send = (
    <Button
      flex={1}
      label={t('report.send')}
      isBusy={isPending}
      onPress={() => void form.handleSubmit((report) => mutate(report))()}
    />
  );
  return (
    <Sheet title={t('report.report')} actions={send} onClose={onClose}>
      <FormProvider {...form}>
        <FormChoice
          name="reason"
          label={t('report.reason')}
          options={REPORT_REASONS}
          nameOf={(reason) => t(`reportReason.${reason}`)}
        />
        <FormText
          name="note"
          label={t('report.note')}
          isOptional
          multiline
          bounds={{ max: LONGEST_REASON }}
        />
        <Notice icon="eye-off-outline" text={t('report.anonymous')} />
      </FormProvider>
    </Sheet>
  );
}
