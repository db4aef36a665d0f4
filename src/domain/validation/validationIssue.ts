import type { BathPhase } from '../bath';
import type { ChannelAssignment } from '../channelAssignment';

/** Each code with its severity and the phase whose wizard page corrects it. */
const ISSUE_TYPES = {
  levelOutOfRange: { severity: 'error', phase: 'level' },
  temperatureOutOfRange: { severity: 'error', phase: 'temperature' },
  heatingWithoutWater: { severity: 'error', phase: 'temperature' },
  washSpeedOutOfRange: { severity: 'error', phase: 'agitation' },
  bathTimeOutOfRange: { severity: 'error', phase: 'agitation' },
  dosingTimeOutOfRange: { severity: 'error', phase: 'dosing' },
  dosingTimeMissing: { severity: 'error', phase: 'dosing' },
  dosingExceedsBath: { severity: 'error', phase: 'dosing' },
  spinSpeedInvalid: { severity: 'error', phase: 'drain' },
  spinTimeInvalid: { severity: 'error', phase: 'drain' },
  chlorineWithSour: { severity: 'error', phase: 'dosing' },
  chlorineWithOxygenBleach: { severity: 'error', phase: 'dosing' },
  sourAfterChlorine: { severity: 'warning', phase: 'dosing' },
  chlorineTooHot: { severity: 'warning', phase: 'dosing' },
  firstBathTooHot: { severity: 'warning', phase: 'temperature' },
  washSpeedHigh: { severity: 'warning', phase: 'agitation' },
  lastBathNotDrained: { severity: 'warning', phase: 'drain' },
} as const;

export type IssueCode = keyof typeof ISSUE_TYPES;

export type ValidationIssue = {
  code: IssueCode;
  /** An error makes the program invalid; a warning blocks nothing. */
  severity: 'error' | 'warning';
  phase: BathPhase;
  bathIndex: number;
};

/** The fields of a set that validation depends on. A ProgramSet satisfies this type. */
export type ValidationContext = {
  modelCode: string | null;
  channelAssignments: ChannelAssignment[];
};

/** A code and whether its condition holds. */
type CheckResult = [code: IssueCode, hasIssue: boolean];

export function collectIssues(bathIndex: number, results: CheckResult[]): ValidationIssue[] {
  return results
    .filter(([, hasIssue]) => hasIssue)
    .map(([code]) => ({ code, bathIndex, ...ISSUE_TYPES[code] }));
}

export function isError(issue: ValidationIssue): boolean {
  return issue.severity === 'error';
}
