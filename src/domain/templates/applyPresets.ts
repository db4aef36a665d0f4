import type { Bath } from '../bath';
import type { ChannelAssignment } from '../channelAssignment';
import { NO_DOSING, type Dosing } from '../dosing';
import { createDrain } from '../editing/editBaths';
import { renumberSteps } from '../editing/editDosing';
import { findModelByCode, type MachineModel } from '../machineModels';
import type { EditableContent } from '../program';
import type { ProgramSet } from '../programSet';
import {
  DEFAULT_DOSE_TIMES,
  type BathPreset,
  type DoseTimes,
  type PresetChemical,
} from './bathPresets';
import type { ProgramTemplate } from './programTemplates';

/** What turns a preset into a bath for one site. */
export type PresetContext = {
  /** Null only for a preview. */
  model: MachineModel | null;
  channelAssignments: ChannelAssignment[];
  doseTimes: DoseTimes;
};

/** Returns null while the set lacks a model, or lacks channel assignments that the presets need. */
export function getPresetContext(set: ProgramSet, presets: BathPreset[]): PresetContext | null {
  const { channelAssignments } = set;
  const model = findModelByCode(set.modelCode);
  const needsAssignments =
    channelAssignments.length === 0 && listPresetChemicals(presets).length > 0;
  return model && !needsAssignments
    ? { model, channelAssignments, doseTimes: DEFAULT_DOSE_TIMES }
    : null;
}

/** Slots are numbered from 1; addPrograms() moves the programs to a set's free slots. */
export function createTemplatePrograms(
  templates: readonly ProgramTemplate[],
  context: PresetContext
): EditableContent[] {
  return templates.map((template, templateIndex) => ({
    slot: templateIndex + 1,
    name: template.name,
    baths: template.baths.map((preset, index) => createPresetBath(preset, index, context)),
  }));
}

export function createPresetBath(preset: BathPreset, index: number, context: PresetContext): Bath {
  const { chemicals, ...fields } = preset;
  const drain = createDrain(preset.drainType, context.model);
  return { index, ...drain, ...fields, dosing: createDosing(chemicals, context) };
}

export function listPresetChemicals(presets: BathPreset[]): PresetChemical[] {
  return [...new Set(presets.flatMap(preset => preset.chemicals))];
}

/** Returns the assignment with the lowest channel that carries the chemical type. */
export function findChemicalAssignment(
  assignments: ChannelAssignment[],
  chemical: PresetChemical
): ChannelAssignment | null {
  const candidates = assignments.filter(assignment => assignment.chemicalType === chemical);
  return candidates.sort((a, b) => a.channel - b.channel)[0] ?? null;
}

/** A chemical that has no channel is left out. */
function createDosing(chemicals: PresetChemical[], context: PresetContext): Dosing {
  const steps = chemicals.flatMap(chemical => {
    const channel = findChemicalAssignment(context.channelAssignments, chemical)?.channel;
    return channel
      ? [{ channel, order: 0, durationSec: context.doseTimes[chemical], enabled: true }]
      : [];
  });
  return steps.length > 0
    ? { mode: 'series', parallelSec: 0, steps: renumberSteps(steps) }
    : NO_DOSING;
}
