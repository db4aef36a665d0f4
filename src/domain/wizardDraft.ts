import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { BATH_PHASES, type Bath } from './bath';
import { createDefaultBath } from './editing/editBaths';
import { addPrograms, findEditableProgram } from './editing/editPrograms';
import { RANGES } from './limits';
import { editableContentSchema, type EditableProgram } from './program';
import { findProgram, putPrograms, type ProgramSet } from './programSet';
import { createIntegerSchema } from './schemaBuilders';

export const WIZARD_STEPS = [...BATH_PHASES, 'review'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

/** A program that is open in the Bath wizard, with the page that the user is on. */
export const wizardDraftSchema = editableContentSchema.extend({
  id: z.uuid(),
  setId: z.uuid(),
  /** The stored program that the draft edits; null for a new program. */
  original: z.object({ programId: z.uuid(), updatedAt: z.iso.datetime() }).nullable(),
  bathIndex: createIntegerSchema(RANGES.bathIndex),
  step: z.enum(WIZARD_STEPS),
});
export type WizardDraft = z.infer<typeof wizardDraftSchema>;

export function createNewProgramDraft(setId: string, slot: number): WizardDraft {
  return appendBath({
    id: createUuid(),
    setId,
    original: null,
    slot,
    name: `Program ${slot}`,
    baths: [],
    bathIndex: 0,
    step: 'fill',
  });
}

export function createEditDraft(
  program: EditableProgram,
  bathIndex: number,
  step: WizardStep
): WizardDraft {
  const { id: programId, updatedAt, setId, slot, name, baths } = program;
  return {
    id: createUuid(),
    setId,
    original: { programId, updatedAt },
    slot,
    name,
    baths,
    bathIndex,
    step,
  };
}

export function getCurrentBath(draft: WizardDraft): Bath {
  return draft.baths[draft.bathIndex];
}

export function appendBath(draft: WizardDraft): WizardDraft {
  const bathIndex = draft.baths.length;
  return {
    ...draft,
    baths: [...draft.baths, createDefaultBath(bathIndex)],
    bathIndex,
    step: 'fill',
  };
}

/** Stores the draft's program in its slot, or in a free slot if that would overwrite other work. */
export function applyDraft(set: ProgramSet, draft: WizardDraft): ProgramSet {
  const slot = findDraftSlot(set, draft);
  return slot === null ? addPrograms(set, [draft]) : putPrograms(set, [{ ...draft, slot }]);
}

/** Returns null if the slot was filled, or the original was edited, while the draft was pending. */
export function findDraftSlot(set: ProgramSet, draft: WizardDraft): number | null {
  const original = findOriginalProgram(set, draft);
  if (original && original.updatedAt === draft.original?.updatedAt) {
    return original.slot;
  }
  return findProgram(set, draft.slot) ? null : draft.slot;
}

export function findOriginalProgram(set: ProgramSet, draft: WizardDraft): EditableProgram | null {
  return draft.original && findEditableProgram(set, draft.original.programId);
}
