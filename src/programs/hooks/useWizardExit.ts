import { useState } from 'react';
import { listFreeSlots, type ProgramSet } from '@/domain/programSet';
import { applyDraft, findDraftSlot, type WizardDraft } from '@/domain/wizardDraft';
import { useShowToast } from '@/hooks/overlay.store';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useUpdateSet } from '@/hooks/useProgramSets';
import { useRepositories } from '@/hooks/useRepositories';
import { hasPreviousStep, type WizardState } from '../store/wizard.store';

export type WizardExit = {
  isDiscardOpen: boolean;
  /** Goes to the previous page, or closes the wizard from its first page. */
  goBack: () => void;
  requestClose: () => void;
  cancelClose: () => void;
  closeWizard: () => void;
  finishProgram: () => void;
};

/** The ways out of the wizard: Finish, Close, and the system's Back. */
export function useWizardExit(
  wizard: WizardState,
  set: ProgramSet,
  initialDraft: WizardDraft
): WizardExit {
  const { draft, hasUnsavedChanges } = wizard;
  const { drafts } = useRepositories();
  const showToast = useShowToast();
  const updateSet = useUpdateSet(draft.setId);
  const deleteDraft = useAction(
    () => drafts.deleteDraft(draft.id),
    'Couldn’t remove the unfinished copy of this program.'
  );
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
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
      setIsDiscardOpen(true);
    } else {
      leavePage();
    }
  }

  function closeWizard(): void {
    deleteDraft();
    leavePage();
  }

  function finishProgram(): void {
    updateSet(
      storedSet => applyDraft(storedSet, draft),
      () => {
        closeWizard();
        if (findDraftSlot(set, draft) === null) {
          showToast(
            `Slot ${draft.slot} changed meanwhile, so this program is in slot ${
              listFreeSlots(set)[0]
            }.`
          );
        }
      }
    );
  }

  return {
    isDiscardOpen,
    goBack,
    requestClose,
    cancelClose: () => setIsDiscardOpen(false),
    closeWizard,
    finishProgram,
  };
}
