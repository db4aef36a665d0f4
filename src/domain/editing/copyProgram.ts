import type { Bath } from '../bath';
import { findAssignment, type ChannelAssignment } from '../channelAssignment';
import { getEnabledSteps, listDosedChannels } from '../dosing';
import { findModelByCode } from '../machineModels';
import { clampProgramSpeeds, type SpeedChange } from '../modelChange';
import { isViewOnly, listBaths, type ProgramContent } from '../program';
import type { ProgramSet } from '../programSet';
import { renumberSteps } from './editDosing';

/** Where the doses of one channel go when a program is copied to another set. */
export type ChannelMatch = { sourceChannel: number; target: number | 'omitted' | 'undecided' };

export type AssignmentPair = {
  sourceAssignments: ChannelAssignment[];
  targetAssignments: ChannelAssignment[];
};

/**
 * Matches each dosed channel to the target's channel with the same chemical type. A channel stays
 * undecided if it has no type, or if no single free channel of the target is the match.
 */
export function matchChannels(
  program: ProgramContent,
  { sourceAssignments, targetAssignments }: AssignmentPair
): ChannelMatch[] {
  const matches: ChannelMatch[] = [];
  for (const sourceChannel of listDosedChannels(listBaths([program]))) {
    const source = findAssignment(sourceAssignments, sourceChannel);
    const target = source && findMatchingAssignment(source, targetAssignments);
    const isMatched = target && !matches.some(match => match.target === target.channel);
    matches.push({ sourceChannel, target: isMatched ? target.channel : 'undecided' });
  }
  return matches;
}

/** Moves the doses to their target channels and clamps the speeds to the target's model. */
export function adaptProgram(
  program: ProgramContent,
  targetSet: ProgramSet,
  matches: ChannelMatch[]
): { content: ProgramContent; clampedSpeeds: SpeedChange[] } {
  const content = isViewOnly(program)
    ? program
    : { ...program, baths: program.baths.map(bath => moveDoses(bath, matches)) };
  const { programs, changes } = clampProgramSpeeds([content], findModelByCode(targetSet.modelCode));
  return { content: programs[0], clampedSpeeds: changes };
}

function moveDoses(bath: Bath, matches: ChannelMatch[]): Bath {
  const steps = getEnabledSteps(bath.dosing).flatMap(step => {
    const channel = matches.find(match => match.sourceChannel === step.channel)?.target;
    return typeof channel === 'number' ? [{ ...step, channel }] : [];
  });
  return { ...bath, dosing: { ...bath.dosing, steps: renumberSteps(steps) } };
}

function findMatchingAssignment(
  source: ChannelAssignment,
  targets: ChannelAssignment[]
): ChannelAssignment | null {
  const sameType = targets.filter(target => target.chemicalType === source.chemicalType);
  const sameProduct = sameType.find(target => target.name === source.name);
  // Two products of type "other" have nothing in common.
  const isTypeDecisive = sameType.length === 1 && source.chemicalType !== 'other';
  return sameProduct ?? (isTypeDecisive ? sameType[0] : null);
}
