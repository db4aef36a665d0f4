import type { ReactElement } from 'react';
import type { Bath } from '@/domain/bath';
import type { MachineModel } from '@/domain/machineModels';
import type { ProgramSet } from '@/domain/programSet';
import type { WizardState } from '../../../store/wizard.store';

export type StepProps = {
  wizard: WizardState;
  /** The bath being edited. */
  bath: Bath;
  set: ProgramSet;
  model: MachineModel | null;
  /** The page's errors and warnings, which the step places near its fields. */
  issueNotices: ReactElement;
};
