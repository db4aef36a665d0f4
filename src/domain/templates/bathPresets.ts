import type { Bath } from '../bath';
import type { ChemicalType } from '../channelAssignment';
import { HIGH_LEVEL_PCT, LOW_LEVEL_PCT } from '../editing/editBaths';

/** Starting dosing times in seconds, in firing order, estimated for DOSE_TIME_BASIS. */
export const DEFAULT_DOSE_TIMES = {
  alkali: 25,
  detergent: 20,
  chlorineBleach: 15,
  sour: 5,
  softener: 10,
} satisfies Partial<Record<ChemicalType, number>>;

export const DOSE_TIME_BASIS = { loadKg: 27, flowRateMlPerMin: 300 };

export type DoseTimes = typeof DEFAULT_DOSE_TIMES;
export type PresetChemical = keyof DoseTimes;

/** A bath that doses by chemical type and takes its spin speed from the model. */
export type BathPreset = Omit<Bath, 'index' | 'dosing' | 'spinRpm' | 'spinDurationMin'> & {
  /** Dosed in series, in this order. */
  chemicals: PresetChemical[];
  /** Overrides the usual time of the drain type's spin. */
  spinDurationMin?: number;
};

export const RINSE: BathPreset = {
  name: 'Rinse',
  fillType: 'mixed',
  levelPct: HIGH_LEVEL_PCT,
  tempC: 0,
  agitationId: 'normal',
  rpmWash: 40,
  durationMin: 2,
  chemicals: [],
  drainType: 'normal',
};

export const FLUSH: BathPreset = { ...RINSE, name: 'Flush', tempC: 35 };

export const WASH: BathPreset = {
  ...RINSE,
  name: 'Wash',
  fillType: 'hot',
  levelPct: LOW_LEVEL_PCT,
  tempC: 60,
  durationMin: 8,
  chemicals: ['alkali', 'detergent'],
};

export const BLEACH: BathPreset = {
  ...WASH,
  name: 'Bleach',
  tempC: 57,
  durationMin: 7,
  chemicals: ['chlorineBleach'],
};

export const SOUR_AND_SOFT: BathPreset = {
  ...RINSE,
  name: 'Sour and soft',
  levelPct: LOW_LEVEL_PCT,
  durationMin: 4,
  chemicals: ['sour', 'softener'],
  drainType: 'spinHigh',
};

export const BATH_PRESETS = [FLUSH, WASH, BLEACH, RINSE, SOUR_AND_SOFT];
