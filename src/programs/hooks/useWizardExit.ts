import { useState } from 'react';
import type { ProgramSet } from '@/domain/programSet';
import { applyDraft, findDraftSlot, type WizardDraft } from '@/domain/wizardDraft';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useUpdateSet } from '@/hooks/useProgramSets';
import { useRepositories } from '@/hooks/useRepositories';
import { hasPreviousStep, type WizardState } from '../store/wizard.store';

export type WizardExit = {
  openPrompt: 'discard' | 'conflict' | null;
  closePrompt: () => void;
  /** Goes to the previous page, or closes the wizard from its first page. */
  goBack: () => void;
  requestClose: () => void;
  /** Deletes the stored draft, which leavePage keeps. */
  closeWizard: () => void;
  leavePage: () => void;
  finishProgram: () => void;
  saveProgram: (draft: WizardDraft) => void;
};

/** The ways out of the wizard: Finish, Close, and the system's Back. */
export function useWizardExit(
  wizard: WizardState,
  set: ProgramSet,
  initialDraft: WizardDraft
): WizardExit {
  const { draft, hasUnsavedChanges } = wizard;
  const { drafts } = useRepositories();
  const updateSet = useUpdateSet(draft.setId);
  const deleteDraft = useAction(
    () => drafts.deleteDraft(draft.id),
    'Couldn’t remove the unfinished copy of this program.'
  );
  const [openPrompt, setOpenPrompt] = useState<WizardExit['openPrompt']>(null);
  const isAtEntryPage =
    draft.step === initialDraft.step && draft.bathIndex === initialDraft.bathIndex;
  const leavePage = useLeaveGuard(hasUnsavedChanges || !isAtEntryPage, goBack);

  function goBack(): void {
    if (hasPreviousStep(draft)) {
      wizard.goToPreviousStep();
    } else {
      requestClose();
    }
  }

  function requestClose(): void {
    if (hasUnsavedChanges) {
      setOpenPrompt('discard');
    } else {
      leavePage();
    }
  }

  function closeWizard(): void {
    deleteDraft();
    leavePage();
  }

  function saveProgram(finalDraft: WizardDraft): void {
    updateSet(storedSet => applyDraft(storedSet, finalDraft), closeWizard);
  }

  function finishProgram(): void {
    if (findDraftSlot(set, draft) === null) {
      setOpenPrompt('conflict');
    } else {
      saveProgram(draft);
    }
  }

  const closePrompt = (): void => setOpenPrompt(null);
  return {
    openPrompt,
    closePrompt,
    goBack,
    requestClose,
    closeWizard,
    leavePage,
    finishProgram,
    saveProgram,
  };
}
