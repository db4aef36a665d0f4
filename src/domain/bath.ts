import { z } from 'zod';
import { dosingSchema } from './dosing';
import { MAX_NAME_LENGTH, RANGES } from './limits';
import { WIDEST_RPM_RANGE } from './machineModels';
import { createIntegerSchema, createNameSchema } from './schemaBuilders';

export const FILL_TYPES = ['cold', 'hot', 'mixed', 'recirculate'] as const;
export type FillType = (typeof FILL_TYPES)[number];

export const AGITATION_IDS = ['gentle', 'normal', 'heavy', 'soak'] as const;
export type AgitationId = (typeof AGITATION_IDS)[number];

export const DRAIN_TYPES = ['normal', 'spinLow', 'spinHigh', 'noDrain'] as const;
export type DrainType = (typeof DRAIN_TYPES)[number];

/** The phases of a bath, in the order of the wizard's pages. */
export const BATH_PHASES = [
  'fill',
  'level',
  'temperature',
  'agitation',
  'dosing',
  'drain',
] as const;
export type BathPhase = (typeof BATH_PHASES)[number];

export const bathSchema = z.object({
  index: createIntegerSchema(RANGES.bathIndex),
  name: createNameSchema(MAX_NAME_LENGTH),
  fillType: z.enum(FILL_TYPES),
  levelPct: createIntegerSchema(RANGES.levelPct),
  /** 0 means no heating. */
  tempC: createIntegerSchema(RANGES.tempC),
  agitationId: z.enum(AGITATION_IDS),
  rpmWash: createIntegerSchema(WIDEST_RPM_RANGE),
  durationMin: createIntegerSchema(RANGES.durationMin),
  dosing: dosingSchema,
  drainType: z.enum(DRAIN_TYPES),
  /** Null unless the drain spins, like spinDurationMin. */
  spinRpm: createIntegerSchema(WIDEST_RPM_RANGE).nullable(),
  spinDurationMin: createIntegerSchema(RANGES.spinDurationMin).nullable(),
});
export type Bath = z.infer<typeof bathSchema>;

export function isSpinDrain(drainType: DrainType): boolean {
  return drainType === 'spinLow' || drainType === 'spinHigh';
}

export function clearUnusedSpinFields(bath: Bath): Bath {
  return isSpinDrain(bath.drainType) ? bath : { ...bath, spinRpm: null, spinDurationMin: null };
}

/** Sets each bath's index to its position in the array. */
export function reindexBaths(baths: Bath[]): Bath[] {
  return baths.map((bath, index) => ({ ...bath, index }));
}
