import type { Bath } from '../bath';
import { findModelByCode } from '../machineModels';
import { isViewOnly, type ProgramContent } from '../program';
import { validateBath } from './validateBath';
import { validateChemistry } from './validateChemistry';
import {
  collectIssues,
  isError,
  type ValidationContext,
  type ValidationIssue,
} from './validationIssue';

/** Returns every error and warning of a program's baths, ordered by bath. */
export function validateBaths(baths: Bath[], context: ValidationContext): ValidationIssue[] {
  const model = findModelByCode(context.modelCode);
  const endsInWater = baths.at(-1)?.drainType === 'noDrain';
  return [
    ...baths.flatMap(bath => validateBath(bath, model)),
    ...validateChemistry(baths, context.channelAssignments),
    ...collectIssues(baths.length - 1, [['lastBathNotDrained', endsInWater]]),
  ].sort((a, b) => a.bathIndex - b.bathIndex);
}

export function isProgramValid(program: ProgramContent, context: ValidationContext): boolean {
  if (isViewOnly(program)) {
    // Its raw values cannot be rescaled for another model.
    return program.modelCode === context.modelCode;
  }
  return !validateBaths(program.baths, context).some(isError);
}
