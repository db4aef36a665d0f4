import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice, type NoticeProps } from '@/components/common/Notice';
import { ResultCard } from '@/components/common/StatusView';
import { BottomBar, PageContent } from '@/components/layout/Page';
import type { TransferProgress } from '@/controller/procedures/transferProgress';
import type { MemoryState } from '@/controller/procedures/WriteProcedure';
import { ERROR_TEXTS } from '../../../components/errorTexts';
import { useTransferStore } from '../../../store/machineStores';
import type { FailedTransfer } from '../../../store/transfer.store';
import type { ReadJob } from '../../../store/transferJobs';
import { ProgramGrid } from './ProgramGrid';
import { TransferHeader } from './TransferHeader';

const STEP_VERBS = {
  read: 'reading',
  send: 'sending',
  commit: 'saving on the machine',
  verify: 'verifying',
};

/** What the machine or the phone holds now. */
const OUTCOME_NOTICES: Record<MemoryState | ReadJob['type'], NoticeProps> = {
  old: {
    tone: 'success',
    title: 'Nothing changed on the machine.',
    message: 'It still runs its previous programs.',
  },
  new: {
    tone: 'warning',
    title: 'The machine has the new programs, but they are not verified.',
    message: 'Retry to check them.',
  },
  unknown: {
    tone: 'warning',
    title: 'It is not known which programs the machine holds.',
    message: 'Retry before anyone uses it.',
  },
  read: {
    tone: 'success',
    title: 'No set on this phone changed.',
    message: 'The machine is not affected.',
  },
  backup: {
    tone: 'success',
    title: 'The write has not started.',
    message: 'No backup was saved, and the machine is not affected.',
  },
};

export function TransferFailed({ job, errorCode }: FailedTransfer): ReactElement {
  const progress = useTransferStore(state => state.progress);
  const startJob = useTransferStore(state => state.startJob);
  const { icon, title, advice } = ERROR_TEXTS[errorCode];
  const isCancelled = errorCode === 'CANCELLED';
  const outcome = job.type === 'write' ? job.procedure.getMemoryState() : job.type;

  return (
    <>
      <TransferHeader
        isClosable
        title={isCancelled ? 'Transfer cancelled' : 'Transfer failed'}
        job={job}
      />
      <PageContent>
        <ResultCard
          icon={icon}
          tone={isCancelled ? 'neutral' : 'danger'}
          title={title}
          message={`${describeFailedStep(progress)} ${advice}`}
        />

        <Notice {...OUTCOME_NOTICES[outcome]} />
        <ProgramGrid job={job} currentTone={isCancelled ? 'primary' : 'dangerFill'} />
      </PageContent>
      <BottomBar>
        <Button
          icon="refresh"
          label={progress?.block ? `Retry from program ${progress.block.slot}` : 'Retry'}
          onPress={() => startJob(job)}
          flexGrow={1}
        />
      </BottomBar>
    </>
  );
}

function describeFailedStep(progress: TransferProgress | null): string {
  if (!progress) {
    return 'It stopped before the first program.';
  }
  const { step, block } = progress;
  return `It stopped while ${STEP_VERBS[step]}${
    block ? ` program ${block.slot}, block ${block.blockNumber}` : ''
  }.`;
}
