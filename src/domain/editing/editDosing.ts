import { getEnabledSteps, type DoseStep, type Dosing, type DosingMode } from '../dosing';
import { moveItem } from './moveItem';

const DEFAULT_DOSE_SEC = 10;

/** A new channel fires last. One that was on before gets its previous order and time back. */
export function enableChannel(dosing: Dosing, channel: number): Dosing {
  if (dosing.steps.some(step => step.channel === channel)) {
    return applyDefaultParallelTime(updateStep(dosing, channel, { enabled: true }));
  }
  const newStep = { channel, order: 0, durationSec: DEFAULT_DOSE_SEC, enabled: true };
  const steps = renumberSteps([...sortByOrder(dosing.steps), newStep]);
  return applyDefaultParallelTime({ ...dosing, steps });
}

export function disableChannel(dosing: Dosing, channel: number): Dosing {
  return updateStep(dosing, channel, { enabled: false });
}

export function setDoseDuration(dosing: Dosing, channel: number, durationSec: number): Dosing {
  return updateStep(dosing, channel, { durationSec });
}

export function setDosingMode(dosing: Dosing, mode: DosingMode): Dosing {
  return applyDefaultParallelTime({ ...dosing, mode });
}

/** The indexes count enabled steps in firing order. */
export function moveDoseStep(dosing: Dosing, fromIndex: number, toIndex: number): Dosing {
  const enabledSteps = moveItem(getEnabledSteps(dosing), fromIndex, toIndex);
  const disabledSteps = dosing.steps.filter(step => !step.enabled);
  return { ...dosing, steps: renumberSteps([...enabledSteps, ...disabledSteps]) };
}

/** Numbers the steps 1…n in array order. */
export function renumberSteps(steps: DoseStep[]): DoseStep[] {
  return steps.map((step, index) => ({ ...step, order: index + 1 }));
}

function applyDefaultParallelTime(dosing: Dosing): Dosing {
  const needsTime = dosing.mode === 'parallel' && dosing.parallelSec === 0;
  return needsTime ? { ...dosing, parallelSec: DEFAULT_DOSE_SEC } : dosing;
}

function updateStep(dosing: Dosing, channel: number, changes: Partial<DoseStep>): Dosing {
  const steps = dosing.steps.map(step =>
    step.channel === channel ? { ...step, ...changes } : step
  );
  return { ...dosing, steps };
}

function sortByOrder(steps: DoseStep[]): DoseStep[] {
  return [...steps].sort((a, b) => a.order - b.order);
}
