import { z } from 'zod';
import { CHANNELS, RANGES } from './limits';
import { createIntegerSchema, createUniqueArraySchema } from './schemaBuilders';

export const DOSING_MODES = ['parallel', 'series'] as const;
export type DosingMode = (typeof DOSING_MODES)[number];

const doseStepSchema = z.object({
  channel: createIntegerSchema(RANGES.channel),
  order: createIntegerSchema(RANGES.channel),
  durationSec: createIntegerSchema(RANGES.durationSec),
  enabled: z.boolean(),
});
export type DoseStep = z.infer<typeof doseStepSchema>;

/** A channel that is absent from `steps` is off. */
export const dosingSchema = z.object({
  mode: z.enum(DOSING_MODES),
  parallelSec: createIntegerSchema(RANGES.parallelSec),
  steps: createUniqueArraySchema(doseStepSchema, 'channel'),
});
export type Dosing = z.infer<typeof dosingSchema>;

export type Dose = { channel: number; durationSec: number };

/** startSec is measured from the start of the bath. */
type DoseInterval = Dose & { startSec: number };

export const NO_DOSING: Dosing = { mode: 'parallel', parallelSec: 0, steps: [] };

/** Returns the enabled steps in firing order; by channel if they fire together. */
export function getEnabledSteps(dosing: {
  mode: DosingMode | number;
  steps: DoseStep[];
}): DoseStep[] {
  const sortKey = dosing.mode === 'parallel' ? 'channel' : 'order';
  return dosing.steps.filter(step => step.enabled).sort((a, b) => a[sortKey] - b[sortKey]);
}

export function getEnabledChannels(dosing: Dosing): number[] {
  return getEnabledSteps(dosing).map(step => step.channel);
}

export function getDoseIntervals(dosing: Dosing): DoseInterval[] {
  const steps = getEnabledSteps(dosing);
  if (dosing.mode === 'parallel') {
    return steps.map(({ channel }) => ({ channel, startSec: 0, durationSec: dosing.parallelSec }));
  }
  const intervals: DoseInterval[] = [];
  let startSec = 0;
  for (const { channel, durationSec } of steps) {
    intervals.push({ channel, startSec, durationSec });
    startSec += durationSec;
  }
  return intervals;
}

export function getDosingDurationSec(dosing: Dosing): number {
  const lastInterval = getDoseIntervals(dosing).at(-1);
  return lastInterval ? lastInterval.startSec + lastInterval.durationSec : 0;
}

/** Every channel that is enabled in one of the baths, in ascending order. */
export function listDosedChannels(baths: { dosing: Dosing }[]): number[] {
  const dosedChannels = new Set(baths.flatMap(bath => getEnabledChannels(bath.dosing)));
  return CHANNELS.filter(channel => dosedChannels.has(channel));
}
