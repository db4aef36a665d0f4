import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Bath } from '@/domain/bath';
import { createDefaultBath, deleteBath, updateBath } from '@/domain/editing/editBaths';
import { MAX_BATH_COUNT } from '@/domain/limits';
import { createPresetBath, type PresetContext } from '@/domain/templates/applyPresets';
import type { BathPreset } from '@/domain/templates/bathPresets';
import {
  appendBath,
  getCurrentBath,
  WIZARD_STEPS,
  type WizardDraft,
  type WizardStep,
} from '@/domain/wizardDraft';

export type WizardState = {
  draft: WizardDraft;
  hasUnsavedChanges: boolean;
  /** True once the current bath's review has been shown. Its pages then link back to the review. */
  isBathReviewed: boolean;
  /** The preset that filled the current bath, if any. */
  appliedPreset: BathPreset | null;
  renameProgram: (name: string) => void;
  updateCurrentBath: (changes: Partial<Bath>) => void;
  applyPreset: (preset: BathPreset, context: PresetContext) => void;
  addBath: () => void;
  removeCurrentBath: () => void;
  goToStep: (step: WizardStep, bathIndex?: number) => void;
  goToNextStep: () => void;
  /** Requires hasPreviousStep(draft). */
  goToPreviousStep: () => void;
};

export function hasPreviousStep(draft: WizardDraft): boolean {
  return draft.bathIndex > 0 || draft.step !== 'fill';
}

export function createWizardStore(
  initialDraft: WizardDraft,
  isUnsaved: boolean
): StoreApi<WizardState> {
  return createStore<WizardState>((set, get) => {
    function editDraft(changes: Partial<WizardDraft>): void {
      set({ draft: { ...get().draft, ...changes }, hasUnsavedChanges: true });
    }

    return {
      draft: initialDraft,
      hasUnsavedChanges: isUnsaved,
      isBathReviewed: initialDraft.step !== 'fill',
      appliedPreset: null,

      renameProgram: name => editDraft({ name }),

      updateCurrentBath: changes => {
        const { baths, bathIndex } = get().draft;
        editDraft({ baths: updateBath(baths, bathIndex, changes) });
      },

      applyPreset: (preset, context) => {
        get().updateCurrentBath(createPresetBath(preset, get().draft.bathIndex, context));
        get().goToStep('review');
        set({ appliedPreset: preset });
      },

      addBath: () => {
        const { draft } = get();
        // The second tap of a double tap arrives after the step has changed.
        if (draft.step === 'review' && draft.baths.length < MAX_BATH_COUNT) {
          editDraft(appendBath(draft));
          set({ isBathReviewed: false, appliedPreset: null });
        }
      },

      removeCurrentBath: () => {
        const { baths, bathIndex } = get().draft;
        editDraft({
          baths: deleteBath(baths, bathIndex),
          bathIndex: Math.max(0, bathIndex - 1),
          step: 'review',
        });
        set({ isBathReviewed: true, appliedPreset: null });
      },

      goToStep: (step, bathIndex = get().draft.bathIndex) => {
        const { draft, isBathReviewed, appliedPreset } = get();
        set({
          draft: { ...draft, step, bathIndex },
          isBathReviewed: isBathReviewed || step === 'review',
          appliedPreset: bathIndex === draft.bathIndex ? appliedPreset : null,
        });
      },

      goToNextStep: () =>
        get().goToStep(WIZARD_STEPS[WIZARD_STEPS.indexOf(get().draft.step) + 1] ?? 'review'),

      goToPreviousStep: () => {
        const { draft, goToStep, removeCurrentBath } = get();
        if (draft.step !== 'fill') {
          goToStep(WIZARD_STEPS[WIZARD_STEPS.indexOf(draft.step) - 1]);
        } else if (!get().isBathReviewed && isDefaultBath(getCurrentBath(draft))) {
          // Back directly after Add bath undoes it.
          removeCurrentBath();
        } else {
          goToStep('review', draft.bathIndex - 1);
        }
      },
    };
  });
}

function isDefaultBath(bath: Bath): boolean {
  return shallow(bath, createDefaultBath(bath.index));
}
