import { clampToRange, isInRange, RANGES, type Range } from './limits';
import { getRpmRange, type MachineModel } from './machineModels';

const RAW_RPM_MAX = 255;

export function encodeRpm(rpm: number, model: MachineModel): number {
  // Multiplying first keeps exact halves exact, so that they round up as the formula specifies.
  return Math.round((clampToRange(rpm, getRpmRange(model)) * RAW_RPM_MAX) / model.maxRpm);
}

export function encodeLevel(levelPct: number, model: MachineModel): number {
  return Math.round((levelPct * model.levelRawMax) / 100);
}

export function decodeRpm(rawRpm: number, model: MachineModel): number {
  const exactRpm = (rawRpm * model.maxRpm) / RAW_RPM_MAX;
  return findRoundestValue(exactRpm, getRpmRange(model), rpm => encodeRpm(rpm, model) === rawRpm);
}

export function decodeLevel(rawLevel: number, model: MachineModel): number {
  const exactPct = (rawLevel * 100) / model.levelRawMax;
  return findRoundestValue(exactPct, RANGES.levelPct, pct => encodeLevel(pct, model) === rawLevel);
}

/**
 * Prefers a multiple of 10, then of 5, so that 500 rpm reads back as 500 and not as 502.
 * The nearest integer is returned unclamped: validation rejects it if it is out of range.
 */
function findRoundestValue(
  exactValue: number,
  range: Range,
  encodesToRawValue: (value: number) => boolean
): number {
  const candidates = [10, 5].map(multiple => Math.round(exactValue / multiple) * multiple);
  const roundValue = candidates.find(value => isInRange(value, range) && encodesToRawValue(value));
  return roundValue ?? Math.round(exactValue);
}
