import { DecisionInput, LONGEST_REASON } from '@qaris/contract';
import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { currentLanguage, fieldErrorText, useT } from '@/shared/i18n';
import { useSchemaForm } from '@/shared/lib/schema-form';
import { Button, CaseSubject, Dialog, FailureNotice, Field, KeyHint } from '@/shared/ui';
import { getReasonLanguage, type Proposal } from '../model/proposal';
import type { Deciding } from '../model/use-deciding';
import { USUAL_REASONS } from '../model/usual-reasons';
import { ReadersNotice } from './ReadersNotice';
import { UsualReason } from './UsualReason';

const ReasonInput = DecisionInput.pick({ reason: true });

interface Props {
  proposal: Proposal;
  deciding: Deciding;
}

export function DecisionDialog({ proposal, deciding }: Props): ReactNode {
  const t = useT();
  const { file, action } = proposal;
  const reasonLanguage = getReasonLanguage(proposal);
  const confirmButton = useRef<HTMLButtonElement>(null);
  // If an error moved the focus into the field, a usual reason's digit would be typed as the reason.
  const form = useSchemaForm(ReasonInput, { reason: proposal.reason }, { shouldFocusError: false });
  const typed = useWatch({ control: form.control, name: 'reason' });
  const submit = form.handleSubmit(({ reason }) => deciding.confirm({ ...proposal, reason }));
  const error = form.formState.errors.reason;

  function choose(reason: string): void {
    form.setValue('reason', reason, { shouldValidate: true });
    confirmButton.current!.focus();
  }

  /** Enter confirms, and a letter starts a reason of one's own, with no need to tab anywhere. */
  function routeKey(event: KeyboardEvent): void {
    if (event.key === 'Enter' && !event.shiftKey && !(event.target instanceof HTMLButtonElement)) {
      event.preventDefault();
      confirmButton.current!.click();
    }
    if (/^\p{L}$/u.test(event.key) && !event.repeat && !event.ctrlKey && !event.metaKey)
      event.currentTarget.querySelector('textarea')!.focus();
  }

  return (
    <Dialog
      title={t(`actionQuestion.${action}`)}
      description={t(`actionEffect.${action}`)}
      className="max-w-2xl"
      holdsInput={typed !== ''}
      onClose={deciding.cancel}
      onKeyDown={routeKey}
    >
      <form className="space-y-4" onSubmit={(event) => void submit(event)}>
        <div className="rounded-control bg-page px-3 py-2">
          <CaseSubject {...file} />
        </div>
        <div
          role="group"
          aria-label={t('decision.usualReasons')}
          className="grid gap-2 sm:grid-cols-2"
        >
          {USUAL_REASONS[action].map((translations, index) => (
            <UsualReason
              key={translations.en}
              digit={String(index + 1)}
              text={translations[currentLanguage()]}
              isChosen={translations[reasonLanguage] === typed}
              onChoose={() => choose(translations[reasonLanguage])}
            />
          ))}
        </div>
        <Field
          label={t('decision.reason')}
          error={error && fieldErrorText(error)}
          hint={<ReadersNotice {...proposal} />}
        >
          {(control) => (
            <textarea
              dir={typed ? 'auto' : undefined}
              rows={2}
              maxLength={LONGEST_REASON}
              placeholder={t('decision.reasonPlaceholder')}
              enterKeyHint="send"
              {...control}
              {...form.register('reason')}
            />
          )}
        </Field>
        {deciding.error && <FailureNotice error={deciding.error} />}
        <div className="flex justify-end gap-2 max-sm:*:flex-1">
          <Button onClick={deciding.cancel}>
            {t('common.cancel')}
            <KeyHint keys="esc" />
          </Button>
          <Button ref={confirmButton} type="submit" look="main" isBusy={deciding.isSaving}>
            {t(`action.${action}`)}
            <KeyHint keys="enter" />
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
