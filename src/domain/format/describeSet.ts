import { isViewOnly, type ProgramContent } from '../program';
import type { ProgramSet } from '../programSet';
import type { ValidationContext } from '../validation/validationIssue';
import { summarizeBaths } from './describeBath';
import { describeInvalidReason } from './describeIssue';
import { VIEW_ONLY_LABEL } from './labels';

/** Says what the set lacks for a transfer; null if it can be transferred. */
export function describeTransferRequirement(set: ProgramSet): string | null {
  if (set.modelCode === null) {
    return 'Choose a model before you transfer.';
  }
  if (set.programs.length === 0) {
    return 'Add a program before you transfer.';
  }
  return set.programs.some(program => program.valid) ? null : 'Fix a program before you transfer.';
}

/** One line for a program's row: why it is invalid, or else its size. */
export function summarizeProgram(program: ProgramContent, context: ValidationContext): string {
  return (
    describeInvalidReason(program, context) ??
    (isViewOnly(program) ? VIEW_ONLY_LABEL : summarizeBaths(program.baths))
  );
}
