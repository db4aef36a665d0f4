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
  let previousWater: ChemicalType[] = [];
  let isWaterCarriedOver = false;

  for (const bath of baths) {
    const dosed = getDosedChemicalTypes(bath, assignments);
    const water: ChemicalType[] = isWaterCarriedOver ? [...previousWater, ...dosed] : dosed;
    const hasChlorine = water.includes('chlorineBleach');
    const hasChlorineResidue = !hasChlorine && previousWater.includes('chlorineBleach');

    issues.push(
      ...collectIssues(bath.index, [
        ['chlorineWithSour', mixesWithChlorine('sour', dosed, water)],
        ['chlorineWithOxygenBleach', mixesWithChlorine('oxygenBleach', dosed, water)],
        ['sourAfterChlorine', hasChlorineResidue && dosed.includes('sour')],
        ['chlorineTooHot', hasChlorine && bath.tempC > MAX_CHLORINE_TEMP_C],
      ])
    );
    previousWater = water;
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
  dosed: ChemicalType[],
  water: ChemicalType[]
): boolean {
  const pair: ChemicalType[] = ['chlorineBleach', chemicalType];
  return pair.every(type => water.includes(type)) && pair.some(type => dosed.includes(type));
}
