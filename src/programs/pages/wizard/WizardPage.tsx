import type { ComponentType, ReactElement } from 'react';
import { DiscardDialog } from '@/components/common/ConfirmDialog';
import { SetLoader } from '@/components/laundry/SetLoader';
import { Page } from '@/components/layout/Page';
import { findModelByCode } from '@/domain/machineModels';
import type { ProgramSet } from '@/domain/programSet';
import { selectStepIssues } from '@/domain/validation/selectStepIssues';
import { validateBaths } from '@/domain/validation/validateProgram';
import { isError } from '@/domain/validation/validationIssue';
import { getCurrentBath, type WizardStep } from '@/domain/wizardDraft';
import { FormValidityContext, useFormValidity } from '@/hooks/useFormValidity';
import type { PageProps, StackParamList } from '@/navigation/routes';
import { IssueNotices } from '../../components/IssueNotices';
import { useWizard } from '../../hooks/useWizard';
import { useWizardExit } from '../../hooks/useWizardExit';
import { AgitationStep } from './steps/AgitationStep';
import { DosingStep } from './steps/DosingStep';
import { DrainStep } from './steps/DrainStep';
import { FillStep } from './steps/FillStep';
import { LevelStep } from './steps/LevelStep';
import { ReviewStep } from './steps/ReviewStep';
import type { StepProps } from './steps/stepProps';
import { TemperatureStep } from './steps/TemperatureStep';
import { DraftConflictSheet } from './ui/DraftConflictSheet';
import { WizardBottomBar } from './ui/WizardBottomBar';
import { WizardHeader } from './ui/WizardHeader';

const STEP_COMPONENTS: Record<WizardStep, ComponentType<StepProps>> = {
  fill: FillStep,
  level: LevelStep,
  temperature: TemperatureStep,
  agitation: AgitationStep,
  dosing: DosingStep,
  drain: DrainStep,
  review: ReviewStep,
};

export function WizardPage({ route }: PageProps<'Wizard'>): ReactElement {
  return (
    <SetLoader setId={route.params.draft.setId}>
      {set => <Wizard set={set} {...route.params} />}
    </SetLoader>
  );
}

function Wizard({
  set,
  draft: initialDraft,
  isUnsaved = false,
}: StackParamList['Wizard'] & { set: ProgramSet }): ReactElement {
  const wizard = useWizard(initialDraft, isUnsaved);
  const exit = useWizardExit(wizard, set, initialDraft);
  const { hasInvalidField, registerInvalidField } = useFormValidity();
  const { draft } = wizard;
  const issues = selectStepIssues(validateBaths(draft.baths, set), draft);
  const Step = STEP_COMPONENTS[draft.step];

  const issueNotices = (
    <IssueNotices
      issues={issues}
      baths={draft.baths}
      currentBathIndex={draft.bathIndex}
      onOpenIssue={
        draft.step === 'review' ? issue => wizard.goToStep(issue.phase, issue.bathIndex) : undefined
      }
    />
  );
  return (
    <Page>
      <WizardHeader draft={draft} onClose={exit.requestClose} />
      <FormValidityContext value={registerInvalidField}>
        <Step
          key={draft.bathIndex}
          wizard={wizard}
          bath={getCurrentBath(draft)}
          set={set}
          model={findModelByCode(set.modelCode)}
          issueNotices={issueNotices}
        />
      </FormValidityContext>
      <WizardBottomBar
        wizard={wizard}
        exit={exit}
        firstError={issues.find(isError)}
        hasInvalidField={hasInvalidField}
      />
      {exit.openPrompt === 'conflict' && <DraftConflictSheet set={set} draft={draft} exit={exit} />}
      {exit.openPrompt === 'discard' && (
        <DiscardDialog
          message={`Your changes to “${draft.name}” have not been saved.`}
          onDiscard={exit.closeWizard}
          onCancel={exit.closePrompt}
        />
      )}
    </Page>
  );
}
