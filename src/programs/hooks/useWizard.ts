import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { WizardDraft } from '@/domain/wizardDraft';
import { useRepositories } from '@/hooks/useRepositories';
import { createWizardStore, type WizardState } from '../store/wizard.store';

/** Holds the wizard's state, and stores its draft after each change so that it survives a restart. */
export function useWizard(initialDraft: WizardDraft, isUnsaved: boolean): WizardState {
  const [store] = useState(() => createWizardStore(initialDraft, isUnsaved));
  const { drafts } = useRepositories();
  const { mutate: saveDraft } = useMutation({
    mutationFn: (draft: WizardDraft) => drafts.saveDraft(draft),
    meta: {
      errorMessage: 'Couldn’t save your progress. Finish this program before you close the app.',
    },
  });

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.hasUnsavedChanges && state.draft !== previousState.draft) {
          saveDraft(state.draft);
        }
      }),
    [store, saveDraft]
  );
  return useStore(store);
}
