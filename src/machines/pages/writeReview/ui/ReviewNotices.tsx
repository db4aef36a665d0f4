import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { ChemicalChecksNotice } from '@/components/laundry/ChemicalChecksNotice';
import {
  filterSlots,
  getCommitEntries,
  getSlotWrites,
  type WritePlan,
} from '@/controller/procedures/writePlan';
import { formatCount } from '@/domain/format/quantities';
import { listBaths } from '@/domain/program';
import type { ProgramSet } from '@/domain/programSet';
import { ControllerErrorNotice } from '../../../components/ControllerErrorView';
import { useMachine } from '../../../hooks/useMachine';

type ReviewNoticesProps = { set: ProgramSet; plan: WritePlan; backupName: string | null };

export function ReviewNotices({ set, plan, backupName }: ReviewNoticesProps): ReactElement {
  const { info } = useMachine();
  const skippedCount = filterSlots(plan, 'skipped').length;
  return (
    <>
      {info.isRunning && <ControllerErrorNotice errorCode="MACHINE_RUNNING" tone="warning" />}
      {getCommitEntries(plan).length === 0 && (
        <Notice
          tone="success"
          title="The machine is up to date."
          message="There is nothing to write."
        />
      )}
      {plan.directory.entries.length === 0 && (
        <Notice
          tone="info"
          message="The machine holds no programs, so there is nothing to back up."
        />
      )}
      {backupName !== null && <Notice tone="success" message={`Backed up as “${backupName}”.`} />}
      {skippedCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(skippedCount, 'invalid program')} will be skipped.`}
          message="A skipped slot keeps what the machine has."
        />
      )}
      <ChemicalChecksNotice
        set={set}
        baths={listBaths(getSlotWrites(plan).map(write => write.program))}
      />
    </>
  );
}
