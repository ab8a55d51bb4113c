import type { CaseFile, ModerationAction } from '@qaris/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api, isFailure, refresh } from '@/shared/api';
import { caseTitle, personName, useT } from '@/shared/i18n';
import { showToast } from '@/shared/ui';
import { undoOf, type Proposal } from './proposal';

/** Where the screen goes once the server has answered. */
interface Moves {
  /** Resolves to the reloaded case file, or undefined if it did not load. */
  showCase: (caseId: string) => Promise<CaseFile | undefined>;
  movePast: (caseId: string) => Promise<unknown>;
}

export interface Deciding {
  proposal: Proposal | null;
  isSaving: boolean;
  error: Error | null;
  propose: (file: CaseFile, action: ModerationAction) => void;
  confirm: (proposal: Proposal) => void;
  cancel: () => void;
}

export function useDeciding({ showCase, movePast }: Moves): Deciding {
  const t = useT();
  const [proposal, setProposal] = useState<Proposal | null>(null);
  // Kept so that a retry after a conflict does not need its reason typed again.
  const [rejectedProposal, setRejectedProposal] = useState<Proposal | null>(null);

  function announce(saved: Proposal): void {
    const { file, action } = saved;
    const undo = undoOf(saved);
    const isAboutAccount = action === 'suspend' || action === 'unsuspend';
    showToast({
      tone: 'success',
      text: t(`actionDone.${action}`),
      subject: isAboutAccount ? personName(file.ownerName) : caseTitle(file.label),
      onUndo: undo ? () => setProposal(undo) : undefined,
    });
  }

  // The dialog stays until the screen behind it is current, so the next key meets the right case.
  const save = useMutation({
    mutationFn: ({ file: { id, revision }, action, reason }: Proposal) =>
      api.decideCase({ id, body: { action, reason, revision } }),
    async onSuccess(_, saved) {
      const { id, status } = saved.file;
      await refresh('cases');
      await (status === 'open' ? movePast(id) : showCase(id));
      setProposal(null);
      setRejectedProposal(null);
      announce(saved);
    },
    async onError(error, rejected) {
      if (!wasOvertaken(error)) return;
      await refresh('cases');
      const reloadedFile = await showCase(rejected.file.id);
      setProposal(null);
      setRejectedProposal(rejected);
      showToast({
        tone: 'warning',
        text: t(reloadedFile?.status === 'open' ? 'decision.newReport' : 'decision.overtaken'),
      });
    },
  });

  return {
    proposal,
    isSaving: save.isPending,
    error: wasOvertaken(save.error) ? null : save.error,
    propose(file, action) {
      const isRetry = rejectedProposal?.file.id === file.id && rejectedProposal.action === action;
      setProposal({ file, action, reason: isRetry ? rejectedProposal.reason : '' });
    },
    confirm: save.mutate,
    cancel() {
      if (save.isPending) return;
      save.reset();
      setProposal(null);
    },
  };
}

/** A deleted account's case is gone once decided, so the second moderator finds nothing. */
function wasOvertaken(error: unknown): boolean {
  return isFailure(error, 'wrong_state', 'not_found');
}
