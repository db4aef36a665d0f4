import { getCurrentBath, type WizardDraft } from '../wizardDraft';
import { isError, type IssueCode, type ValidationIssue } from './validationIssue';

const MIXING_CODES: IssueCode[] = ['chlorineWithSour', 'chlorineWithOxygenBleach'];

/** The issues to show on the draft's current page. An error among them blocks Next and Finish. */
export function selectStepIssues(issues: ValidationIssue[], draft: WizardDraft): ValidationIssue[] {
  const { step, bathIndex } = draft;
  const keepsWater = getCurrentBath(draft).drainType === 'noDrain';
  return issues.filter(issue => {
    if (step === 'review') {
      return issue.bathIndex === bathIndex || isError(issue);
    }
    if (issue.bathIndex === bathIndex) {
      return issue.phase === step || (step === 'temperature' && issue.code === 'chlorineTooHot');
    }
    // Keeping this bath's water can cause an unsafe mix in the next bath.
    return (
      step === 'drain' &&
      keepsWater &&
      issue.bathIndex === bathIndex + 1 &&
      MIXING_CODES.includes(issue.code)
    );
  });
}
