import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { BottomBar, PageContent } from '@/components/layout/Page';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTransferStore } from '../../../store/machineStores';
import type { RunningTransfer } from '../../../store/transfer.store';
import { ProgramGrid } from './ProgramGrid';
import { ProgressCard } from './ProgressCard';
import { ResendNotice } from './ResendNotice';
import { TransferHeader } from './TransferHeader';
import { WriteStepsCard } from './WriteStepsCard';

const TITLES = { write: 'Writing programs', read: 'Reading memory', backup: 'Backing up' };

export function TransferRunning(transfer: RunningTransfer): ReactElement {
  const { job } = transfer;
  const cancelTransfer = useTransferStore(state => state.cancelTransfer);
  const [isCancelOpen, setIsCancelOpen] = useState(false);
  const canCancel = transfer.status !== 'verifying';
  useLeaveGuard(true, () => setIsCancelOpen(true));

  return (
    <>
      <TransferHeader title={TITLES[job.type]} job={job} isClosable={false} />
      <PageContent>
        <ProgressCard {...transfer} />
        <ResendNotice />
        <ProgramGrid job={job} currentTone="primary" />
        {job.type === 'write' && <WriteStepsCard isDone={false} />}
        <Notice
          tone="info"
          message={
            job.type === 'write'
              ? 'The machine keeps its current programs until every block has arrived.'
              : 'Reading changes nothing on the machine.'
          }
        />
      </PageContent>
      <BottomBar hint={canCancel ? null : 'The machine is saving, so it is too late to cancel.'}>
        <Button
          variant="secondary"
          label="Cancel"
          isDisabled={!canCancel}
          onPress={cancelTransfer}
          flexGrow={1}
        />
      </BottomBar>
      {isCancelOpen && canCancel && (
        <ConfirmDialog
          icon="stop-circle-outline"
          title="Cancel the transfer?"
          message="It stops where it is, and you can continue from there."
          confirmLabel="Cancel transfer"
          cancelLabel="Keep going"
          onConfirm={cancelTransfer}
          onCancel={() => setIsCancelOpen(false)}
        />
      )}
    </>
  );
}
