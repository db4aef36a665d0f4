import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { BottomBar } from '@/components/layout/Page';
import { summarizeIssue } from '@/domain/format/describeIssue';
import { PROGRAM_FULL_MESSAGE } from '@/domain/format/labels';
import { MAX_BATH_COUNT } from '@/domain/limits';
import type { ValidationIssue } from '@/domain/validation/validationIssue';
import type { WizardExit } from '../../../hooks/useWizardExit';
import type { WizardState } from '../../../store/wizard.store';

type WizardBottomBarProps = {
  wizard: WizardState;
  exit: WizardExit;
  firstError?: ValidationIssue;
  hasInvalidField: boolean;
};

export function WizardBottomBar({
  wizard,
  exit,
  firstError,
  hasInvalidField,
}: WizardBottomBarProps): ReactElement {
  const errorHint = hasInvalidField
    ? 'Correct the marked value to continue.'
    : firstError && summarizeIssue(firstError);
  const isBlocked = errorHint !== undefined;
  const backIconButton = (
    <IconButton variant="outlined" icon="chevron-back" label="Back" onPress={exit.goBack} />
  );

  if (wizard.draft.step === 'review') {
    const isProgramFull = wizard.draft.baths.length === MAX_BATH_COUNT;
    // The key remounts the bar, so that a double tap on the last Next cannot press Finish.
    return (
      <BottomBar key="review" hint={errorHint ?? (isProgramFull ? PROGRAM_FULL_MESSAGE : null)}>
        {backIconButton}
        <Button
          variant="secondary"
          label="Add bath"
          isDisabled={isBlocked || isProgramFull}
          onPress={wizard.addBath}
          flexGrow={1}
        />
        <Button label="Finish" isDisabled={isBlocked} onPress={exit.finishProgram} flexGrow={2} />
      </BottomBar>
    );
  }
  if (wizard.isBathReviewed) {
    return (
      <BottomBar hint={errorHint}>
        {backIconButton}
        <Button
          variant="secondary"
          label="Next"
          isDisabled={isBlocked}
          onPress={wizard.goToNextStep}
          flexGrow={1}
        />
        <Button
          label="Review"
          isDisabled={isBlocked}
          onPress={() => wizard.goToStep('review')}
          flexGrow={1}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar hint={errorHint}>
      <Button variant="secondary" label="Back" onPress={exit.goBack} flexGrow={1} />
      <Button label="Next" isDisabled={isBlocked} onPress={wizard.goToNextStep} flexGrow={4} />
    </BottomBar>
  );
}
