import { MAX_NAME_LENGTH, MAX_PROGRAM_COUNT, SLOTS } from '../limits';
import {
  isEditable,
  type EditableContent,
  type EditableProgram,
  type ProgramContent,
} from '../program';
import { listFreeSlots, putPrograms, sortBySlot, type ProgramSet } from '../programSet';
import { createUniqueName } from '../text';
import { moveItem } from './moveItem';

export class SetFullError extends Error {
  constructor(programCount: number) {
    super(`programCount=${programCount} exceeds MAX_PROGRAM_COUNT=${MAX_PROGRAM_COUNT}`);
    this.name = 'SetFullError';
  }
}

/** Adds the programs to the first free slots, under names that the set does not use yet. */
export function addPrograms(set: ProgramSet, contents: ProgramContent[]): ProgramSet {
  const freeSlots = listFreeSlots(set);
  if (contents.length > freeSlots.length) {
    throw new SetFullError(set.programs.length + contents.length);
  }
  const existingNames = set.programs.map(program => program.name);
  const newContents = contents.map((content, index) => ({
    ...content,
    slot: freeSlots[index],
    // The name of a view-only program is part of its record and cannot change.
    name: isEditable(content)
      ? createUniqueName(content.name, existingNames, MAX_NAME_LENGTH)
      : content.name,
  }));
  return putPrograms(set, newContents);
}

export function findEditableProgram(set: ProgramSet, programId: string): EditableProgram | null {
  return set.programs.filter(isEditable).find(program => program.id === programId) ?? null;
}

export function updateProgram(
  set: ProgramSet,
  programId: string,
  getChanges: (program: EditableProgram) => Partial<Pick<EditableContent, 'name' | 'baths'>>
): ProgramSet {
  const program = findEditableProgram(set, programId);
  if (!program) {
    throw new Error(`No editable program with programId=${programId} in setId=${set.id}`);
  }
  return putPrograms(set, [{ ...program, ...getChanges(program) }]);
}

export function deleteProgram(set: ProgramSet, programId: string): ProgramSet {
  return { ...set, programs: set.programs.filter(program => program.id !== programId) };
}

/** Moves a slot like a list row: the slots in between, empty ones included, shift by one. */
export function moveSlot(set: ProgramSet, fromSlot: number, toSlot: number): ProgramSet {
  const oldSlots = moveItem(SLOTS, fromSlot - 1, toSlot - 1);
  return renumberSlots(set, slot => oldSlots.indexOf(slot) + 1);
}

/** Exchanges the contents of two slots and leaves every other program where it is. */
export function swapSlots(set: ProgramSet, slotA: number, slotB: number): ProgramSet {
  const newSlots = { [slotA]: slotB, [slotB]: slotA };
  return renumberSlots(set, slot => newSlots[slot] ?? slot);
}

function renumberSlots(set: ProgramSet, getNewSlot: (slot: number) => number): ProgramSet {
  const programs = set.programs.map(program => ({ ...program, slot: getNewSlot(program.slot) }));
  return { ...set, programs: sortBySlot(programs) };
}
