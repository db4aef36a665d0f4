import type { Bath } from '../bath';
import { findAssignment, type ChannelAssignment, type ChemicalType } from '../channelAssignment';
import { getEnabledChannels, listDosedChannels } from '../dosing';
import { collectIssues, type ValidationIssue } from './validationIssue';

const MAX_CHLORINE_TEMP_C = 65;

/** Channels without an assignment have no chemical type and are not checked. */
export function validateChemistry(
  baths: Bath[],
  assignments: ChannelAssignment[]
): ValidationIssue[] {
  const issues: ValidationIssue[] = [];
  let typesInPreviousWater: ChemicalType[] = [];
  let isWaterCarriedOver = false;

  for (const bath of baths) {
    const dosedTypes = getDosedChemicalTypes(bath, assignments);
    const typesInWater: ChemicalType[] = isWaterCarriedOver
      ? [...typesInPreviousWater, ...dosedTypes]
      : dosedTypes;
    const hasChlorine = typesInWater.includes('chlorineBleach');
    const hasChlorineResidue = !hasChlorine && typesInPreviousWater.includes('chlorineBleach');

    issues.push(
      ...collectIssues(bath.index, [
        ['chlorineWithSour', mixesWithChlorine('sour', dosedTypes, typesInWater)],
        ['chlorineWithOxygenBleach', mixesWithChlorine('oxygenBleach', dosedTypes, typesInWater)],
        ['sourAfterChlorine', hasChlorineResidue && dosedTypes.includes('sour')],
        ['chlorineTooHot', hasChlorine && bath.tempC > MAX_CHLORINE_TEMP_C],
      ])
    );
    typesInPreviousWater = typesInWater;
    isWaterCarriedOver = bath.drainType === 'noDrain';
  }
  return issues;
}

/** The channels that the baths dose on and that the chemical checks cannot cover. */
export function findUnassignedChannels(baths: Bath[], assignments: ChannelAssignment[]): number[] {
  return listDosedChannels(baths).filter(channel => !findAssignment(assignments, channel));
}

function getDosedChemicalTypes(bath: Bath, assignments: ChannelAssignment[]): ChemicalType[] {
  return getEnabledChannels(bath.dosing).flatMap(
    channel => findAssignment(assignments, channel)?.chemicalType ?? []
  );
}

/** True only for a bath that doses one of the two, so that the issue names a bath that can fix it. */
function mixesWithChlorine(
  chemicalType: ChemicalType,
  dosedTypes: ChemicalType[],
  typesInWater: ChemicalType[]
): boolean {
  const pair: ChemicalType[] = ['chlorineBleach', chemicalType];
  return (
    pair.every(type => typesInWater.includes(type)) && pair.some(type => dosedTypes.includes(type))
  );
}
