import { getSlotWrites } from '@/controller/procedures/writePlan';
import type { TransferJob } from '../store/transferJobs';
import { useMachine } from './useMachine';

/** The slots that the job transfers, in order. */
export function useJobSlots(job: TransferJob): number[] {
  const { directory } = useMachine();
  return (job.type === 'write' ? getSlotWrites(job.plan) : directory.entries).map(
    item => item.slot
  );
}
