import { isSpinDrain, type Bath } from '../bath';
import { getDosingDurationSec, getEnabledSteps, type Dosing } from '../dosing';
import { isInRange, RANGES, type Range } from '../limits';
import { getRpmRange, type MachineModel } from '../machineModels';
import { encodeLevel } from '../scaling';
import { collectIssues, type ValidationIssue } from './validationIssue';

const MAX_USUAL_WASH_RPM = 60;
const PROTEIN_SETTING_TEMP_C = 49;

/** The checks that need neither the other baths nor the set's chemicals. */
export function validateBath(bath: Bath, model: MachineModel | null): ValidationIssue[] {
  const rpmRange = getRpmRange(model);
  const hasSpin = isSpinDrain(bath.drainType);
  const hasDoses = bath.dosing.steps.some(step => step.enabled);
  const dosingDurationSec = getDosingDurationSec(bath.dosing);

  return collectIssues(bath.index, [
    ['levelOutOfRange', !isInRange(bath.levelPct, RANGES.levelPct)],
    ['temperatureOutOfRange', !isInRange(bath.tempC, RANGES.tempC)],
    ['heatingWithoutWater', bath.tempC > 0 && isLevelZero(bath.levelPct, model)],
    ['washSpeedOutOfRange', !isInRange(bath.rpmWash, rpmRange)],
    ['bathTimeOutOfRange', !isInRange(bath.durationMin, RANGES.durationMin)],
    ['dosingTimeOutOfRange', !areDosingTimesInRange(bath.dosing)],
    ['dosingTimeMissing', hasDoses && dosingDurationSec === 0],
    ['dosingExceedsBath', dosingDurationSec > bath.durationMin * 60],
    ['spinSpeedInvalid', hasSpin && !isSetAndInRange(bath.spinRpm, rpmRange)],
    ['spinTimeInvalid', hasSpin && !isSetAndInRange(bath.spinDurationMin, RANGES.spinDurationMin)],
    ['firstBathTooHot', bath.index === 0 && bath.tempC >= PROTEIN_SETTING_TEMP_C],
    ['washSpeedHigh', bath.rpmWash > MAX_USUAL_WASH_RPM],
  ]);
}

// On most models levelPct=1 scales to the raw value 0, which leaves the drum empty.
function isLevelZero(levelPct: number, model: MachineModel | null): boolean {
  return (model ? encodeLevel(levelPct, model) : levelPct) === 0;
}

function areDosingTimesInRange(dosing: Dosing): boolean {
  return dosing.mode === 'parallel'
    ? isInRange(dosing.parallelSec, RANGES.parallelSec)
    : getEnabledSteps(dosing).every(step => isInRange(step.durationSec, RANGES.durationSec));
}

function isSetAndInRange(value: number | null, range: Range): boolean {
  return value !== null && isInRange(value, range);
}
