import type { Bath } from '../bath';
import { getDosingDurationSec } from '../dosing';
import { RANGES, type Range } from '../limits';
import { isViewOnly, type ProgramContent } from '../program';
import type { UnitSystem } from '../units';
import { validateBaths } from '../validation/validateProgram';
import {
  isError,
  type IssueCode,
  type ValidationContext,
  type ValidationIssue,
} from '../validation/validationIssue';
import { formatRpm, formatTemperature } from './quantities';

const ISSUE_SUMMARIES: Record<IssueCode, string> = {
  levelOutOfRange: 'water level out of range',
  temperatureOutOfRange: 'temperature out of range',
  heatingWithoutWater: 'heating with no water',
  washSpeedOutOfRange: 'wash speed out of range',
  bathTimeOutOfRange: 'bath time out of range',
  dosingTimeOutOfRange: 'dosing time out of range',
  dosingTimeMissing: 'no dosing time',
  dosingExceedsBath: 'dosing outlasts the bath',
  spinSpeedInvalid: 'no valid spin speed',
  spinTimeInvalid: 'no valid spin time',
  chlorineWithSour: 'chlorine with sour',
  chlorineWithOxygenBleach: 'chlorine with oxygen bleach',
  sourAfterChlorine: 'sour right after chlorine',
  chlorineTooHot: 'chlorine too hot',
  firstBathTooHot: 'hot first bath',
  washSpeedHigh: 'high wash speed',
  lastBathNotDrained: 'ends without draining',
};

/** "Bath 2: no dosing time" */
export function summarizeIssue(issue: ValidationIssue): string {
  return `Bath ${issue.bathIndex + 1}: ${ISSUE_SUMMARIES[issue.code]}`;
}

/** Returns one line that says why the program is invalid, or null if it is valid. */
export function describeInvalidReason(
  program: ProgramContent,
  context: ValidationContext
): string | null {
  if (isViewOnly(program)) {
    return program.modelCode === context.modelCode ? null : `Runs only on ${program.modelCode}`;
  }
  const firstError = validateBaths(program.baths, context).find(isError);
  return firstError ? summarizeIssue(firstError) : null;
}

/** Two sentences: what is wrong, and what to do. */
type IssueDescription = [problem: string, advice: string];

export function describeIssue(
  code: IssueCode,
  bath: Bath,
  unitSystem: UnitSystem
): IssueDescription {
  const temperature = formatTemperature(bath.tempC, unitSystem);
  const maxTemperature = formatTemperature(RANGES.tempC.max, unitSystem);
  const descriptions: Record<IssueCode, IssueDescription> = {
    levelOutOfRange: ['The water level is out of range.', describeRange(RANGES.levelPct, '%')],
    temperatureOutOfRange: ['The temperature is out of range.', `The limit is ${maxTemperature}.`],
    heatingWithoutWater: [
      'The drum would heat with no water.',
      'Raise the water level or choose No heat.',
    ],
    washSpeedOutOfRange: [
      'This model can’t wash at that speed.',
      'Enter a speed within its range.',
    ],
    bathTimeOutOfRange: [
      'The bath time is out of range.',
      describeRange(RANGES.durationMin, ' min'),
    ],
    dosingTimeOutOfRange: [
      'A dosing time is out of range.',
      describeRange(RANGES.durationSec, ' s'),
    ],
    dosingTimeMissing: [
      'The channels are on for 0 seconds.',
      'Enter a dosing time or switch them off.',
    ],
    dosingExceedsBath: [
      `Dosing takes ${getDosingDurationSec(bath.dosing)} s, longer than this ${
        bath.durationMin
      } min bath.`,
      'Shorten the doses or lengthen the bath.',
    ],
    spinSpeedInvalid: [
      bath.spinRpm === null ? 'The spin needs a speed.' : 'This model can’t spin at that speed.',
      'Enter one within the model’s range.',
    ],
    spinTimeInvalid: ['The spin needs a time.', describeRange(RANGES.spinDurationMin, ' min')],
    chlorineWithSour: [
      'Chlorine bleach and sour in the same water release toxic gas.',
      'Drain and rinse between them.',
    ],
    chlorineWithOxygenBleach: [
      'Chlorine and oxygen bleach in the same water react violently.',
      'Drain and rinse between them.',
    ],
    sourAfterChlorine: [
      'Chlorine from the previous bath is still in the linen.',
      'Add a rinse before the sour.',
    ],
    chlorineTooHot: [
      `Chlorine bleach at ${temperature} weakens linen.`,
      'Dose it in a cooler bath.',
    ],
    firstBathTooHot: [
      `A first bath at ${temperature} sets blood and protein stains.`,
      'Start with a cooler flush.',
    ],
    washSpeedHigh: [
      `A full drum vibrates badly at ${formatRpm(bath.rpmWash)}.`,
      'The usual wash speed is 40 to 50 rpm.',
    ],
    lastBathNotDrained: ['The load ends in water.', 'Drain or spin in the last bath.'],
  };
  return descriptions[code];
}

function describeRange(range: Range, unitSuffix: string): string {
  return `Enter ${range.min} to ${range.max}${unitSuffix}.`;
}
