import type { Bath } from './bath';
import { clampToRange, MAX_SET_NAME_LENGTH } from './limits';
import { findModelByCode, getRpmRange, type MachineModel } from './machineModels';
import { isViewOnly, type ProgramContent } from './program';
import { createProgramSet, getSetContent, putPrograms, type ProgramSet } from './programSet';
import { appendSuffix } from './text';

const SPEED_FIELDS = ['rpmWash', 'spinRpm'] as const;
type SpeedField = (typeof SPEED_FIELDS)[number];

export type SpeedChange = {
  slot: number;
  programName: string;
  bathIndex: number;
  bathName: string;
  field: SpeedField;
  oldRpm: number;
  newRpm: number;
};

type SpeedAdjustment = { programs: ProgramContent[]; changes: SpeedChange[] };

export type ModelChangePreview = {
  clampedSpeeds: SpeedChange[];
  /** The spins at the old model's maximum that the new model can run faster. */
  raisableSpins: SpeedChange[];
  /** The view-only programs that are valid now and cannot run on the new model. */
  invalidatedPrograms: ProgramContent[];
};

type ModelChangeOptions = { shouldRaiseSpins: boolean };

export function previewModelChange(set: ProgramSet, model: MachineModel): ModelChangePreview {
  return {
    clampedSpeeds: clampProgramSpeeds(set.programs, model).changes,
    raisableSpins: raiseMaximumSpins(set, model).changes,
    invalidatedPrograms: set.programs.filter(
      program => isViewOnly(program) && program.valid && program.modelCode !== model.code
    ),
  };
}

export function affectsPrograms(preview: ModelChangePreview): boolean {
  const { clampedSpeeds, raisableSpins, invalidatedPrograms } = preview;
  return clampedSpeeds.length + raisableSpins.length + invalidatedPrograms.length > 0;
}

export function changeSetModel(
  set: ProgramSet,
  model: MachineModel,
  { shouldRaiseSpins }: ModelChangeOptions
): ProgramSet {
  const raisedSet = shouldRaiseSpins ? applyAdjustment(set, raiseMaximumSpins(set, model)) : set;
  return applyAdjustment(
    { ...raisedSet, modelCode: model.code },
    clampProgramSpeeds(raisedSet.programs, model)
  );
}

export function copySetForModel(
  set: ProgramSet,
  model: MachineModel,
  options: ModelChangeOptions
): ProgramSet {
  const name = appendSuffix(set.name, ` (${model.code})`, MAX_SET_NAME_LENGTH);
  return createProgramSet({ ...getSetContent(changeSetModel(set, model, options)), name }, 'local');
}

export function clampProgramSpeeds(
  programs: ProgramContent[],
  model: MachineModel | null
): SpeedAdjustment {
  const rpmRange = getRpmRange(model);
  return adjustSpeeds(programs, rpm => clampToRange(rpm, rpmRange));
}

function raiseMaximumSpins(set: ProgramSet, model: MachineModel): SpeedAdjustment {
  const oldMaxRpm = findModelByCode(set.modelCode)?.maxRpm;
  return adjustSpeeds(set.programs, (rpm, field) =>
    field === 'spinRpm' && rpm === oldMaxRpm ? Math.max(rpm, model.maxRpm) : rpm
  );
}

function applyAdjustment(set: ProgramSet, { programs, changes }: SpeedAdjustment): ProgramSet {
  const changedPrograms = programs.filter(({ slot }) =>
    changes.some(change => change.slot === slot)
  );
  return putPrograms(set, changedPrograms);
}

function adjustSpeeds(
  programs: ProgramContent[],
  getNewRpm: (rpm: number, field: SpeedField) => number
): SpeedAdjustment {
  const changes: SpeedChange[] = [];

  function adjustBath(bath: Bath, { slot, name: programName }: ProgramContent): Bath {
    const adjustedBath = { ...bath };
    for (const field of SPEED_FIELDS) {
      const oldRpm = bath[field];
      if (oldRpm === null) {
        continue;
      }
      const newRpm = getNewRpm(oldRpm, field);
      if (newRpm !== oldRpm) {
        adjustedBath[field] = newRpm;
        changes.push({
          slot,
          programName,
          bathIndex: bath.index,
          bathName: bath.name,
          field,
          oldRpm,
          newRpm,
        });
      }
    }
    return adjustedBath;
  }

  const adjustedPrograms = programs.map(program =>
    isViewOnly(program)
      ? program
      : { ...program, baths: program.baths.map(bath => adjustBath(bath, program)) }
  );
  return { programs: adjustedPrograms, changes };
}
