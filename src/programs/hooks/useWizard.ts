import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { WizardDraft } from '@/domain/wizardDraft';
import { useShowError } from '@/hooks/overlay.store';
import { useRepositories } from '@/hooks/useRepositories';
import { createWizardStore, type WizardState } from '../store/wizard.store';

const SAVE_FAILED_MESSAGE = 'Couldn’t save your progress. Finish before you close the app.';

/** Holds the wizard's state, and stores its draft after each change so that it survives a restart. */
export function useWizard(initialDraft: WizardDraft, isUnsaved: boolean): WizardState {
  const [store] = useState(() => createWizardStore(initialDraft, isUnsaved));
  const { drafts } = useRepositories();
  const showError = useShowError();

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.hasUnsavedChanges && state.draft !== previousState.draft) {
          drafts.saveDraft(state.draft).catch(error => showError(SAVE_FAILED_MESSAGE, error));
        }
      }),
    [store, drafts, showError]
  );
  return useStore(store);
}
