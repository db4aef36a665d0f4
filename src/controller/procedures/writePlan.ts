import { SLOTS } from '@/domain/limits';
import type { MachineModel } from '@/domain/machineModels';
import type { Program } from '@/domain/program';
import { findProgram, type ProgramSet } from '@/domain/programSet';
import { isProgramValid } from '@/domain/validation/validateProgram';
import type { ControllerLink, Directory, SlotEntry } from '../controllerLink';
import {
  containsEntry,
  createEmptySlotEntry,
  createSlotEntry,
  getSlotEntry,
  type SlotRecord,
} from '../memoryLayout';
import { encodeProgram } from '../record/encodeProgram';
import { readRecords, type ReadOptions } from './readRecords';

export type SlotWrite = SlotRecord & { status: 'added' | 'modified'; program: Program };

export type SlotPlan =
  | SlotWrite
  | { slot: number; status: 'unchanged' | 'skipped'; program: Program }
  | { slot: number; status: 'retained' | 'erased' };

export const SLOT_STATUSES = [
  'modified',
  'added',
  'unchanged',
  'skipped',
  'retained',
  'erased',
] as const;
export type SlotStatus = (typeof SLOT_STATUSES)[number];

export type WritePlan = {
  /** What the controller held when the plan was made. */
  directory: Directory;
  /** Each slot that is occupied in the set or on the controller, in ascending order. */
  slots: SlotPlan[];
};

/** Compares the set's encoded programs with the directory. Erases nothing. */
export function createWritePlan(
  set: ProgramSet,
  model: MachineModel,
  directory: Directory
): WritePlan {
  if (set.modelCode !== model.code) {
    throw new Error(`Set has modelCode=${set.modelCode} but the controller is model ${model.code}`);
  }
  const slots = SLOTS.flatMap((slot): SlotPlan[] => {
    const program = findProgram(set, slot);
    const isOccupied = getSlotEntry(directory, slot).length > 0;
    if (!program) {
      return isOccupied ? [{ slot, status: 'retained' }] : [];
    }
    if (!isProgramValid(program, set)) {
      return [{ slot, status: 'skipped', program }];
    }
    const record = encodeProgram(program, model);
    if (containsEntry(directory, createSlotEntry({ slot, record }))) {
      return [{ slot, status: 'unchanged', program }];
    }
    return [{ slot, status: isOccupied ? 'modified' : 'added', program, record }];
  });
  return { directory, slots };
}

export function eraseRetainedSlots(plan: WritePlan): WritePlan {
  const slots = plan.slots.map(
    (slotPlan): SlotPlan =>
      slotPlan.status === 'retained' ? { ...slotPlan, status: 'erased' } : slotPlan
  );
  return { ...plan, slots };
}

/** Reads the controller's side of the review: the records that a write could replace or erase. */
export function readAffectedRecords(
  link: ControllerLink,
  plan: WritePlan,
  options: ReadOptions
): Promise<SlotRecord[]> {
  const affectedSlots = filterSlots(plan, 'modified', 'retained');
  return readRecords(
    link,
    affectedSlots.map(({ slot }) => getSlotEntry(plan.directory, slot)),
    options
  );
}

export function filterSlots(plan: WritePlan, ...statuses: SlotStatus[]): SlotPlan[] {
  return plan.slots.filter(slotPlan => statuses.includes(slotPlan.status));
}

export function isSlotWrite(slotPlan: SlotPlan): slotPlan is SlotWrite {
  return slotPlan.status === 'added' || slotPlan.status === 'modified';
}

export function getSlotWrites(plan: WritePlan): SlotWrite[] {
  return plan.slots.filter(isSlotWrite);
}

/** The slots that the commit replaces or erases. */
export function getCommitEntries(plan: WritePlan): SlotEntry[] {
  return filterSlots(plan, 'added', 'modified', 'erased').map(slotPlan =>
    isSlotWrite(slotPlan) ? createSlotEntry(slotPlan) : createEmptySlotEntry(slotPlan.slot)
  );
}

/** True if the directory holds exactly what the controller holds after the plan's commit. */
export function isPlanApplied(plan: WritePlan, directory: Directory): boolean {
  const commitEntries = getCommitEntries(plan);
  return SLOTS.every(slot => {
    const commitEntry = commitEntries.find(entry => entry.slot === slot);
    return containsEntry(directory, commitEntry ?? getSlotEntry(plan.directory, slot));
  });
}
