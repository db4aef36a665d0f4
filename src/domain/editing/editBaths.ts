import { reindexBaths, type Bath, type DrainType } from '../bath';
import { NO_DOSING } from '../dosing';
import { MAX_NAME_LENGTH } from '../limits';
import { getRpmRange, type MachineModel } from '../machineModels';
import { createUniqueName } from '../text';
import { moveItem } from './moveItem';

export const LOW_LEVEL_PCT = 35;
export const HIGH_LEVEL_PCT = 70;
const LOW_SPIN_RATIO = 0.4;

type Drain = Pick<Bath, 'drainType' | 'spinRpm' | 'spinDurationMin'>;

export function createDefaultBath(index: number): Bath {
  return {
    index,
    name: `Bath ${index + 1}`,
    fillType: 'mixed',
    levelPct: 50,
    tempC: 40,
    agitationId: 'normal',
    rpmWash: 40,
    durationMin: 5,
    dosing: NO_DOSING,
    ...createDrain('normal', null),
  };
}

/** The drain fields for a drain type, with the usual spin for the model. */
export function createDrain(drainType: DrainType, model: MachineModel | null): Drain {
  const maxRpm = getRpmRange(model).max;
  switch (drainType) {
    case 'spinLow':
      return { drainType, spinRpm: Math.round(maxRpm * LOW_SPIN_RATIO), spinDurationMin: 1 };
    case 'spinHigh':
      return { drainType, spinRpm: maxRpm, spinDurationMin: 5 };
    default:
      return { drainType, spinRpm: null, spinDurationMin: null };
  }
}

export function updateBath(baths: Bath[], bathIndex: number, changes: Partial<Bath>): Bath[] {
  return baths.map((bath, index) => (index === bathIndex ? { ...bath, ...changes, index } : bath));
}

/** Inserts the copy after the original. */
export function duplicateBath(baths: Bath[], bathIndex: number): Bath[] {
  const names = baths.map(bath => bath.name);
  const copy = {
    ...baths[bathIndex],
    name: createUniqueName(names[bathIndex], names, MAX_NAME_LENGTH),
  };
  return moveBath([...baths, copy], baths.length, bathIndex + 1);
}

export function deleteBath(baths: Bath[], bathIndex: number): Bath[] {
  return reindexBaths(baths.filter((_, index) => index !== bathIndex));
}

export function moveBath(baths: Bath[], fromIndex: number, toIndex: number): Bath[] {
  return reindexBaths(moveItem(baths, fromIndex, toIndex));
}
